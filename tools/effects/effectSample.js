import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { drawShapes } from './artwork/drawShapes';
import { buildSampleGuest, buildSampleRoom } from './artwork/sampleGuest';
import { createImage, runWithDisposal } from './images';

const SAMPLE_KEY_COLOR = '#3FAE52';
const JPEG_QUALITY = 90;
// In face artwork units: the height of the sample, and how much of it is above the eyes.
const SAMPLE_HEIGHT = 680;
const HEADROOM = 390;

/** Returns a data URI of `effect` applied to a drawn guest. */
export const renderEffectSample = (effect, { size, hasGreenScreen, hasGuest }) =>
  runWithDisposal((track) => {
    const scale = size.height / SAMPLE_HEIGHT;
    const [eyes, nose, mouth] = [0, 60, 114].map((y) => ({
      x: size.width / 2,
      y: (HEADROOM + y) * scale,
    }));
    const drawScene = (canvas) => {
      canvas.clear(Skia.Color(SAMPLE_KEY_COLOR));
      if (!hasGreenScreen) {
        drawShapes(canvas, buildSampleRoom, { ...eyes, scale });
      }
      if (hasGuest) {
        drawShapes(canvas, buildSampleGuest, { ...eyes, scale });
      }
    };
    const photo = track(createImage(size, drawScene));
    const faces = [{ anchors: { eyes, nose, mouth, head: eyes }, scale, angle: 0 }];
    const drawSample = (canvas) =>
      effect.drawPhoto(canvas, photo, { faces, keyColor: SAMPLE_KEY_COLOR });
    const sample = track(createImage(size, drawSample));
    return `data:image/jpeg;base64,${sample.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
  });
