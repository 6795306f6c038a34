import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../tools/contexts/ServicesContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadEffect } from '../../tools/effects/loadEffect';
import { getStillSettings } from '../../tools/effects/stillSettings';

/**
 * Calls `runTask(effect, signal)` for the chosen effect, and again when the choice or a setting
 * that it draws with changes. The effect is disposed of when the task settles.
 */
export const useLoadedEffect = ({ modeId, choice, event }, runTask) => {
  const services = useServices();
  const workspace = useWorkspace();
  const { glamStrength, keyColor, keyStrength } = getStillSettings(event);

  const startTask = useEffectEvent(async (signal) => {
    const effect = await loadEffect(modeId, choice, { event, services, workspace });
    try {
      if (!signal.aborted) {
        await runTask(effect, signal);
      }
    } finally {
      effect.dispose();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    startTask(controller.signal).catch((error) =>
      console.warn(`Drawing effect id=${choice.id} failed.`, error),
    );
    return () => controller.abort();
  }, [modeId, choice.id, glamStrength, keyColor, keyStrength]);
};
