import { openDatabaseAsync } from 'expo-sqlite';

export const database = {
  openDatabase: (name) => openDatabaseAsync(name),
};
