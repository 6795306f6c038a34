import noop from 'lodash/noop';
import { getRecord } from '../database/records';
import { drawFaceParts } from './artwork/drawShapes';
import { BACKGROUNDS, drawBackground } from './backgrounds';
import { drawKeyed, sampleKeyColor } from './chromaKey';
import { getFaceDetector } from './faceDetector';
import { drawFilter } from './filters';
import { drawGlam } from './glam';
import { drawCover, drawImage, getBounds, loadImage } from './images';
import { getStillSettings } from './stillSettings';

// A photo is still taken when the face model fails.
const findFaces = async (modelRuntime, photo, { isPrecise }) => {
  const { detectQuickly, detectPrecisely } = getFaceDetector(modelRuntime);
  try {
    return { faces: await (isPrecise ? detectPrecisely : detectQuickly)(photo) };
  } catch (error) {
    console.warn('Face detection failed.', error);
    return { faces: [], hasFailed: true };
  }
};

// Resolves to null when the image has not reached this device.
const loadBackgroundImage = async (assetId, { services, workspace: { database, files } }) => {
  try {
    const uri = await files.ensureLocalFile('asset', await getRecord(database, 'asset', assetId));
    return await loadImage(services.fileSystem, uri);
  } catch (error) {
    console.warn(`Background assetId=${assetId} is unavailable.`, error);
    return null;
  }
};

const loadGreenScreen = async (choice, context) => {
  const settings = getStillSettings(context.event);
  const image = choice.assetId && (await loadBackgroundImage(choice.assetId, context));
  return {
    analyzePhoto: async (photo) => ({ keyColor: settings.keyColor ?? sampleKeyColor(photo) }),
    drawPhoto: (canvas, photo, { keyColor }) => {
      if (!keyColor) {
        drawImage(canvas, photo);
        return;
      }
      if (image) {
        drawCover(canvas, image, getBounds(photo));
      } else {
        drawBackground(canvas, choice.assetId ? BACKGROUNDS[0] : choice, getBounds(photo));
      }
      drawKeyed(canvas, photo, { keyColor, strength: settings.keyStrength / 100 });
    },
    dispose: () => image?.dispose(),
  };
};

const EFFECT_LOADERS = {
  glam: ({ grade }, { event }) => ({
    drawPhoto: (canvas, photo, { faces }) =>
      drawGlam(canvas, photo, {
        faces,
        grade,
        strength: getStillSettings(event).glamStrength / 100,
      }),
  }),
  greenscreen: loadGreenScreen,
  ar: (preset) => ({
    drawPhoto: (canvas, photo, { faces, timeS = 0 }) =>
      drawFilter(canvas, photo, { preset, faces, timeS }),
  }),
  mask: ({ parts }) => ({
    drawPhoto: (canvas, photo, { faces }) => {
      drawImage(canvas, photo);
      drawFaceParts(canvas, parts, faces);
    },
  }),
};

/**
 * Resolves to the effect that the live view, the saved photo and the thumbnails all use:
 * `analyzePhoto(photo, {isLive})`, `drawPhoto(canvas, photo, {...analysis, timeS})` and
 * `dispose()`. `context` has `event`, `services` and `workspace`.
 */
export const loadEffect = async (modeId, choice, context) => ({
  // Only artwork that is attached to a face needs its exact pose.
  analyzePhoto: (photo, { isLive }) =>
    findFaces(context.services.modelRuntime, photo, { isPrecise: !isLive && 'parts' in choice }),
  dispose: noop,
  ...(await EFFECT_LOADERS[modeId](choice, context)),
});
