import { formatShortDate } from '../../tools/dates';
import { joinDetails } from '../../tools/formatting';

/** Describes the event of a proposal or an inquiry. */
export const describeRequestedEvent = ({ eventDate, venue }) =>
  joinDetails(eventDate ? formatShortDate(eventDate) : 'No date yet', venue);
