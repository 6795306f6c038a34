import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';
import { useState } from 'react';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { formatMoney } from '../../tools/money';
import { useScreenSize } from '../../tools/screenSize';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import Grid from '../Common/Grid';
import StatTile from '../Common/StatTile';
import Touchable from '../Common/Touchable';
import ColumnChart from './ColumnChart';
import { COUNT_LABELS, formatNumber } from './figures';

const COUNT_METRICS = Object.entries({ ...COUNT_LABELS, eventCount: 'Events' }).map(
  ([field, label]) => ({
    label,
    getValue: (month) => month[field],
    formatValue: formatNumber,
  }),
);

const listRevenueMetrics = (months, accountCurrency) =>
  uniq([
    accountCurrency,
    ...months.flatMap((month) => Object.keys(month.bookedCentsByCurrency)),
  ]).map((currency) => ({
    label: currency === accountCurrency ? 'Booked revenue' : `Booked in ${currency}`,
    tone: 'success',
    getValue: (month) => month.bookedCentsByCurrency[currency] ?? 0,
    formatValue: (amount) => formatMoney(amount, currency, { isCompact: true }),
  }));

/** The year's totals. Tapping one charts it by month. */
const YearFigures = ({ months }) => {
  const { isWide } = useScreenSize();
  const revenueMetrics = listRevenueMetrics(months, useAccount().currency);
  const metrics = [...COUNT_METRICS, ...revenueMetrics];
  const [selectedLabel, setSelectedLabel] = useState(null);
  const metric = metrics.find(({ label }) => label === selectedLabel) ?? metrics[0];

  const renderTotal = ({ label, tone, getValue, formatValue }) => {
    const value = formatValue(sumBy(months, getValue));
    const isSelected = label === metric.label;
    return (
      <Touchable
        key={label}
        role="radio"
        label={`${label}: ${value}`}
        aria-checked={isSelected}
        onPress={() => setSelectedLabel(label)}
      >
        <StatTile label={label} tone={tone} value={value} isSelected={isSelected} />
      </Touchable>
    );
  };

  return (
    <>
      <Grid role="radiogroup" columnCount={3} gap={spacing.sm} isLastRowFilled>
        {metrics.map(renderTotal)}
      </Grid>
      <Card>
        <CardHeading title={`${metric.label} by month`} />
        <ColumnChart
          key={metric.label}
          formatValue={metric.formatValue}
          emptyText="in this year"
          columns={months.map((totals) => {
            const name = moment(totals.month).format('MMMM');
            const axisLabel = name.slice(0, isWide ? 3 : 1);
            return { label: `in ${name}`, axisLabel, value: metric.getValue(totals) };
          })}
        />
      </Card>
    </>
  );
};

export default YearFigures;
