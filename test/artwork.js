import { Jimp } from 'jimp';

const NAVY = 0x14304fff;

/** Returns a navy PNG. `getAlpha(x, y)` gives each pixel's alpha, from 0 to 255. */
export const drawArtwork = ({ width, height }, getAlpha) => {
  const image = new Jimp({ width, height, color: NAVY });
  const { data } = image.bitmap;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      data[(y * width + x) * 4 + 3] = getAlpha(x, y);
    }
  }
  return image.getBuffer('image/png', { filterType: 0 });
};

/** Returns a navy PNG that is transparent in each `{x, y, w, h}` of `windows`. */
export const drawWindows = (size, windows) =>
  drawArtwork(size, (column, row) =>
    windows.some(({ x, y, w, h }) => column >= x && column < x + w && row >= y && row < y + h)
      ? 0
      : 255,
  );
