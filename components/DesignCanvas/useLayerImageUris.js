import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { loadLayerImageUris } from '../../tools/designs/eventDesigns';

export const useLayerImageUris = (design, event) => {
  const workspace = useWorkspace();
  const key = [
    event?.logoAssetId,
    design.layers.map(({ id, type, assetId }) => [id, type, assetId]),
  ];
  return useLiveQuery(['asset', 'account'], key, () => loadLayerImageUris(workspace, design, event))
    .data;
};
