import range from 'lodash/range';
import moment from 'moment-timezone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { CALENDAR_DATE_FORMAT, formatLongDate } from '../../tools/dates';
import AppText from './AppText';
import Grid from './Grid';
import IconButton from './IconButton';
import Touchable from './Touchable';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

const Calendar = ({ value, today, onChange }) => {
  const [month, setMonth] = useState(() => moment.utc(value ?? today).startOf('month'));
  const days = range(DAYS_PER_WEEK * WEEK_COUNT).map((index) =>
    month.clone().startOf('week').add(index, 'days'),
  );
  const addMonths = (count) => setMonth(month.clone().add(count, 'months'));

  return (
    <View>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonths(-1)} />
        <AppText variant="heading">{month.format('MMMM YYYY')}</AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonths(1)} />
      </View>
      <Grid columnCount={DAYS_PER_WEEK} gap={0}>
        {moment.weekdaysShort().map((name) => (
          <AppText key={name} variant="caption" tone="textMuted" isCentered>
            {name}
          </AppText>
        ))}
        {days.map((day) => {
          const date = day.format(CALENDAR_DATE_FORMAT);
          const isInMonth = day.isSame(month, 'month');
          return (
            <Touchable
              key={date}
              label={formatLongDate(date)}
              aria-selected={date === value}
              onPress={() => onChange(date)}
              style={[
                styles.day,
                date === today && styles.today,
                date === value && styles.selected,
              ]}
            >
              <AppText
                variant={isInMonth ? 'bodyStrong' : 'body'}
                tone={isInMonth || date === value ? 'text' : 'textMuted'}
              >
                {day.date()}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  day: {
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.buttonFill },
});

export default Calendar;
