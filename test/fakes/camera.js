import { useEffect, useImperativeHandle } from 'react';

const PHOTO_SIZE = { width: 1600, height: 1200 };

export const createCamera = (fileSystem) => {
  const permissions = { camera: 'granted', microphone: 'granted' };
  const takePhoto = jest.fn(async () => ({
    uri: await fileSystem.writeTemporaryFile('photo.jpg', JSON.stringify(PHOTO_SIZE)),
    extension: 'jpg',
    ...PHOTO_SIZE,
  }));

  const Preview = ({ ref, onReady }) => {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      onReady?.();
    }, [onReady]);
    return null;
  };

  return {
    permissions,
    takePhoto,
    Preview,
    getPermission: async (name) => permissions[name],
    requestPermission: async (name) => permissions[name],
    openSettings: jest.fn(),
  };
};
