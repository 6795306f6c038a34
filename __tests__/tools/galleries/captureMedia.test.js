import { getClipSource } from '../../../tools/galleries/captureMedia';

const files = { getUri: ({ localPath }) => `file:///${localPath}` };
const RECORDING = { mode: 'v360', localPath: 'recording.mp4' };
const RENDER = {
  mediaType: 'video/mp4',
  remoteUrl: 'https://booth.example/clip',
  renderedAt: '1970-01-01T00:00:02Z',
};

test('a rendered clip plays the render, keyed by its time', () => {
  expect(getClipSource(files, { ...RECORDING, ...RENDER }, true)).toEqual({
    uri: 'https://booth.example/clip?renderedAt=2000',
    useCaching: true,
  });
});

test('offline, the booth plays its own recording', () => {
  expect(getClipSource(files, { ...RECORDING, ...RENDER }, false).uri).toBe(
    'file:///recording.mp4',
  );
});

test('a clip with no render yet plays its recording', () => {
  expect(getClipSource(files, RECORDING, true).uri).toBe('file:///recording.mp4');
});
