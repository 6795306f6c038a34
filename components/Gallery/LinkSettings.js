import { StyleSheet } from 'react-native';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import { useScreenSize } from '../../tools/screenSize';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import OfflineBanner from '../Common/OfflineBanner';
import SwitchRow from '../Common/SwitchRow';
import EventCard from '../Events/EventCard';
import { useEventSwitch } from './useEventSwitch';

/** A public link of `event` beside its settings. `linkSwitch` has the props of its SwitchRow. */
const LinkSettings = ({ event, linkSwitch, offState, regenerateLink, children }) => {
  const { callAndPull, pushRecord } = useServerCalls();
  const { confirmAction, showToast } = useFeedback();
  const { isTablet, isLandscape } = useScreenSize();
  const autoApproveSwitch = useEventSwitch(event, 'autoApprove');

  const [replaceLink, isReplacing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Replace this link?',
      message: 'The current link and its QR code will stop working for everyone.',
      confirmLabel: 'Replace link',
      isDestructive: true,
    });
    if (isConfirmed) {
      await pushRecord('event', event.id);
      await callAndPull(() => regenerateLink(event.id));
      showToast('The new link is ready');
    }
  });

  return (
    <>
      <OfflineBanner message="Changes take effect when you reconnect." />
      {isTablet && !isLandscape && <EventCard isHero event={event} />}
      <Columns
        first={
          linkSwitch.value ? (
            children
          ) : (
            <Card style={styles.offCard}>
              <EmptyState
                {...offState}
                icon={linkSwitch.icon}
                actionTitle="Turn on"
                onAction={() => linkSwitch.onChange(true)}
              />
            </Card>
          )
        }
        second={
          <>
            {isTablet && isLandscape && <EventCard event={event} />}
            <ListCard>
              <SwitchRow {...linkSwitch} />
              <SwitchRow {...autoApproveSwitch} />
              {linkSwitch.value && (
                <ListRow
                  icon="refresh-outline"
                  title="Make a new link"
                  subtitle="Use this if the link reached the wrong people."
                  disabled={isReplacing}
                  onPress={replaceLink}
                />
              )}
            </ListCard>
          </>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  offCard: { flexGrow: 1, justifyContent: 'center' },
});

export default LinkSettings;
