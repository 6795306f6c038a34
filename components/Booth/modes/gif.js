import { getDesignAspectRatio } from '../../../tools/designs/geometry';
import { encodeGif, GIF_LONG_EDGE } from '../../../tools/effects/gifEncoder';
import { getBounds, loadImage, readPixels, runWithDisposal } from '../../../tools/effects/images';
import { getStillSettings } from '../../../tools/effects/stillSettings';
import { fitSize } from '../../../tools/fitSize';
import GifSettings from '../../StillSettings/GifSettings';
import photo from './photo';

const GIF_BOUNDS = { width: GIF_LONG_EDGE, height: GIF_LONG_EDGE };

const saveGif = async ({ event, photoUris, services: { fileSystem }, onProgress }) => {
  const images = await Promise.all(photoUris.map((uri) => loadImage(fileSystem, uri)));
  const { width, height } = getBounds(images[0]);
  const frames = runWithDisposal((track) => images.map((image) => readPixels(track(image))));
  const frameMs = getStillSettings(event).gifFrameMs;
  const bytes = await encodeGif({ frames, width, height, frameMs, onProgress });
  const uri = await fileSystem.writeTemporaryFile('animation.gif', bytes);
  return { uri, extension: 'gif', width, height };
};

export default {
  ...photo,
  description: 'Four quick frames that loop.',
  Settings: GifSettings,
  shotIntervalMs: 500,

  getCountdownSeconds: ({ event }) => [event.countdownS, 0, 0, 0],

  getAspectRatio: ({ singlePhotoDesign }) => photo.getAspectRatio({ design: singlePhotoDesign }, 0),

  preparePhoto: ({ event, singlePhotoDesign: design, shot, renderDesign }) =>
    renderDesign({
      design,
      event,
      photoUris: [shot.uri],
      width: Math.round(fitSize(getDesignAspectRatio(design), GIF_BOUNDS).width),
    }),

  createResult: async (context) => {
    const { event, design, shots, renderDesign } = context;
    const [result, printUri] = await Promise.all([
      saveGif(context),
      event.printSize === 'none'
        ? undefined
        : renderDesign({ design, event, photoUris: shots.map(({ uri }) => uri) }),
    ]);
    return { ...result, printUri };
  },
};
