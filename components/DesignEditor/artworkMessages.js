import { MAX_PHOTO_COUNT } from '../../constants/designEditor';
import { formatCount } from '../../tools/formatting';

const ERROR_MESSAGES = {
  too_large: () => 'This file is too big. The limits are 40 MB and 100 megapixels.',
  unreadable: () => 'This file is damaged or isn’t a PNG or JPEG. Export it again as a PNG.',
  wrong_aspect_ratio: ({ width, height }) =>
    `This image is ${width} × ${height} px, which isn’t the shape of any design. ` +
    'Export it again at one of the sizes listed here.',
  too_many_regions: ({ regionCount }) =>
    `This artwork has ${regionCount} transparent windows. ` +
    `A design can have up to ${MAX_PHOTO_COUNT} photos.`,
};

export const describeArtworkError = ({ code, details }) => ERROR_MESSAGES[code](details);

export const describeImport = ({ regionCount, isDoubleStrip }) => {
  if (regionCount === 0) {
    return 'No transparent windows, so this is the background.';
  }
  const slots = formatCount(regionCount, 'photo slot');
  return isDoubleStrip ? `Found two matching strips with ${slots}.` : `Found ${slots}.`;
};
