import { Skia, TileMode } from '@shopify/react-native-skia';
import { fitSize } from '../fitSize';
import {
  centerSize,
  createImage,
  cropImage,
  drawCover,
  drawImage,
  runWithDisposal,
} from './images';

const BACKDROP_WIDTH = 96;
const BACKDROP_BLUR_SIGMA = 7;
const ROUND_SHAPES = ['circle', 'arch'];

// Returns the largest centred size with `aspectRatio` whose corners the slot's shape leaves whole.
const fitInSlot = (aspectRatio, { w, h, shape }) => {
  const radius = ROUND_SHAPES.includes(shape) ? Math.min(w, h) / 2 : 0;
  const getOverhang = (edge, slotEdge) => Math.max(0, radius - (slotEdge - edge) / 2);
  let { width, height } = fitSize(aspectRatio, { width: w, height: h });
  while (radius > 0 && Math.hypot(getOverhang(width, w), getOverhang(height, h)) > radius) {
    width *= 0.99;
    height *= 0.99;
  }
  return { width, height };
};

const drawBlurredCover = (canvas, image, size) =>
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setImageFilter(
      track(
        Skia.ImageFilter.MakeBlur(BACKDROP_BLUR_SIGMA, BACKDROP_BLUR_SIGMA, TileMode.Clamp, null),
      ),
    );
    const blurSize = { width: BACKDROP_WIDTH, height: (BACKDROP_WIDTH * size.height) / size.width };
    const thumbnail = track(cropImage(image, blurSize));
    const draw = (blurCanvas) => {
      // The blur fades to transparent at the edges, so it needs the image underneath.
      blurCanvas.drawImage(thumbnail, 0, 0);
      blurCanvas.drawImage(thumbnail, 0, 0, paint);
    };
    drawCover(canvas, track(createImage(blurSize, draw)), size);
  });

/** Returns an image of the size of `slot` that shows all of `image`, over a blurred copy. */
export const createUncroppedPhoto = (image, slot) => {
  const size = { width: slot.w, height: slot.h };
  const target = centerSize(fitInSlot(image.width() / image.height(), slot), size);
  if (Math.max(target.x, target.y) < 1) {
    return cropImage(image, size);
  }
  return createImage(size, (canvas) => {
    drawBlurredCover(canvas, image, size);
    drawImage(canvas, image, { target });
  });
};
