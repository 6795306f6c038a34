const FRAME_SIZE = { width: 1080, height: 1920 };

export const createVideoFrameExtractor = (fileSystem) => ({
  extractFrames: jest.fn(async (uri, { times }) =>
    times.map((time) => ({ uri: `frame://${time.toFixed(2)}` })),
  ),
  saveFrame: () => fileSystem.writeTemporaryFile('frame.jpg', JSON.stringify(FRAME_SIZE)),
  releaseFrames: jest.fn(),
});
