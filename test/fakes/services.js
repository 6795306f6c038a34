import { createBattery } from './battery';
import { createCamera } from './camera';
import { createDatabaseService } from './database';
import { createFileSystem } from './fileSystem';
import { createKeyValueStore } from './keyValueStore';
import { createModelRuntime } from './modelRuntime';
import { createMotionSensor } from './motionSensor';
import { createPager } from './pager';
import { createPrinter } from './printer';
import { createVideoFrameExtractor } from './videoFrameExtractor';

export const createTestServices = (server) => {
  const fileSystem = createFileSystem(server);
  return {
    apiUrl: 'http://api.test',
    httpAdapter: server.httpAdapter,
    network: server.network,
    camera: createCamera(fileSystem),
    database: createDatabaseService(),
    fileSystem,
    battery: createBattery(),
    modelRuntime: createModelRuntime(),
    motionSensor: createMotionSensor(),
    pager: createPager(),
    videoFrameExtractor: createVideoFrameExtractor(fileSystem),
    printer: createPrinter(),
    secureStore: createKeyValueStore(),
    shareSheet: {
      shareFile: jest.fn(async () => true),
      shareFiles: jest.fn(async () => true),
      shareLink: jest.fn(async () => true),
    },
    smsComposer: {
      isAvailable: jest.fn(async () => true),
      composeMessage: jest.fn(async () => 'sent'),
    },
    viewCapture: {
      getPixelRatio: () => 2,
      captureView: (view, options) =>
        fileSystem.writeTemporaryFile(`view.${options.format}`, JSON.stringify(options)),
    },
  };
};
