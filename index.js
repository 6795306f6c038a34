import { registerRootComponent } from 'expo';
import App from './App';
import { API_URL } from './config';
import { configurePlayback } from './tools/native/audioSession';
import { battery } from './tools/native/battery';
import { camera } from './tools/native/camera';
import { database } from './tools/native/database';
import { fileSystem } from './tools/native/fileSystem';
import { modelRuntime } from './tools/native/modelRuntime';
import { motionSensor } from './tools/native/motionSensor';
import { network } from './tools/native/network';
import { pager } from './tools/native/pager';
import { printer } from './tools/native/printer';
import { secureStore } from './tools/native/secureStore';
import { shareSheet } from './tools/native/shareSheet';
import { smsComposer } from './tools/native/smsComposer';
import { deleteTemporaryFiles } from './tools/native/temporaryFiles';
import { videoFrameExtractor } from './tools/native/videoFrameExtractor';
import { viewCapture } from './tools/native/viewCapture';

// Cleartext traffic is enabled for IPP printers, so the system would not refuse an HTTP server.
if (!__DEV__ && !API_URL?.startsWith('https://')) {
  throw new Error(`A release build requires an HTTPS URL, but EXPO_PUBLIC_API_URL=${API_URL}.`);
}

deleteTemporaryFiles();
configurePlayback();

const services = {
  apiUrl: API_URL,
  battery,
  camera,
  database,
  fileSystem,
  modelRuntime,
  motionSensor,
  network,
  pager,
  printer,
  secureStore,
  shareSheet,
  smsComposer,
  videoFrameExtractor,
  viewCapture,
};

const PhoneApp = () => <App services={services} />;

registerRootComponent(PhoneApp);
