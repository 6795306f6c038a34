/*
 * Jest resolves @shopify/react-native-skia to this module. `Skia` is empty until a test file
 * calls `beforeAll(loadSkia)`, so only the tests that draw pixels pay for loading CanvasKit.
 */
export * from '@shopify/react-native-skia/lib/commonjs/skia/types';

export const Skia = {};

export const SkiaPictureView = 'SkiaPictureView';

export const loadSkia = async () => {
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  // jest-expo installs a UTF-8-only TextDecoder, and CanvasKit creates one for UTF-16.
  global.TextDecoder = require('node:util').TextDecoder;
  Object.assign(Skia, JsiSkApi(await initializeCanvasKit()));
};
