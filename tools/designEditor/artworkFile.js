import { Buffer } from 'buffer';
import { Skia } from '@shopify/react-native-skia';
import { getDesignAspectRatio } from '../designs/geometry';

const MAX_BYTE_SIZE = 40e6;
const MAX_PIXEL_COUNT = 100e6;
// Enough for artwork that was exported with a printer's bleed.
const ASPECT_RATIO_TOLERANCE = 0.02;

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export const ARTWORK_FORMATS = [
  { label: '2×6 strip', size: '2x6', orientation: 'portrait' },
  { label: '4×6 or two strips', size: '4x6', orientation: 'portrait' },
  { label: '4×6 sideways', size: '4x6', orientation: 'landscape' },
  { label: 'Square', size: 'square', orientation: 'portrait' },
  { label: 'Story', size: 'story', orientation: 'portrait' },
];

export class ArtworkError extends Error {
  constructor(code, details = {}) {
    super(`Artwork was refused with code=${code}, details=${JSON.stringify(details)}.`);
    this.code = code;
    this.details = details;
  }
}

export const matchesAspectRatio = (design, { width, height }) =>
  Math.abs(width / height / getDesignAspectRatio(design) - 1) < ASPECT_RATIO_TOLERANCE;

export const findArtworkFormat = (imageSize) => {
  const format = ARTWORK_FORMATS.find((candidate) => matchesAspectRatio(candidate, imageSize));
  if (!format) {
    throw new ArtworkError('wrong_aspect_ratio', imageSize);
  }
  return format;
};

// Skia decodes a truncated PNG's missing rows as transparent, which would look like a window.
const checkPng = (buffer) => {
  if (buffer.lastIndexOf('IEND') < PNG_HEIGHT_OFFSET) {
    throw new ArtworkError('unreadable');
  }
  const pixelCount = buffer.readUInt32BE(PNG_WIDTH_OFFSET) * buffer.readUInt32BE(PNG_HEIGHT_OFFSET);
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new ArtworkError('too_large');
  }
};

/** `file` is an asset of the document picker or the image picker. Returns a Skia image. */
export const decodeArtwork = async (fileSystem, file) => {
  if ((file.size ?? file.fileSize) > MAX_BYTE_SIZE) {
    throw new ArtworkError('too_large');
  }
  const bytes = await fileSystem.readBytes(file.uri);
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (buffer.toString('latin1', 1, 4) === 'PNG') {
    checkPng(buffer);
  }
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    throw new ArtworkError('unreadable');
  }
  return image;
};
