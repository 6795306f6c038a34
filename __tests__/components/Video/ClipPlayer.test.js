import { act, render, screen } from '@testing-library/react-native';
import ClipControls from '../../../components/Video/ClipPlayer/ClipControls';
import ClipSurface from '../../../components/Video/ClipPlayer/ClipSurface';
import { useClipPlayback } from '../../../components/Video/ClipPlayer/useClipPlayback';
import { onSoundPlayed } from '../../../test/fakes/expoAudio';
import { createVideoFrameExtractor } from '../../../test/fakes/videoFrameExtractor';
import { advanceTime, flushPromises, pressButton } from '../../../test/renderApp';
import { ServicesContext } from '../../../tools/contexts/ServicesContext';
import { buildTimeline } from '../../../tools/video/timeline';

// 1 s at normal speed, 2 s at half speed, a freeze of 0.5 s, then 1 s in reverse.
const timeline = buildTimeline({
  recordingS: 2,
  speedRamps: [
    { start: 0, end: 0.5 },
    { start: 0.5, end: 1, speed: 0.5 },
    { start: 1, end: 1 },
    { start: 1, end: 0, speed: 2 },
  ],
});

const Player = ({ playback }) => {
  const { surface, controls } = useClipPlayback({ uri: 'clip.mp4', playback, startsMuted: false });
  return (
    <>
      <ClipSurface {...surface} />
      <ClipControls {...controls} />
    </>
  );
};

const renderPlayer = async (fields, videoFrameExtractor = createVideoFrameExtractor()) => {
  onSoundPlayed.mockClear();
  render(
    <ServicesContext value={{ videoFrameExtractor }}>
      <Player playback={{ timeline, soundtrack: { source: 'music.m4a' }, ...fields }} />
    </ServicesContext>,
  );
  await flushPromises();
  return screen.getByTestId('video-view').props.player;
};

test('the speed changes at the end of a segment', async () => {
  const video = await renderPlayer();

  await advanceTime(999);
  expect(video).toMatchObject({ playing: true, playbackRate: 1 });
  await advanceTime(1);
  expect(video).toMatchObject({ playing: true, playbackRate: 0.5 });
});

test('a freeze pauses the video', async () => {
  const video = await renderPlayer();

  await advanceTime(3250);

  expect(video.playing).toBe(false);
});

test('a reversed segment shows extracted frames from last to first', async () => {
  await renderPlayer();
  const getFrameUri = () => screen.getByTestId('reversed-frame').props.source[0].uri;

  await advanceTime(3500);
  expect(getFrameUri()).toBe('frame://1.90');
  await advanceTime(500);
  expect(getFrameUri()).toBe('frame://0.90');
});

test('a reversed segment seeks the video until its frames are extracted', async () => {
  const video = await renderPlayer({}, { extractFrames: () => new Promise(() => {}) });

  await advanceTime(4000);

  expect(video.currentTime).toBeCloseTo(0.9);
});

test('the soundtrack restarts with each loop', async () => {
  await renderPlayer();

  await advanceTime(4500);

  expect(onSoundPlayed.mock.calls).toEqual([['music.m4a'], ['music.m4a']]);
});

test('the recorded sound is muted under a soundtrack', async () => {
  const video = await renderPlayer();

  expect(video.muted).toBe(true);
});

test('a video message plays its recorded sound', async () => {
  const video = await renderPlayer({ soundtrack: null, hasRecordedAudio: true });

  expect(video.muted).toBe(false);
});

test('Pause stops the video until Play is pressed', async () => {
  const video = await renderPlayer();

  await pressButton('Pause');
  await advanceTime(5000);

  expect(video.playing).toBe(false);
  await pressButton('Play');
  expect(video.playing).toBe(true);
});

test('extracted frames are released when the player closes', async () => {
  const videoFrameExtractor = createVideoFrameExtractor();
  await renderPlayer({}, videoFrameExtractor);

  await act(async () => screen.unmount());

  expect(videoFrameExtractor.releaseFrames.mock.lastCall[0]).toHaveLength(20);
});
