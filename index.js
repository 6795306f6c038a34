import { registerRootComponent } from 'expo';
import App from './App';
import { API_URL } from './config';
import { camera } from './tools/native/camera';
import { database } from './tools/native/database';
import { fileSystem } from './tools/native/fileSystem';
import { network } from './tools/native/network';
import { printer } from './tools/native/printer';
import { secureStore } from './tools/native/secureStore';
import { shareSheet } from './tools/native/shareSheet';
import { smsComposer } from './tools/native/smsComposer';
import { viewCapture } from './tools/native/viewCapture';

const services = {
  apiUrl: API_URL,
  camera,
  database,
  fileSystem,
  network,
  printer,
  secureStore,
  shareSheet,
  smsComposer,
  viewCapture,
};

const PhoneApp = () => <App services={services} />;

registerRootComponent(PhoneApp);
