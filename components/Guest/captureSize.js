import { getDesignDimensions } from '../../tools/designs/geometry';
import { getModeDesign } from '../../tools/galleries/captureMedia';

/** The server measures a capture, so one that is not uploaded yet takes its design's size. */
export const getCaptureSize = ({ mode, width, height }, designs) =>
  width ? { width, height } : getDesignDimensions(getModeDesign(mode, designs));
