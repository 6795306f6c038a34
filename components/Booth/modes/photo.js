import { getDesignDimensions, listPhotoLayers } from '../../../tools/designs/geometry';

export default {
  description: 'A photo for each frame of the design.',

  /** The least time from one shutter to the start of the next shot's countdown. */
  shotIntervalMs: 0,

  /** One entry for each shot. */
  getCountdownSeconds: ({ event, design }) => listPhotoLayers(design).map(() => event.countdownS),

  /** The shape that the preview is cropped to, or null for no crop. */
  getAspectRatio: ({ design }, shotIndex) => {
    const slots = listPhotoLayers(design);
    const { w, h } = slots[shotIndex % slots.length];
    return w / h;
  },

  /** Extra props for the camera's Preview. */
  getCameraProps: () => ({}),

  hasReview: () => true,

  /** Resolves to a temporary file: `{uri, extension, width, height}`. */
  takeShot: ({ camera }) => camera.takePhoto(),

  /**
   * Resolves to a temporary file, `{uri, extension, width, height}`. It may add `printUri`, a
   * temporary JPEG to print in its place, and `fields` for the capture record.
   */
  createResult: async ({ event, design, photoUris, renderDesign }) => ({
    uri: await renderDesign({ design, event, photoUris }),
    extension: 'jpg',
    ...getDesignDimensions(design),
  }),
};
