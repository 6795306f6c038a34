import { describeDateAndVenue } from '../Events/describeEvent';

/** Describes the event of a proposal or an inquiry. */
export const describeRequestedEvent = ({ eventDate, venue }) =>
  describeDateAndVenue({ date: eventDate, venue });
