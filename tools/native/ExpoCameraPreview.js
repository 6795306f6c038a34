import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { getExpoVideoProps, recordWithExpoCamera } from './videoRecording';

// expo-camera mirrors the front preview, and leaves saved photos unmirrored by default.
const ExpoCameraPreview = ({ ref, facing, video, onReady, onError }) => {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    recordVideo: (options) => recordWithExpoCamera(viewRef.current, options),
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
      {...getExpoVideoProps(video)}
    />
  );
};

export default ExpoCameraPreview;
