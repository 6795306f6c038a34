import { useNavigation } from '@react-navigation/native';
import { spacing } from '../../constants/theme';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import Grid from '../Common/Grid';
import Section from '../Common/Section';
import CaptureTile from '../Moderation/CaptureTile';
import EventTotals from './EventTotals';

const RECENT_CAPTURE_COUNT = 6;

const EventActivity = ({ event }) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const Tile = isOwner ? CaptureTile : CaptureThumbnail;
  const where = { eventId: event.id };
  const { data: captures = [] } = useRecords('capture', { where, limit: RECENT_CAPTURE_COUNT });

  return (
    <>
      <EventTotals event={event} />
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
