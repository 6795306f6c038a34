// In a browser, expo-video and expo-audio drop the promise of play(), which a pause rejects.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason?.name === 'AbortError' && event.reason.message.includes('play()')) {
    event.preventDefault();
  }
});

const waitForEvent = (video, eventName) =>
  new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(video.error.message));
  });

const extractFrames = async (uri, { times, maxEdge }) => {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  await waitForEvent(video, 'loadeddata');
  const scale = Math.min(1, maxEdge / Math.max(video.videoWidth, video.videoHeight));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth * scale,
    height: video.videoHeight * scale,
  });
  const frames = [];
  for (const time of times) {
    video.currentTime = time;
    await waitForEvent(video, 'seeked');
    canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
    frames.push({ uri: canvas.toDataURL('image/jpeg') });
  }
  return frames;
};

export const videoFrameExtractor = {
  extractFrames,
  saveFrame: async ({ uri }) => uri,
  releaseFrames: () => {},
};
