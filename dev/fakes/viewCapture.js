import { domToBlob } from 'modern-screenshot';
import { MIME_TYPES } from '../../constants/mimeTypes';

export const viewCapture = {
  getPixelRatio: () => 1,
  captureView: async (view, { width, height, format }) =>
    URL.createObjectURL(
      await domToBlob(view, { width, height, type: MIME_TYPES[format], quality: 0.95 }),
    ),
};
