import { useEffect } from 'react';
import { useSound } from './useSound';

export const useBoothSounds = ({ step, secondsLeft, shotIndex }, mode) => {
  const playTick = useSound(require('../../assets/sounds/tick.wav'));
  const playShutter = useSound(require('../../assets/sounds/shutter.wav'));
  const hasShutter = !mode?.Capturing;

  useEffect(() => {
    if (step === 'countdown') {
      playTick();
    } else if (step === 'capturing' && hasShutter) {
      playShutter();
    }
  }, [step, secondsLeft, shotIndex, hasShutter, playTick, playShutter]);
};
