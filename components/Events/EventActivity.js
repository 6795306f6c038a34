import { useNavigation } from '@react-navigation/native';
import { SENT_PRINT_STATUSES } from '../../constants/printing';
import { spacing } from '../../constants/theme';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useRecordCount, useRecords } from '../../tools/contexts/useLiveQuery';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import StatTile from '../Common/StatTile';
import CaptureTile from '../Moderation/CaptureTile';

const RECENT_CAPTURE_COUNT = 6;

const EventActivity = ({ event }) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const Tile = isOwner ? CaptureTile : CaptureThumbnail;
  const where = { eventId: event.id };
  const { data: captureCount = 0 } = useRecordCount('capture', { where });
  const { data: printCount = 0 } = useRecordCount('printJob', {
    where: { ...where, status: SENT_PRINT_STATUSES },
  });
  const { data: shareCount = 0 } = useRecordCount('share', {
    where: { ...where, status: { not: 'failed' } },
  });
  const { data: captures = [] } = useRecords('capture', { where, limit: RECENT_CAPTURE_COUNT });

  return (
    <>
      <Grid columnCount={3} gap={spacing.sm}>
        <StatTile label="Captures" value={captureCount} />
        <StatTile label="Prints" value={printCount} tone="link" />
        <StatTile label="Shares" value={shareCount} tone="success" />
      </Grid>
      {captures.length > 0 && (
        <Section
          title="Latest captures"
          actionTitle="Review all"
          onAction={isOwner && (() => navigation.navigate('Moderation', { event }))}
        >
          <Grid columnCount={3} gap={spacing.sm}>
            {captures.map((capture) => (
              <Tile key={capture.id} event={event} capture={capture} />
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
};

export default EventActivity;
