import { CAPTURE_MODES } from '../../constants/captureModes';
import { DESIGN_SIZES } from '../../constants/designSizes';
import { SHARE_CHANNELS } from '../../constants/events';
import { formatShortDate } from '../../tools/dates';
import { formatCount, joinDetails } from '../../tools/formatting';

export const describeDateAndVenue = ({ date, venue }) =>
  joinDetails(date ? formatShortDate(date) : 'No date yet', venue);

export const describeModes = ({ modes }) =>
  modes.map((mode) => CAPTURE_MODES[mode].label).join(', ');

export const describePrinting = ({ printSize, printCopies }) =>
  printSize === 'none'
    ? 'No prints'
    : joinDetails(DESIGN_SIZES[printSize].label, formatCount(printCopies, 'copy', 'copies'));

export const describeSharing = ({ shareChannels }) =>
  shareChannels
    .map((channel) => SHARE_CHANNELS[channel]?.label)
    .filter(Boolean)
    .join(', ') || 'Off';
