export const VIDEO_SCREENS = {};
