import { setAudioModeAsync } from 'expo-audio';

const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

/** By default, a sound interrupts another app's music, and iOS mutes it in silent mode. */
export const configurePlayback = () => setAudioModeAsync(PLAYBACK_MODE);

/** On iOS, expo-video sets the audio session to playback only, which silences the microphone. */
export const enableMicrophone = () =>
  setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
