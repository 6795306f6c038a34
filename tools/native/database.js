import { openDatabaseAsync } from 'expo-sqlite';

export const database = {
  // On Android, garbage collection of an earlier sign-in's handle closes a cached connection.
  openDatabase: (name) => openDatabaseAsync(name, { useNewConnection: true }),
};
