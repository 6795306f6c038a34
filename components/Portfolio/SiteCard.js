import { useState } from 'react';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import Button from '../Common/Button';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import Grid from '../Common/Grid';
import LinkButtons from '../Common/LinkButtons';
import SlugSheet from './SlugSheet';

const LIVE_BADGE = { label: 'Live', tone: 'success' };
const UNPUBLISHED_BADGE = { label: 'Not published', tone: 'textSecondary' };

const SiteCard = ({ portfolio }) => {
  const { callAndPull } = useServerCalls();
  const { confirmAction } = useFeedback();
  const [isEditingSlug, setIsEditingSlug] = useState(false);
  const slugButtonProps = { title: 'Change address', onPress: () => setIsEditingSlug(true) };

  const [unpublishSite] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Unpublish your website?',
      message: 'Its link stops working until you publish again. Nothing is deleted.',
      confirmLabel: 'Unpublish website',
      isDestructive: true,
    });
    if (isConfirmed) {
      await callAndPull((api) => api.portfolio.setPortfolioPublication({ published: false }));
    }
  });

  return (
    <Card>
      <CardHeading
        title="Your website"
        subtitle={portfolio.pageUrl.replace(/^https?:\/\//, '')}
        badge={portfolio.published ? LIVE_BADGE : UNPUBLISHED_BADGE}
      />
      {portfolio.published ? (
        <>
          <LinkButtons url={portfolio.pageUrl} />
          <Grid columnCount={2}>
            <Button variant="plain" {...slugButtonProps} />
            <Button variant="plain" title="Unpublish" onPress={unpublishSite} />
          </Grid>
        </>
      ) : (
        <Button variant="secondary" {...slugButtonProps} />
      )}
      {isEditingSlug && <SlugSheet portfolio={portfolio} onClose={() => setIsEditingSlug(false)} />}
    </Card>
  );
};

export default SiteCard;
