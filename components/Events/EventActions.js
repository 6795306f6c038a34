import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { countRecords } from '../../tools/database/records';
import { getToday } from '../../tools/dates';
import { duplicateEvent, getUnarchivedStatus } from '../../tools/events/eventRules';
import { formatCount } from '../../tools/formatting';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';

const EventActions = ({ event }) => {
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const { database, store } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const isArchived = event.status === 'archived';
  const isLive = event.status === 'live';

  const [setStatus] = useAction((status) => store.updateRecord('event', event.id, { status }));

  const [openDuplicate] = useAction(async () => {
    navigation.replace('EventDetail', { eventId: await duplicateEvent(store, event) });
    showToast('Event duplicated');
  });

  const [deleteEvent] = useAction(async () => {
    const captureCount = await countRecords(database, 'capture', { where: { eventId: event.id } });
    const contents = `its ${formatCount(captureCount, 'capture')} and its contacts`;
    const isConfirmed = await confirmAction({
      title: 'Delete this event?',
      message:
        captureCount === 0
          ? `“${event.name}” and its settings will be deleted on every device.`
          : `“${event.name}”, ${contents} will be deleted everywhere, and guests’ links will stop working. Archive it instead to keep them.`,
      confirmLabel: 'Delete event',
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.deleteRecord('event', event.id);
      navigation.goBack();
    }
  });

  return (
    <ListCard>
      <ListRow icon="copy-outline" title="Duplicate" onPress={openDuplicate} />
      {isLive ? (
        <ListRow
          icon="stop-circle-outline"
          title="End event"
          subtitle="A booth that is running keeps running."
          onPress={() => setStatus('ended')}
        />
      ) : (
        <ListRow
          icon="archive-outline"
          title={isArchived ? 'Unarchive' : 'Archive'}
          onPress={() =>
            setStatus(isArchived ? getUnarchivedStatus(event, getToday(timeZone)) : 'archived')
          }
        />
      )}
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete"
        subtitle={isLive && 'A live event can’t be deleted.'}
        disabled={isLive}
        onPress={deleteEvent}
      />
    </ListCard>
  );
};

export default EventActions;
