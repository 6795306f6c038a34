import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { spacing } from '../../constants/theme';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import Card from '../Common/Card';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import { useFormValue } from '../Common/useFormValue';
import CapturePicker from './CapturePicker';

const FeaturedMediaField = () => {
  const [captureIds, setCaptureIds] = useFormValue('featuredCaptureIds');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A capture that was hidden or deleted after it was chosen is not on the site either.
  const { data, isLoading } = useRecords('capture', { where: { id: captureIds, approved: true } });
  const captures = sortBy(data, ({ id }) => captureIds.indexOf(id));

  return (
    <Section overline="Featured photos">
      <Card>
        {captures.length > 0 && (
          <Grid columnCount={4} gap={spacing.sm}>
            {captures.map((capture) => (
              <CaptureThumbnail key={capture.id} capture={capture} />
            ))}
          </Grid>
        )}
        <AppText variant="caption" tone="textMuted">
          Only the photos and videos you choose are public. Ask the people in them first.
        </AppText>
        <Button
          variant="secondary"
          icon="images-outline"
          title="Choose photos"
          disabled={isLoading}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <CapturePicker
          initialIds={captures.map(({ id }) => id)}
          onClose={(selectedIds) => {
            setCaptureIds(selectedIds);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Section>
  );
};

export default FeaturedMediaField;
