import { useRecord } from '../../tools/contexts/useLiveQuery';
import { formatByteSize, formatCount, joinDetails, joinLines } from '../../tools/formatting';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import EventThumbnail from '../Events/EventThumbnail';

const EventUsageRow = ({ usage, onFree }) => {
  const event = useRecord('event', usage.eventId).data;
  const name = event?.name ?? 'Earlier event';
  return (
    <ListRow
      icon="calendar-outline"
      leading={event && <EventThumbnail event={event} />}
      title={name}
      subtitle={joinLines(
        joinDetails(formatByteSize(usage.totalBytes), formatCount(usage.captureCount, 'capture')),
        usage.unsentBytes > 0 && `${formatByteSize(usage.unsentBytes)} not backed up`,
      )}
      trailing={
        usage.removableBytes > 0 && (
          <Button
            variant="plain"
            title="Free up"
            label={`Free up ${name}`}
            onPress={() => onFree(usage)}
          />
        )
      }
    />
  );
};

const EventUsageList = ({ usages, onFree, onShowMore }) =>
  usages.length === 0 ? (
    <EmptyState
      icon="images-outline"
      title="No photos on this device"
      message="Events you run here are listed with the space they use."
    />
  ) : (
    <Section overline="By event">
      <ListCard>
        {usages.map((usage) => (
          <EventUsageRow key={usage.eventId} usage={usage} onFree={onFree} />
        ))}
      </ListCard>
      {onShowMore && <Button variant="plain" title="Show more" onPress={onShowMore} />}
    </Section>
  );

export default EventUsageList;
