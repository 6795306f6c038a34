import { useAction } from '../../tools/contexts/FeedbackContext';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';

export const useCameraFacing = () => {
  const [storedFacing, setFacing] = useDeviceSetting('cameraFacing');
  const facing = storedFacing ?? 'front';
  const [switchCamera] = useAction(() => setFacing(facing === 'front' ? 'back' : 'front'));
  return { facing, switchCamera };
};
