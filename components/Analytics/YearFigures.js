import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';
import { useState } from 'react';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { formatMoney } from '../../tools/money';
import Card from '../Common/Card';
import CardHeading from '../Common/CardHeading';
import ChipGroup from '../Common/ChipGroup';
import Grid from '../Common/Grid';
import StatTile from '../Common/StatTile';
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
    getValue: (month) => month.bookedCentsByCurrency[currency] ?? 0,
    formatValue: (amount) => formatMoney(amount, currency, { isCompact: true }),
  }));

const YearFigures = ({ months }) => {
  const revenueMetrics = listRevenueMetrics(months, useAccount().currency);
  const metrics = [COUNT_METRICS[0], ...revenueMetrics, ...COUNT_METRICS.slice(1)];
  const [selectedLabel, setSelectedLabel] = useState(null);
  const metric = metrics.find(({ label }) => label === selectedLabel) ?? metrics[0];
  const renderTotal = ({ label, getValue, formatValue }, tone) => (
    <StatTile key={label} label={label} tone={tone} value={formatValue(sumBy(months, getValue))} />
  );

  return (
    <>
      <Card>
        <CardHeading title="By month" />
        <ChipGroup
          options={metrics.map(({ label }) => ({ label, value: label }))}
          value={metric.label}
          onChange={setSelectedLabel}
        />
        <ColumnChart
          key={metric.label}
          formatValue={metric.formatValue}
          columns={months.map((totals) => {
            const label = moment(totals.month).format('MMMM');
            return { label, axisLabel: label[0], value: metric.getValue(totals) };
          })}
        />
      </Card>
      <Grid columnCount={3} gap={spacing.sm}>
        {COUNT_METRICS.map((item) => renderTotal(item))}
      </Grid>
      {revenueMetrics.map((item) => renderTotal(item, 'success'))}
    </>
  );
};

export default YearFigures;
