import { useEffect, useImperativeHandle } from 'react';
import { createRecordVideo } from './videoRecording';

const PHOTO_SIZE = { width: 1600, height: 1200 };

export const createCamera = (fileSystem) => {
  const permissions = { camera: 'granted', microphone: 'granted' };
  const takePhoto = jest.fn(async () => ({
    uri: await fileSystem.writeTemporaryFile('photo.jpg', JSON.stringify(PHOTO_SIZE)),
    extension: 'jpg',
    ...PHOTO_SIZE,
  }));
  const recordVideo = createRecordVideo(fileSystem);
  // No live frame arrives until a test supplies one.
  const grabFrame = jest.fn(() => new Promise(() => {}));

  const Preview = ({ ref, facing, renderOverlay, onReady }) => {
    useImperativeHandle(ref, () => ({ takePhoto, recordVideo }));
    useEffect(() => {
      onReady?.();
    }, [onReady]);
    return renderOverlay?.({ grabFrame, isMirrored: facing === 'front' });
  };

  return {
    permissions,
    takePhoto,
    recordVideo,
    grabFrame,
    Preview,
    getPermission: async (name) => permissions[name],
    requestPermission: async (name) => permissions[name],
    openSettings: jest.fn(),
  };
};
