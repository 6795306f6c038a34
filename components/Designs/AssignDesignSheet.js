import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { UPCOMING_EVENTS_QUERY } from '../../constants/events';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getAssignmentFields } from '../../tools/designs/designAssignment';
import { joinLines } from '../../tools/formatting';
import Button from '../Common/Button';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import QueryResult from '../Common/QueryResult';
import Section from '../Common/Section';
import Sheet from '../Common/Sheet';
import { describeDateAndVenue } from '../Events/describeEvent';
import EventThumbnail from '../Events/EventThumbnail';

const PAGE_SIZE = 10;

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
  const [limit, setLimit] = useState(PAGE_SIZE);
  const eventsQuery = useRecords('event', { ...UPCOMING_EVENTS_QUERY, limit: limit + 1 });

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

  const renderEvents = (events) => (
    <Section overline="Upcoming events">
      <ListCard>
        {events.slice(0, limit).map((event) => (
          <ListRow
            key={event.id}
            leading={<EventThumbnail event={event} />}
            title={event.name}
            subtitle={joinLines(describeDateAndVenue(event), describeSideEffect(design, event))}
            onPress={() => assignDesign(event)}
          />
        ))}
      </ListCard>
      {events.length > limit && (
        <Button variant="plain" title="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Section>
  );

  return (
    <Sheet title="Use for an event" onClose={onClose}>
      <ListCard>
        <ListRow
          icon="add"
          title="New event"
          subtitle="Start one with this design."
          label="New event"
          onPress={openEventEditor}
        />
      </ListCard>
      <QueryResult query={eventsQuery}>
        {(events) => events.length > 0 && renderEvents(events)}
      </QueryResult>
    </Sheet>
  );
};

export default AssignDesignSheet;
