import { SENT_PRINT_STATUSES } from '../../constants/printing';
import { spacing } from '../../constants/theme';
import { useRecordCount } from '../../tools/contexts/useLiveQuery';
import Grid from '../Common/Grid';
import StatTile from '../Common/StatTile';

const TOTALS = [
  { label: 'Captures', entity: 'capture' },
  { label: 'Prints', entity: 'printJob', tone: 'link', filter: { status: SENT_PRINT_STATUSES } },
  { label: 'Shares', entity: 'share', tone: 'success', filter: { status: { not: 'failed' } } },
];

const TotalTile = ({ eventId, entity, filter, ...props }) => {
  const { data: count = 0 } = useRecordCount(entity, { where: { eventId, ...filter } });
  return <StatTile value={count} {...props} />;
};

const EventTotals = ({ event }) => (
  <Grid columnCount={TOTALS.length} gap={spacing.sm}>
    {TOTALS.map((total) => (
      <TotalTile key={total.entity} eventId={event.id} {...total} />
    ))}
  </Grid>
);

export default EventTotals;
