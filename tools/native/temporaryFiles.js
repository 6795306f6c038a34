import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const getRootDirectory = () => new Directory(Paths.cache, 'temporary');

/** Returns a File that does not exist yet, alone in a new directory. */
export const getTemporaryFile = (fileName) => {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
};

/** Call it at launch. Another app may read a shared file long after the share sheet has closed. */
export const deleteTemporaryFiles = () => {
  const directory = getRootDirectory();
  try {
    if (directory.exists) {
      directory.delete();
    }
  } catch (error) {
    console.warn(`Deleting uri=${directory.uri} failed.`, error);
  }
};
