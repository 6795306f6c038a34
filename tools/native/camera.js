import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';

// expo-camera mirrors the front preview, and leaves saved photos unmirrored by default.
const Preview = ({ ref, facing, onReady, onError }) => {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { uri, width, height } = await viewRef.current.takePictureAsync({
        quality: 0.92,
        shutterSound: false,
      });
      return { uri, width, height, extension: 'jpg' };
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};

const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

// A permission's status is "granted", "denied" or "undetermined".
export const camera = {
  Preview,
  getPermission: async (name) => (await PERMISSION_CALLS[name].get()).status,
  requestPermission: async (name) => (await PERMISSION_CALLS[name].request()).status,
  openSettings: () => Linking.openSettings(),
};
