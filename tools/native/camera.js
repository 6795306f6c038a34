import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { needsVisionCamera } from '../booth/cameraFeatures';
import ExpoCameraPreview from './ExpoCameraPreview';
import VisionCameraPreview from './VisionCameraPreview';

/*
 * `features` covers all of an event's modes, so the library does not change between guests: on
 * Android each library unbinds the other. The ref has `takePhoto()` and `recordVideo(options)`.
 * `renderOverlay({grabFrame, isMirrored})` draws over the preview; `grabFrame()` resolves to the
 * next frame as an upright, unmirrored SkImage.
 */
const Preview = (props) =>
  needsVisionCamera(props.features) ? (
    <VisionCameraPreview {...props} />
  ) : (
    <ExpoCameraPreview {...props} />
  );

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
