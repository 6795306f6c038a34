const ANCHOR_COUNT = 48 * 48;

/** Its model finds no face. test/liteRt.js runs the real one. */
export const createModelRuntime = () => ({
  loadModel: jest.fn(async () => ({
    run: async () => [
      new Float32Array(ANCHOR_COUNT * 16),
      new Float32Array(ANCHOR_COUNT).fill(-100),
    ],
  })),
});
