import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Output pixels for each layout unit of the captured view. */
  getPixelRatio: () => PixelRatio.get(),

  /** `width` and `height` are output pixels. Resolves to the URI of a temporary file. */
  captureView: async (view, { width, height, format }) => {
    // view-shot reads its size options as points on iOS and as pixels on Android.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format,
      quality: 0.95,
      width: width / unit,
      height: height / unit,
      useRenderInContext: true,
    });
    // iOS returns a path with no scheme.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
