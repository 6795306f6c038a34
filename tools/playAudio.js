/**
 * Starts an expo-audio `player`, or leaves it silent. On iOS, `play()` throws while the audio
 * session cannot be activated, such as during a call.
 */
export const playAudio = (player) => {
  try {
    player.play();
  } catch (error) {
    console.warn('Audio playback did not start.', error);
  }
};
