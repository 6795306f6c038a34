import { useImperativeHandle } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useFrameGrabber } from './useFrameGrabber';
import { useVisionRecording } from './videoRecording';

// Before Android 13, CameraX ignores a preview's mirror mode and always mirrors the front camera.
const IS_FRONT_PREVIEW_ALWAYS_MIRRORED = Platform.OS === 'android' && Platform.Version < 33;

// iOS lists the ultra-wide lens as a device. Android reaches it by a zoom below 1.
const useWidestDevice = (facing) => {
  const defaultDevice = useCameraDevice(facing);
  const isUltraWide = ({ position, type }) => position === facing && type === 'ultra-wide-angle';
  return useCameraDevices().find(isUltraWide) ?? defaultDevice;
};

// CameraX cancels a zoom request while its session starts or is reconfigured. The camera still works.
const isCancellation = (error) => error.message.includes('OperationCanceledException');

const VisionCameraPreview = ({
  ref,
  facing,
  features,
  isWide,
  video,
  renderOverlay,
  onReady,
  onError,
}) => {
  const widestDevice = useWidestDevice(facing);
  const wideDevice = isWide ? widestDevice : undefined;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 0.92 });
  const { frameOutput, grabFrame } = useFrameGrabber();
  const { outputs: videoOutputs, recordVideo, ...sessionProps } = useVisionRecording(video);
  const stillOutputs = features.hasLiveFrames ? [photoOutput, frameOutput] : [photoOutput];
  const isMirrored = facing === 'front';

  useImperativeHandle(ref, () => ({
    recordVideo,
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {});
      const uri = `file://${filePath}`;
      return { uri, extension: 'jpg', ...(await Image.getSize(uri)) };
    },
  }));

  // `mirrorMode` applies to every output, so it is off and the preview is flipped as a view.
  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          isMirrored && !IS_FRONT_PREVIEW_ALWAYS_MIRRORED && styles.mirrored,
        ]}
      >
        <Camera
          isActive
          style={StyleSheet.absoluteFill}
          device={wideDevice ?? facing}
          zoom={wideDevice?.minZoom ?? 1}
          outputs={video ? videoOutputs : stillOutputs}
          mirrorMode="off"
          orientationSource="interface"
          implementationMode="compatible"
          resizeMode="cover"
          onStarted={onReady}
          onError={(error) => {
            if (!isCancellation(error)) {
              onError(error);
            }
          }}
          {...sessionProps}
        />
      </View>
      {renderOverlay?.({ grabFrame, isMirrored })}
    </>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default VisionCameraPreview;
