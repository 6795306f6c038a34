export const VIDEO_MODES = {};
