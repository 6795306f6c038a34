import { CAPTURE_MODES } from '../../constants/captureModes';

const LIVE_EFFECT_MODES = ['ar', 'mask', 'glam', 'greenscreen'];
const HIGH_FRAME_RATE_MODES = ['slowmo', 'v360'];

export const hasVideoMode = ({ modes }) => modes.some((modeId) => CAPTURE_MODES[modeId].isVideo);

/** Returns what the camera must support for every mode of `event`. */
export const getCameraFeatures = ({ modes }, { hasMicrophone }) => ({
  hasLiveFrames: modes.some((modeId) => LIVE_EFFECT_MODES.includes(modeId)),
  hasHighFrameRate: modes.some((modeId) => HIGH_FRAME_RATE_MODES.includes(modeId)),
  hasWideLens: modes.includes('group'),
  hasVideo: hasMicrophone && hasVideoMode({ modes }),
});

/** expo-camera has no frame access, no frame-rate setting and no zoom below 1. */
export const needsVisionCamera = ({ hasLiveFrames, hasHighFrameRate, hasWideLens } = {}) =>
  Boolean(hasLiveFrames || hasHighFrameRate || hasWideLens);
