import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import mapValues from 'lodash/mapValues';
import { createApiClient } from '../../tools/api/client';
import { createTokenStore } from '../../tools/api/tokenStore';
import { openWorkspace } from '../../tools/session/workspace';
import { API_URL } from '../e2e/support/environment';
import { createDatabaseService } from '../fakes/database';
import { createFileSystem } from '../fakes/fileSystem';
import { createKeyValueStore } from '../fakes/keyValueStore';
import { createFaultyLink } from './faultyLink';

const WRITE_METHODS =
  /^(setItem|multiSet|multiRemove|runAsync|withTransactionAsync|writeText|moveFile|deleteFile)$/;

// Each device's code runs in its own async context, and sees its own clock.
const deviceContext = new AsyncLocalStorage();
const getRealTime = Date.now;
Date.now = () => getRealTime() + (deviceContext.getStore()?.clockSkewMs ?? 0);

/** One run of the app. After it crashes, none of its storage calls ever completes. */
const createProcess = () => {
  const appProcess = { writesUntilCrash: Infinity };
  appProcess.crash = new Promise((resolveCrash) => {
    appProcess.guardStorage = (storage) =>
      mapValues(storage, (method, name) =>
        WRITE_METHODS.test(name)
          ? (...parameters) => {
              appProcess.writesUntilCrash -= 1;
              return appProcess.writesUntilCrash < 0
                ? new Promise(() => resolveCrash())
                : method(...parameters);
            }
          : method,
      );
  });
  return appProcess;
};

/** The app's real workspace over storage that survives its crashes. */
export const createSimulatedDevice = async ({ credentials, random }) => {
  const link = createFaultyLink(random);
  const tokenStore = createTokenStore(createKeyValueStore());
  const api = createApiClient({ apiUrl: API_URL, httpAdapter: link.httpAdapter, tokenStore });
  await tokenStore.setTokens(await api.auth.signIn(credentials));
  const profile = await api.auth.getProfile();
  const database = await createDatabaseService().openDatabase('device');
  const fileSystem = createFileSystem(link);
  const keyValueStore = createKeyValueStore();
  const installationId = randomUUID();
  const device = { api, profile, link, random, database, clockSkewMs: 0, workspace: null };
  let appProcess;

  const launchApp = () => {
    const { guardStorage } = appProcess;
    const services = {
      database: { openDatabase: () => guardStorage(database) },
      fileSystem: guardStorage(fileSystem),
    };
    return openWorkspace({
      services,
      keyValueStore: guardStorage(keyValueStore),
      api,
      profile,
      installationId,
    });
  };

  /** Launches the app if needed and runs `action`, crashing after `writeLimit` storage writes. */
  device.runAction = (action, writeLimit = Infinity) =>
    deviceContext.run(device, async () => {
      appProcess ??= createProcess();
      appProcess.writesUntilCrash = writeLimit;
      const completeAction = async () => {
        device.workspace ??= await launchApp();
        await action(device.workspace);
      };
      await Promise.race([completeAction(), appProcess.crash]);
      if (appProcess.writesUntilCrash >= 0) {
        appProcess.writesUntilCrash = Infinity;
        return;
      }
      device.workspace?.sync.stop();
      device.workspace = null;
      appProcess = null;
      // SQLite discards an open transaction when its process dies. It is an error if none is open.
      await database.execAsync('ROLLBACK').catch(() => {});
    });

  device.syncNow = () => device.runAction(({ sync }) => sync.syncNow());

  return device;
};
