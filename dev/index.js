import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { lazy } from 'react';
import { restoreFiles } from './fakes/fileSystem';

const CANVAS_KIT_URI = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;

// Skia binds to CanvasKit when it is first imported, so the app is required afterwards.
const PreviewApp = lazy(async () => {
  await Promise.all([restoreFiles(), LoadSkiaWeb({ locateFile: () => CANVAS_KIT_URI })]);
  return require('./PreviewApp');
});

registerRootComponent(PreviewApp);
