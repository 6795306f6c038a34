import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';

const JPEG_QUALITY = 95;

/** Runs `task(track)`, then disposes of every Skia object that was passed to `track`. */
export const runWithDisposal = (task) => {
  const objects = [];
  try {
    return task((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.forEach((object) => object.dispose());
  }
};

export const getBounds = (image) => ({ x: 0, y: 0, width: image.width(), height: image.height() });

/** Returns the rectangle of `size` that is centred in `container`. */
export const centerSize = (size, container) => ({
  x: (container.width - size.width) / 2,
  y: (container.height - size.height) / 2,
  ...size,
});

/** Returns the image that `draw(canvas)` paints. The caller disposes of it. */
export const createImage = ({ width, height }, draw) =>
  runWithDisposal((track) => {
    const [columnCount, rowCount] = [width, height].map((edge) => Math.max(1, Math.round(edge)));
    const surface = track(Skia.Surface.Make(columnCount, rowCount));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });

/** Records the commands of `draw(canvas)` without rasterizing them. */
export const recordPicture = (bounds, draw) =>
  runWithDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording(bounds));
    return recorder.finishRecordingAsPicture();
  });

/** Decodes the file at `uri`. Skia applies its EXIF orientation. */
export const loadImage = async (fileSystem, uri) => {
  const bytes = await fileSystem.readBytes(uri);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    throw new Error(`The file at uri=${uri} is not a supported image.`);
  }
  return image;
};

/** Writes a temporary file and resolves to its URI. `extension` is "jpg" or "png". */
export const saveImage = (fileSystem, image, extension = 'jpg') =>
  fileSystem.writeTemporaryFile(
    `image.${extension}`,
    image.encodeToBytes(extension === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, JPEG_QUALITY),
  );

/** Returns unpremultiplied RGBA bytes. */
export const readPixels = (image) =>
  image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });

export const renderPixels = (size, draw) =>
  runWithDisposal((track) => readPixels(track(createImage(size, draw))));

// Native drawImageRect ignores mipmaps, which aliases a photo that is scaled far down.
export const drawImage = (canvas, image, { target = getBounds(image), paint = null } = {}) => {
  canvas.save();
  canvas.translate(target.x, target.y);
  canvas.scale(target.width / image.width(), target.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
  canvas.restore();
};

/** Returns the smallest centred rectangle with the shape of `content` that covers `container`. */
export const getCoverRect = (content, container) => {
  const scale = Math.max(container.width / content.width, container.height / content.height);
  return centerSize({ width: content.width * scale, height: content.height * scale }, container);
};

/** Fills `size` with the centre of `image`, as a design's photo slot does. */
export const drawCover = (canvas, image, { width, height }) => {
  const size = { width: Math.round(width), height: Math.round(height) };
  drawImage(canvas, image, { target: getCoverRect(getBounds(image), size) });
};

export const cropImage = (image, size, { isMirrored = false } = {}) =>
  createImage(size, (canvas) => {
    if (isMirrored) {
      canvas.translate(Math.round(size.width), 0);
      canvas.scale(-1, 1);
    }
    drawCover(canvas, image, size);
  });
