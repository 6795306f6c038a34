import { listPhotoLayers } from '../designs/geometry';

const MAX_STILL_EDGE = 1920;

/** Fills the print design with stills from across the recording, and returns a temporary JPEG. */
export const renderClipPrint = async (context, { uri, durationS }) => {
  const { design, event, services, renderDesign } = context;
  const { fileSystem, videoFrameExtractor } = services;
  const slots = listPhotoLayers(design);
  const times = slots.map((slot, index) => (durationS * (index + 1)) / (slots.length + 1));
  const frames = await videoFrameExtractor.extractFrames(uri, { times, maxEdge: MAX_STILL_EDGE });
  let photoUris = [];
  try {
    photoUris = await Promise.all(frames.map(videoFrameExtractor.saveFrame));
    return await renderDesign({ design, event, photoUris });
  } finally {
    videoFrameExtractor.releaseFrames(frames);
    await Promise.all(photoUris.map(fileSystem.deleteFile));
  }
};
