import { CAPTURE_MODES } from '../../constants/captureModes';

const LIVE_EFFECT_MODES = ['ar', 'mask', 'glam', 'greenscreen'];

/** Returns what the camera must support for every mode of `event`. */
export const getCameraFeatures = ({ modes }, { hasMicrophone }) => ({
  hasLiveFrames: modes.some((modeId) => LIVE_EFFECT_MODES.includes(modeId)),
  hasVideo: hasMicrophone && modes.some((modeId) => CAPTURE_MODES[modeId].isVideo),
});
