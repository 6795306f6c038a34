import xor from 'lodash/xor';
import { UPCOMING_EVENTS_QUERY } from '../../constants/events';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import AppText from '../Common/AppText';
import ListCard from '../Common/ListCard';
import QueryResult from '../Common/QueryResult';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';
import { describeDateAndVenue } from '../Events/describeEvent';
import EventThumbnail from '../Events/EventThumbnail';

const EventAssignments = ({ operator }) => {
  const { store } = useWorkspace();
  const [toggleAssignment] = useAction((event) =>
    store.updateRecord('event', event.id, { operatorIds: xor(event.operatorIds, [operator.id]) }),
  );

  return (
    <Section overline="Assigned events">
      <QueryResult
        query={useRecords('event', UPCOMING_EVENTS_QUERY)}
        empty={<AppText tone="textMuted">Create an event, then assign it here.</AppText>}
      >
        {(events) => (
          <ListCard>
            {events.map((event) => (
              <SwitchRow
                key={event.id}
                leading={<EventThumbnail event={event} />}
                title={event.name}
                subtitle={describeDateAndVenue(event)}
                value={event.operatorIds.includes(operator.id)}
                onChange={() => toggleAssignment(event)}
              />
            ))}
          </ListCard>
        )}
      </QueryResult>
    </Section>
  );
};

export default EventAssignments;
