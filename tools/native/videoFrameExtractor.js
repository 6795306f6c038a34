import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const extractFrames = async (uri, { times, maxEdge }) => {
  const player = createVideoPlayer(null);
  try {
    // On iOS, a player that has not loaded its source yet returns no thumbnails.
    await player.replaceAsync(uri);
    return await player.generateThumbnailsAsync(times, { maxWidth: maxEdge, maxHeight: maxEdge });
  } finally {
    player.release();
  }
};

const releaseFrames = (frames) => frames.forEach((frame) => frame.release());

const saveFrame = async (frame) => {
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
  releaseFrames([context, image]);
  return uri;
};

export const videoFrameExtractor = {
  /** Resolves to an upright in-memory image, which expo-image can draw, for each of `times`. */
  extractFrames,
  /** Resolves to the URI of a temporary JPEG. */
  saveFrame,
  releaseFrames,
};
