export const videoFrameExtractor = {};
