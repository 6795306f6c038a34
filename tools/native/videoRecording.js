import { useMemo, useRef } from 'react';
import { useVideoOutput } from 'react-native-vision-camera';
import { enableMicrophone } from './audioSession';

const CONFIGURATION_TIMEOUT_MS = 2000;

const describeRecording = (uri, frameRate) => ({ uri, frameRate, extension: uri.split('.').pop() });

/** Returns CameraView's props. `video` is `{frameRate, isStabilized}`, or undefined for stills. */
export const getExpoVideoProps = (video) => ({
  mode: video ? 'video' : 'picture',
  videoQuality: '1080p',
  videoStabilizationMode: video?.isStabilized ? 'standard' : 'off',
});

/** expo-camera does not report its frame rate. `durationS` must be an integer on Android. */
export const recordWithExpoCamera = async (cameraView, { durationS }) => {
  await enableMicrophone();
  const { uri } = await cameraView.recordAsync({ maxDuration: durationS });
  return describeRecording(uri, null);
};

const createSessionRequest = (frameRate, isStabilized) => {
  const videoStabilizationMode = isStabilized ? 'standard' : 'off';
  const request = {
    constraints: frameRate ? [{ fps: frameRate }, { videoStabilizationMode }] : [],
  };
  request.configuration = new Promise((resolve) => {
    request.onConfigured = resolve;
  });
  return request;
};

/**
 * Returns `recordVideo` and the props of vision-camera's Camera for `video`. The session selects
 * the supported frame rate that is closest to the requested one.
 */
export const useVisionRecording = (video) => {
  const { frameRate, isStabilized } = video ?? {};
  const output = useVideoOutput({ enableAudio: true, fileType: 'mp4' });
  const selectedFrameRateRef = useRef(null);
  const { constraints, configuration, onConfigured } = useMemo(
    () => createSessionRequest(frameRate, isStabilized),
    [frameRate, isStabilized],
  );

  const recordVideo = async ({ durationS }) => {
    // A 360 recording can start with no countdown, while the output is still being attached.
    await Promise.race([
      configuration,
      new Promise((resolve) => setTimeout(resolve, CONFIGURATION_TIMEOUT_MS)),
    ]);
    await enableMicrophone();
    const recorder = await output.createRecorder({ maxDuration: durationS });
    const path = await new Promise((resolve, reject) => {
      recorder.startRecording(resolve, reject).catch(reject);
    });
    return describeRecording(`file://${path}`, selectedFrameRateRef.current);
  };

  return {
    outputs: video ? [output] : [],
    constraints,
    allowBackgroundAudioPlayback: true,
    onConfigured,
    onSessionConfigSelected: ({ selectedFPS }) => {
      selectedFrameRateRef.current = selectedFPS ?? null;
    },
    recordVideo,
  };
};
