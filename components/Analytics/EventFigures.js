import orderBy from 'lodash/orderBy';
import moment from 'moment-timezone';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { SHARE_CHANNELS } from '../../constants/events';
import { GUEST_SOURCES } from '../../constants/guestSources';
import { colors, spacing } from '../../constants/theme';
import { listActiveHours } from '../../tools/analytics';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import Columns from '../Common/Columns';
import Grid from '../Common/Grid';
import StatTile from '../Common/StatTile';
import BarList from './BarList';
import ColumnChart from './ColumnChart';
import { COUNT_LABELS, formatNumber, formatPercentage } from './figures';
import SurveyResults from './SurveyResults';

const CHANNELS = { ...SHARE_CHANNELS, station: { label: GUEST_SOURCES.station } };

const buildHourColumns = (countsByHour) =>
  listActiveHours(countsByHour).map((hour) => {
    const time = moment.utc({ hour });
    return {
      label: `between ${time.format('h a')} and ${time.clone().add(1, 'hour').format('h a')}`,
      axisLabel: time.format('ha').slice(0, -1),
      value: countsByHour[hour] ?? 0,
    };
  });

const Breakdown = ({ title, counts, categories, color }) => {
  const rows = Object.entries(counts).map(([key, value]) => ({ ...categories[key], value }));
  return (
    <Card>
      <CardHeading title={title} subtitle={rows.length === 0 && 'None yet'} />
      <BarList rows={orderBy(rows, 'value', 'desc')} color={color} />
    </Card>
  );
};

const EventFigures = ({ eventId, figures }) => (
  <Columns
    first={
      <>
        <Grid columnCount={3} gap={spacing.sm}>
          {Object.entries(COUNT_LABELS).map(([field, label]) => (
            <StatTile key={field} label={label} value={formatNumber(figures[field])} />
          ))}
          <StatTile
            label="Share rate"
            tone="success"
            value={formatPercentage(figures.sharedCaptureCount, figures.captureCount)}
          />
        </Grid>
        {figures.captureCount > 0 && (
          <Card>
            <CardHeading title="Captures by hour" />
            <ColumnChart
              columns={buildHourColumns(figures.capturesByHour)}
              formatValue={formatNumber}
            />
          </Card>
        )}
        <Breakdown
          title="Captures by mode"
          counts={figures.capturesByMode}
          categories={CAPTURE_MODES}
        />
      </>
    }
    second={
      <>
        <Breakdown
          title="Shares by channel"
          counts={figures.sharesByChannel}
          categories={CHANNELS}
          color={colors.success}
        />
        {figures.surveyResults.length > 0 && (
          <SurveyResults eventId={eventId} results={figures.surveyResults} />
        )}
      </>
    }
  />
);

export default EventFigures;
