import { database } from '../tools/native/database';
import { camera } from './fakes/camera';
import { fileSystem } from './fakes/fileSystem';
import { shareSheet, smsComposer } from './fakes/messaging';
import { httpAdapter, network } from './fakes/network';
import { printer } from './fakes/printer';
import { secureStore } from './fakes/secureStore';
import { viewCapture } from './fakes/viewCapture';

// The preview is served three ports above the API.
const apiUrl = `http://${location.hostname}:${Number(location.port) - 3}`;

export const previewServices = {
  apiUrl,
  camera,
  database,
  fileSystem,
  httpAdapter,
  network,
  printer,
  secureStore,
  shareSheet,
  smsComposer,
  viewCapture,
};
