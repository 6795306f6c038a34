import { fileSystem } from './fileSystem';

const WIDTH = 640;
const HEIGHT = 480;
const FRAME_RATE = 30;
const SWAY_ZOOM = 1.16;
const SWAY_PERIOD_MS = 5000;

// A slow sway gives a still sample photo some motion to speed up, slow down and reverse.
const drawFrame = (context, element, elapsedMs) => {
  const sway = (1 + Math.sin((2 * Math.PI * elapsedMs) / SWAY_PERIOD_MS)) / 2;
  const margin = SWAY_ZOOM - 1;
  context.drawImage(
    element,
    -WIDTH * margin * sway,
    (-HEIGHT * margin) / 2,
    WIDTH * SWAY_ZOOM,
    HEIGHT * SWAY_ZOOM,
  );
};

/** Records the fake camera's `element`, with no sound, to a real MP4. */
export const recordVideo = async (element, { durationS }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { alpha: false });
  const recorder = new MediaRecorder(canvas.captureStream(), {
    mimeType: 'video/mp4',
    videoKeyFrameIntervalDuration: 500,
  });
  const recording = new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
    recorder.onerror = ({ error }) => reject(error);
  });
  let startTime;
  const timer = setInterval(() => {
    startTime ??= performance.now();
    const elapsedMs = performance.now() - startTime;
    // The stop timer fires late on a busy page, and any later frame would lengthen the clip.
    if (elapsedMs <= durationS * 1000) {
      drawFrame(context, element, elapsedMs);
    }
  }, 1000 / FRAME_RATE);
  recorder.onstart = () => setTimeout(() => recorder.stop(), durationS * 1000);
  recorder.start();
  const blob = await recording.finally(() => clearInterval(timer));
  return {
    uri: await fileSystem.writeTemporaryFile('recording.mp4', blob),
    extension: 'mp4',
    frameRate: FRAME_RATE,
  };
};
