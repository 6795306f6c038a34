import max from 'lodash/max';
import moment from 'moment-timezone';
import { CALENDAR_DATE_FORMAT } from '../dates';

export const TIME_OF_DAY_FORMAT = 'HH:mm';

export const formatTimeOfDay = (timeOfDay, language = 'en') =>
  new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
    moment.utc(timeOfDay, TIME_OF_DAY_FORMAT).toDate(),
  );

export const describeOpeningHours = ({ opensAt, closesAt }) =>
  `${formatTimeOfDay(opensAt)} to ${formatTimeOfDay(closesAt)}`;

/**
 * Returns "open", "outside_hours" or, after the closing time of `lastDate`, "finished". Hours
 * that pass midnight belong to the day on which they open. With no hours a booth never closes.
 */
export const getScheduleState = ({ openingHours, date, lastDate }, timeZone, instant) => {
  if (!openingHours) {
    return 'open';
  }
  const { opensAt, closesAt } = openingHours;
  const now = moment.tz(instant, timeZone);
  const time = now.format(TIME_OF_DAY_FORMAT);
  // Days from today to the opening of the first period that has not closed: -1, 0 or 1.
  const dayOffset = (time >= closesAt ? 1 : 0) - (closesAt <= opensAt ? 1 : 0);
  const openingDate = now.add(dayOffset, 'day').format(CALENDAR_DATE_FORMAT);
  if (lastDate && openingDate > max([date, lastDate])) {
    return 'finished';
  }
  return dayOffset < 0 || (dayOffset === 0 && time >= opensAt) ? 'open' : 'outside_hours';
};
