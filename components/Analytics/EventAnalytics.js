import { useCachedRequest } from '../../tools/contexts/useCachedRequest';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import EventFigures from './EventFigures';
import StaleBanner from './StaleBanner';

const EventAnalytics = ({ navigation, route }) => {
  const { eventId } = route.params;
  const event = useRecord('event', eventId).data;
  const query = useCachedRequest(`analytics/${eventId}`, (api) =>
    api.analytics.getEventAnalytics(eventId),
  );

  return (
    <Screen
      title={event?.name ?? 'Analytics'}
      onBack={navigation.goBack}
      actions={<IconButton icon="refresh" label="Refresh" onPress={query.retry} />}
    >
      <StaleBanner query={query} />
      <QueryResult query={query}>
        {(figures) =>
          figures.sessionCount + figures.captureCount > 0 ? (
            <EventFigures eventId={eventId} figures={figures} />
          ) : (
            <EmptyState
              icon="bar-chart-outline"
              title="No guests yet"
              message="Figures appear once the booth has synced its first session."
            />
          )
        }
      </QueryResult>
    </Screen>
  );
};

export default EventAnalytics;
