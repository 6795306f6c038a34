import { useNavigation } from '@react-navigation/native';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { UPCOMING_EVENTS_QUERY } from '../../constants/events';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { usePagedRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getAssignmentFields } from '../../tools/designs/designAssignment';
import { joinLines } from '../../tools/formatting';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import PagedList from '../Common/PagedList';
import Sheet from '../Common/Sheet';
import { describeDateAndVenue } from '../Events/describeEvent';
import EventThumbnail from '../Events/EventThumbnail';

const describeSideEffect = (design, event) => {
  const { designId, printSize } = getAssignmentFields(design, event);
  if (!designId) {
    return 'For its GIFs, group shots and videos';
  }
  if (printSize === event.printSize) {
    return null;
  }
  return printSize === 'none'
    ? 'Turns printing off'
    : `Changes prints to ${DESIGN_SIZES[printSize].label}`;
};

const AssignDesignSheet = ({ design, newEventName, onClose }) => {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const { showToast } = useFeedback();
  const eventsQuery = usePagedRecords('event', UPCOMING_EVENTS_QUERY);

  const [assignDesign] = useAction(async (event) => {
    onClose();
    await store.updateRecord('event', event.id, getAssignmentFields(design, event));
    showToast(`${event.name} now uses ${design.name}.`);
  });

  const openEventEditor = () => {
    onClose();
    navigation.navigate('EventEditor', {
      initialFields: { ...getAssignmentFields(design), name: newEventName },
    });
  };

  return (
    <Sheet title="Use for an event" onClose={onClose} isScrollable={false}>
      <PagedList
        query={eventsQuery}
        renderItem={(event) => (
          <ListCard>
            <ListRow
              leading={<EventThumbnail event={event} />}
              title={event.name}
              subtitle={joinLines(describeDateAndVenue(event), describeSideEffect(design, event))}
              onPress={() => assignDesign(event)}
            />
          </ListCard>
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No upcoming events"
            message="Start one with this design."
          />
        }
      />
      <Button icon="add" title="New event" onPress={openEventEditor} />
    </Sheet>
  );
};

export default AssignDesignSheet;
