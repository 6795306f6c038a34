import { getDocumentAsync } from 'expo-document-picker';
import { BUILT_IN_SOUNDTRACKS } from '../../constants/videoCatalog';
import { getRecord, listRecords } from '../database/records';
import { deleteAsset } from '../designs/deleteAsset';
import { MAX_NAME_LENGTH } from '../formRules';
import { loadSoundtrack } from './clipOptions';

const MUSIC_FILE_PATTERN = /^(.*)\.(mp3|m4a|wav)$/i;
const MAX_MUSIC_BYTES = 40 * 1024 * 1024;

/** Returns the owner's soundtracks, newest first, then the built-in ones. */
export const listSoundtracks = async (workspace) => {
  const records = await listRecords(workspace.database, 'soundtrack');
  const soundtracks = await Promise.all(records.map(({ id }) => loadSoundtrack(workspace, id)));
  return [...soundtracks, ...BUILT_IN_SOUNDTRACKS];
};

/** Returns `{uri, name, size}` of a temporary copy, or null if the user cancels. */
export const pickMusicFile = async () =>
  (await getDocumentAsync({ type: 'audio/*' })).assets?.[0] ?? null;

/** Returns the wording for why `file` cannot be added, or null. */
export const describeMusicProblem = ({ name, size }) => {
  if (!MUSIC_FILE_PATTERN.test(name)) {
    return 'Choose an MP3, M4A or WAV file.';
  }
  return size > MAX_MUSIC_BYTES ? 'Choose a file under 40 MB.' : null;
};

export const createSoundtrack = async ({ files, store }, { uri, name }) => {
  const [, baseName, extension] = name.match(MUSIC_FILE_PATTERN);
  const assetId = await files.createAsset({
    uri,
    extension: extension.toLowerCase(),
    kind: 'music',
  });
  const title = [...baseName.trim()].slice(0, MAX_NAME_LENGTH).join('') || 'Untitled';
  return store.createRecord('soundtrack', { title, assetId });
};

export const deleteSoundtrack = async (workspace, { id, assetId }) => {
  const asset = await getRecord(workspace.database, 'asset', assetId);
  await workspace.store.deleteRecord('soundtrack', id);
  if (asset) {
    await deleteAsset(workspace, asset);
  }
};
