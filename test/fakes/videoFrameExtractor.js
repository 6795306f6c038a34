export const createVideoFrameExtractor = () => ({});
