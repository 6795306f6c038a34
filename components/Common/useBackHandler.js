import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. */
export const useBackHandler = (isEnabled, onBack) => {
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    const subscription = isEnabled
      ? BackHandler.addEventListener('hardwareBackPress', () => {
          handleBack();
          return true;
        })
      : null;
    return () => subscription?.remove();
  }, [isEnabled]);
};
