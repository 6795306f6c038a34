import { CAPTURE_MODES } from '../../../constants/captureModes';
import { formatAge } from '../../../tools/dates';

export const describeCapture = ({ mode, createdAt }) =>
  `${CAPTURE_MODES[mode].label}, ${formatAge(createdAt)}`;
