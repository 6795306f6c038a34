import { getDesignDimensions } from '../../../tools/designs/geometry';
import {
  getRecordingDuration,
  getRenderSettings,
  getVideoSettings,
  loadModePlayback,
} from '../../../tools/video/clipOptions';
import { renderClipPrint } from '../../../tools/video/printStills';
import ClipResult from '../../Video/ClipResult';
import { BoomerangSettings, SlowMotionSettings, VideoSettings } from '../../Video/ModeSettings';
import { playRecordingCue } from '../../Video/recordingCues';
import RecordingOverlay from '../../Video/RecordingOverlay';
import SpinSettings from '../../Video/SpinSettings';
import SpinSetup from '../../Video/SpinSetup';
import photo from './photo';

// A failed print layout must not cost the guest their video.
const tryRenderPrint = (context, recording) =>
  renderClipPrint(context, recording).catch((error) => {
    console.warn(`Print layout of uri=${recording.uri} failed.`, error);
  });

const createClipResult = async (modeId, context) => {
  const { event, shots, workspace } = context;
  const [{ uri, extension, frameRate }] = shots;
  const durationS = getRecordingDuration(event, modeId);
  const playback = await loadModePlayback(workspace, { event, modeId, frameRate });
  return {
    // The recording itself becomes the capture's file, so it is stored and uploaded only once.
    uri,
    extension,
    ...getDesignDimensions(playback.design),
    playback,
    printUri: event.printSize === 'none' ? null : await tryRenderPrint(context, { uri, durationS }),
    fields: { durationS, frameRate, renderSettings: getRenderSettings(event, modeId) },
  };
};

/** `video` is what the mode asks of the camera: `{frameRate, isStabilized}`. */
const buildClipMode = (modeId, video) => ({
  ...photo,
  getCountdownSeconds: ({ event }) => [event.countdownS],
  getAspectRatio: ({ singlePhotoDesign }) => photo.getAspectRatio({ design: singlePhotoDesign }, 0),
  getCameraProps: () => ({ video }),
  takeShot: ({ camera, event }) =>
    camera.recordVideo({ durationS: getRecordingDuration(event, modeId) }),
  createResult: (context) => createClipResult(modeId, context),
  Capturing: RecordingOverlay,
  Result: ClipResult,
});

const spin = buildClipMode('v360', { frameRate: 60, isStabilized: true });

export const VIDEO_MODES = {
  boomerang: {
    ...buildClipMode('boomerang', { frameRate: 30, isStabilized: false }),
    description: 'A short burst that plays forward, then back.',
    Settings: BoomerangSettings,
  },
  slowmo: {
    ...buildClipMode('slowmo', { frameRate: 120, isStabilized: false }),
    description: 'A few seconds, slowed down and set to music.',
    Settings: SlowMotionSettings,
  },
  video: {
    ...buildClipMode('video', { frameRate: 30, isStabilized: false }),
    description: 'A message for the hosts, with sound.',
    Settings: VideoSettings,
  },
  v360: {
    ...spin,
    description: 'A steadied spin with effects and music, on any 360 booth.',
    getCountdownSeconds: ({ event }) => {
      const { spinTrigger, spinDelayS } = getVideoSettings(event);
      return [spinTrigger === 'delay' ? spinDelayS : 0];
    },
    getAspectRatio: ({ options }) => (options.design ? photo.getAspectRatio(options, 0) : null),
    hasReview: ({ event }) => !getVideoSettings(event).isSpinCaptureOnly,
    // The screen faces away from the guests, so sounds tell them when to start and stop.
    takeShot: (context) => {
      playRecordingCue('start');
      return spin.takeShot(context).finally(() => playRecordingCue('stop'));
    },
    Setup: SpinSetup,
    Settings: SpinSettings,
  },
};
