import { useEffect } from 'react';
import { startCompositionExport } from '../designs/compositionSchedule';
import { useIsOwner } from './AccountContext';
import { useRenderDesign } from './RendererContext';
import { useWorkspace } from './WorkspaceContext';

/** Keeps each event's composition assets up to date while an owner is signed in. */
export const useCompositionExport = () => {
  const workspace = useWorkspace();
  const renderDesign = useRenderDesign();
  const isOwner = useIsOwner();

  useEffect(
    () => (isOwner ? startCompositionExport({ ...workspace, renderDesign }) : undefined),
    [workspace, renderDesign, isOwner],
  );
};
