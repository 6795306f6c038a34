import { database } from '../tools/native/database';
import { battery } from './fakes/battery';
import { camera } from './fakes/camera';
import { fileSystem } from './fakes/fileSystem';
import { shareSheet, smsComposer } from './fakes/messaging';
import { modelRuntime } from './fakes/modelRuntime';
import { motionSensor } from './fakes/motionSensor';
import { httpAdapter, network } from './fakes/network';
import { pager } from './fakes/pager';
import { printer } from './fakes/printer';
import { secureStore } from './fakes/secureStore';
import { videoFrameExtractor } from './fakes/videoFrameExtractor';
import { viewCapture } from './fakes/viewCapture';

// The preview is served three ports above the API.
const apiUrl = `http://${location.hostname}:${Number(location.port) - 3}`;

export const previewServices = {
  apiUrl,
  battery,
  camera,
  database,
  fileSystem,
  httpAdapter,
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
