import moment from 'moment-timezone';

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export const getToday = (timeZone) => moment.tz(timeZone).format(CALENDAR_DATE_FORMAT);

export const formatShortDate = (calendarDate) => {
  const date = moment(calendarDate);
  return date.format(date.isSame(moment(), 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
};

export const formatLongDate = (calendarDate, language = 'en') =>
  new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  }).format(moment.utc(calendarDate).toDate());

export const formatDateTime = (instant, timeZone) =>
  moment.tz(instant, timeZone).format('MMM D, YYYY, h:mm a');

export const formatAge = (instant) => moment.min(moment(instant), moment()).fromNow();
