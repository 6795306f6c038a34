import { randomUUID } from 'node:crypto';
import { createApiClient } from '../tools/api/client';
import { createTokenStore } from '../tools/api/tokenStore';
import { openWorkspace } from '../tools/session/workspace';
import { buildProfile } from './factories';
import { createKeyValueStore } from './fakes/keyValueStore';
import { createTestServices } from './fakes/services';
import { createMemorySyncServer } from './memorySyncServer';

/** A device with no screens. Each `launchApp()` opens the same storage, as a restart does. */
export const createTestDevice = ({
  server = createMemorySyncServer(),
  profile = buildProfile(),
} = {}) => {
  const services = createTestServices(server);
  const keyValueStore = createKeyValueStore();
  const tokenStore = createTokenStore(services.secureStore);
  const onSessionExpired = jest.fn();
  const api = createApiClient({ ...services, tokenStore, onSessionExpired });
  const installationId = randomUUID();
  const launchApp = () => openWorkspace({ services, keyValueStore, api, profile, installationId });
  return { server, services, keyValueStore, tokenStore, onSessionExpired, api, launchApp };
};

/** Adds a file with `content` for each of `roles` to a new draft, and returns the draft. */
export const createDraft = async (
  { drafts, fileSystem },
  { eventId = randomUUID(), roles = ['output'], content = 'photo' } = {},
) => {
  const draft = drafts.buildDraft({ eventId, mode: 'photo' });
  for (const [index, role] of roles.entries()) {
    const uri = await fileSystem.writeTemporaryFile('photo.jpg', content);
    await drafts.addFile(draft, { role, index, uri, extension: 'jpg' });
  }
  return draft;
};

export const createCapture = async (workspace, options) => {
  const draft = await createDraft(workspace, options);
  await workspace.drafts.commitDraft(draft);
  return { id: draft.id, ...draft.fields };
};
