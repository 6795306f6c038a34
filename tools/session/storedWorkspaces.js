import { migrateDatabase } from '../database/migrations';

const ACCOUNT_KEY_PATTERN = /^boothlight\/([^/]+)\/accountId$/;

export const openUserDatabase = async (services, userId) => {
  const database = await services.database.openDatabase(`boothlight-${userId}.db`);
  await migrateDatabase(database);
  return database;
};

export const registerWorkspace = (keyValueStore, { user, account }) =>
  keyValueStore.setItem(`boothlight/${user.id}/accountId`, account.id);

/** Returns `{userId, accountId}` of each user who has storage on this device. */
export const listStoredWorkspaces = async (keyValueStore) => {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => ACCOUNT_KEY_PATTERN.test(key));
  return Promise.all(
    keys.map(async (key) => ({
      userId: key.match(ACCOUNT_KEY_PATTERN)[1],
      accountId: await keyValueStore.getItem(key),
    })),
  );
};
