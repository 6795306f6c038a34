import { getCameraFeatures, needsVisionCamera } from '../../../tools/booth/cameraFeatures';

const checkModes = (modes) =>
  needsVisionCamera(getCameraFeatures({ modes }, { hasMicrophone: true }));

test('expo-camera serves an event with plain stills and clips', () => {
  expect(checkModes(['photo', 'gif', 'multi', 'boomerang', 'video'])).toBe(false);
});

test.each(['group', 'glam', 'greenscreen', 'ar', 'mask', 'slowmo', 'v360'])(
  'one %s mode moves the whole event to vision-camera',
  (modeId) => {
    expect(checkModes(['photo', modeId])).toBe(true);
  },
);
