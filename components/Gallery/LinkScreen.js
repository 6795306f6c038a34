import { useNavigation } from '@react-navigation/native';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import SwitchRow from '../Common/SwitchRow';
import { EVENT_SWITCHES } from './eventSwitches';

/** The screen of a public link that the event's `enabledField` switches on. */
const LinkScreen = ({ event, enabledField, offState, regenerateLink, children }) => {
  const navigation = useNavigation();
  const { store, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const { icon, title } = EVENT_SWITCHES[enabledField];

  const [setField] = useAction((field, value) =>
    store.updateRecord('event', event.id, { [field]: value }),
  );

  const [replaceLink, isReplacing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Replace this link?',
      message: 'The current link and its QR code will stop working for everyone.',
      confirmLabel: 'Replace link',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.syncRecords();
      await regenerateLink(event.id);
      await sync.syncRecords();
      showToast('The new link is ready');
    }
  });

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <OfflineBanner message="Changes take effect when you reconnect." />
      <Columns
        first={
          event[enabledField] ? (
            children
          ) : (
            <Card>
              <EmptyState
                {...offState}
                icon={icon}
                actionTitle="Turn on"
                onAction={() => setField(enabledField, true)}
              />
            </Card>
          )
        }
        second={
          <ListCard>
            {[enabledField, 'autoApprove'].map((field) => (
              <SwitchRow
                key={field}
                {...EVENT_SWITCHES[field]}
                value={event[field]}
                onChange={(value) => setField(field, value)}
              />
            ))}
            <ListRow
              icon="refresh-outline"
              title="Make a new link"
              subtitle="Use this if the link reached the wrong people."
              disabled={isReplacing}
              onPress={replaceLink}
            />
          </ListCard>
        }
      />
    </Screen>
  );
};

export default LinkScreen;
