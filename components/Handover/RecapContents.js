import { spacing } from '../../constants/theme';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { buildApprovalFilter } from '../../tools/galleries/approval';
import { useScreenSize } from '../../tools/screenSize';
import CaptureThumbnail from '../Common/CaptureThumbnail';
import CardHeading from '../Common/CardHeading';
import Grid from '../Common/Grid';
import StatTile from '../Common/StatTile';
import { describeDateAndVenue } from '../Events/describeEvent';

const COLUMN_COUNT = 3;

/** The latest captures that the client will get, and the counts of `summarizeHandover`. */
const RecapContents = ({ event, summary: { readyCount, pendingCount, hiddenCount } }) => {
  const rowCount = useScreenSize().isTablet ? 2 : 1;
  const { data: captures = [] } = useRecords('capture', {
    where: { ...buildApprovalFilter(event, true), mediaType: { not: null } },
    limit: COLUMN_COUNT * rowCount,
  });

  return (
    <>
      <CardHeading title={event.name} subtitle={describeDateAndVenue(event)} />
      <Grid columnCount={COLUMN_COUNT} gap={spacing.sm}>
        {captures.map((capture) => (
          <CaptureThumbnail key={capture.id} capture={capture} />
        ))}
      </Grid>
      <Grid columnCount={COLUMN_COUNT} gap={spacing.sm}>
        <StatTile label="Included" value={readyCount} tone="success" />
        <StatTile label="Uploading" value={pendingCount} tone={pendingCount ? 'warning' : 'text'} />
        <StatTile label="Hidden" value={hiddenCount} />
      </Grid>
    </>
  );
};

export default RecapContents;
