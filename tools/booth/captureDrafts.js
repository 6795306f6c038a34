import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { UPLOAD_PRIORITIES } from '../database/files';
import { getRecord } from '../database/records';

const VIDEO_EXTENSIONS = ['mp4', 'mov'];

// A file is named `<role>_<index>_<id>.<extension>`; its role is original, output or print.
const parseFileName = (directory, name) => {
  const [role, index, id, extension] = name.split(/[_.]/);
  return { role, index: Number(index), id, extension, localPath: `${directory}/${name}` };
};

/**
 * A draft is a capture between its first shutter and its record. Its marker file is written
 * before any of its media and removed last, so start-up finds every interrupted capture.
 */
export const createCaptureDrafts = ({ database, fileSystem, store, files, clock }) => {
  const markerDirectory = `${files.rootDirectory}/drafts`;
  const getMarkerName = ({ eventId, id }) => `${eventId}_${id}.json`;
  const getMarkerPath = (draft) => `${markerDirectory}/${getMarkerName(draft)}`;
  const getDirectory = ({ eventId, id }) => `${files.rootDirectory}/events/${eventId}/${id}`;
  const deletePath = (path) => fileSystem.deleteFile(fileSystem.resolveUri(path));
  const mutex = new Mutex();
  const makeExclusive =
    (task) =>
    (...parameters) =>
      mutex.runExclusive(() => task(...parameters));

  const buildDraft = ({ id = randomUUID(), eventId, mode, sessionId = null }) => ({
    id,
    eventId,
    createdAt: clock.getServerTime(),
    fields: { eventId, mode, sessionId, guestToken: randomUUID() },
  });

  const listDraftFiles = async (draft) => {
    const directory = getDirectory(draft);
    return (await fileSystem.listDirectory(directory))
      .sort()
      .map((name) => parseFileName(directory, name));
  };

  const addFile = async (draft, { role, index = 0, uri, extension }) => {
    const previousFiles = await listDraftFiles(draft);
    const localPath = `${getDirectory(draft)}/${role}_${index}_${randomUUID()}.${extension}`;
    await fileSystem.writeText(getMarkerPath(draft), JSON.stringify(draft));
    await fileSystem.moveFile(uri, localPath);
    for (const file of previousFiles.filter((item) => item.role === role && item.index === index)) {
      await deletePath(file.localPath);
    }
    return fileSystem.resolveUri(localPath);
  };

  const createRecordWithFile = async (draft, { entity, id, fields, localPath, priority }) => {
    if (!(await getRecord(database, entity, id))) {
      await store.createRecord(entity, fields, { id, createdAt: draft.createdAt });
    }
    await files.registerFile({ id, entity, eventId: draft.eventId, localPath, priority });
  };

  const listMarkerNames = () => fileSystem.listDirectory(markerDirectory);

  // Power loss can leave a marker truncated; its name still identifies the files.
  const readMarker = async (name) => {
    const draft = attempt(JSON.parse, await fileSystem.readText(`${markerDirectory}/${name}`));
    const [eventId, id] = name.split(/[_.]/);
    return isError(draft) ? buildDraft({ id, eventId }) : draft;
  };

  const commitMarker = async (name) => {
    const draft = await readMarker(name);
    const draftFiles = await listDraftFiles(draft);
    // A capture that was interrupted before it was rendered uses its first shot.
    const output = draftFiles.find(({ role }) => role === 'output') ?? draftFiles[0];
    if (output) {
      const mode =
        draft.fields.mode ?? (VIDEO_EXTENSIONS.includes(output.extension) ? 'video' : 'photo');
      // Its guest has not seen an interrupted capture, so it is kept out of public view.
      const approved = output.role === 'output';
      await createRecordWithFile(draft, {
        entity: 'capture',
        id: draft.id,
        fields: { ...draft.fields, mode, approved },
        localPath: output.localPath,
        priority: UPLOAD_PRIORITIES.capture,
      });
    }
    for (const { role, index, id, localPath } of draftFiles.filter((file) => file !== output)) {
      const fields = {
        kind: role,
        eventId: draft.eventId,
        captureId: draft.id,
        shotIndex: role === 'original' ? index : null,
      };
      await createRecordWithFile(draft, {
        entity: 'asset',
        id,
        fields,
        localPath,
        // A sharing station needs the print layout as soon as it shows the capture.
        priority: role === 'print' ? UPLOAD_PRIORITIES.capture : UPLOAD_PRIORITIES.original,
      });
    }
    await deletePath(getMarkerPath(draft));
  };

  return {
    /** Returns `{id, eventId, createdAt, fields}`; `fields` become the capture record. */
    buildDraft,

    /** Moves a temporary file into the draft, replacing any with its role and index. */
    addFile: makeExclusive(addFile),

    /** Creates the capture's records and queues its files. Calling it again has no effect. */
    commitDraft: makeExclusive(async (draft) => {
      if ((await listMarkerNames()).includes(getMarkerName(draft))) {
        await commitMarker(getMarkerName(draft));
      }
    }),

    /** Deletes the draft's files, unless printing or sharing has already committed it. */
    discardDraft: makeExclusive(async (draft) => {
      if (await getRecord(database, 'capture', draft.id)) {
        return;
      }
      await fileSystem.deleteDirectory(getDirectory(draft));
      await deletePath(getMarkerPath(draft));
    }),

    recoverDrafts: makeExclusive(async () => {
      for (const name of await listMarkerNames()) {
        await commitMarker(name);
      }
    }),
  };
};
