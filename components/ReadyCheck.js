import { useState } from 'react';
import { useEventDesigns } from '../tools/contexts/useEventDesigns';
import { useRecord } from '../tools/contexts/useLiveQuery';
import EmptyState from './Common/EmptyState';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import Skeleton from './Common/Skeleton';
import Checklist from './ReadyCheck/Checklist';
import TestBooth from './ReadyCheck/TestBooth';

/** Route params: `eventId`. */
const ReadyCheck = ({ navigation, route }) => {
  const eventQuery = useRecord('event', route.params.eventId);
  const event = eventQuery.data;
  const designs = useEventDesigns(event);
  const [isTesting, setIsTesting] = useState(false);

  if (!event || !designs.design) {
    return (
      <Screen title="Ready check" onBack={navigation.goBack}>
        <QueryResult
          query={eventQuery}
          empty={
            <EmptyState
              icon="calendar-outline"
              title="There is no event to start"
              message="It was deleted, or is no longer assigned to you."
            />
          }
        >
          {() => <Skeleton />}
        </QueryResult>
      </Screen>
    );
  }
  return isTesting ? (
    <TestBooth event={event} designs={designs} onEndTest={() => setIsTesting(false)} />
  ) : (
    <Checklist
      event={event}
      designs={designs}
      navigation={navigation}
      onStartTest={() => setIsTesting(true)}
    />
  );
};

export default ReadyCheck;
