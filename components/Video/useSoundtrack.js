import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadSoundtrack } from '../../tools/video/clipOptions';

/** Returns null for no music, and undefined while loading. */
export const useSoundtrack = (soundtrackId) => {
  const workspace = useWorkspace();
  return useLiveQuery(['soundtrack'], soundtrackId, () => loadSoundtrack(workspace, soundtrackId))
    .data;
};
