import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const LOAD_TIMEOUT_MS = 5000;

// On iOS, replaceAsync resolves before the item is set, and an empty player has no thumbnails.
const loadSource = (player, uri) =>
  new Promise((resolve, reject) => {
    setTimeout(
      () => reject(new Error(`Loading uri=${uri} exceeded ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`Loading uri=${uri} failed: ${error?.message}`));
      }
    });
    player.replaceAsync(uri).catch(reject);
  });

const extractFrames = async (uri, { times, maxEdge }) => {
  const player = createVideoPlayer(null);
  try {
    await loadSource(player, uri);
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
