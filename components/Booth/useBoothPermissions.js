import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { hasVideoMode } from '../../tools/booth/cameraFeatures';
import { useServices } from '../../tools/contexts/ServicesContext';

const acquirePermission = async (camera, name) => {
  const status = await camera.getPermission(name);
  return (status === 'undetermined' ? await camera.requestPermission(name) : status) === 'granted';
};

/** Returns `{hasCamera, hasMicrophone}`, or null at first. It checks again after Settings. */
export const useBoothPermissions = (event) => {
  const { camera } = useServices();
  const [permissions, setPermissions] = useState(null);
  const needsMicrophone = hasVideoMode(event);

  useEffect(() => {
    const checkPermissions = async () => {
      const hasCamera = await acquirePermission(camera, 'camera');
      const hasMicrophone =
        hasCamera && needsMicrophone && (await acquirePermission(camera, 'microphone'));
      setPermissions({ hasCamera, hasMicrophone });
    };
    checkPermissions();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkPermissions(),
    );
    return () => subscription.remove();
  }, [camera, needsMicrophone]);

  return permissions;
};
