import { useAudioPlayer } from 'expo-audio';
import { useCallback } from 'react';
import { playAudio } from '../../tools/playAudio';

/** Returns a function that plays `source` from its start. */
export const useSound = (source) => {
  // Deactivating the audio session after each sound would interrupt a video recording on iOS.
  const player = useAudioPlayer(source, { keepAudioSessionActive: true });
  return useCallback(() => {
    player.seekTo(0);
    playAudio(player);
  }, [player]);
};
