import { screen } from '@testing-library/react-native';
import { renderBooth, takePhoto } from '../../../test/boothActions';
import { onSoundPlayed } from '../../../test/fakes/expoAudio';

test('a guest can take a photo while a call holds the audio session', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  onSoundPlayed.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await renderBooth();

  await takePhoto();

  expect(screen.getByRole('button', { name: 'Retake' })).toBeVisible();
});
