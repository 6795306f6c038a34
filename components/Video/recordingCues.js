import { createAudioPlayer } from 'expo-audio';
import memoize from 'lodash/memoize';
import { playAudio } from '../../tools/playAudio';

const CUE_SOURCES = {
  start: require('../../assets/sounds/record-start.wav'),
  stop: require('../../assets/sounds/record-stop.wav'),
};

// The stop cue outlasts the recording screen, so no component owns these two players.
const getCuePlayer = memoize((name) =>
  createAudioPlayer(CUE_SOURCES[name], { keepAudioSessionActive: true }),
);

export const playRecordingCue = (name) => {
  const player = getCuePlayer(name);
  player.seekTo(0);
  playAudio(player);
};
