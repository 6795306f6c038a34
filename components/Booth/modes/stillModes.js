export const STILL_MODES = {};
