import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../tools/contexts/ServicesContext';
import { watchArm } from '../../tools/video/armMotion';
import { getVideoSettings } from '../../tools/video/clipOptions';
import { useGuest } from '../Guest/GuestContext';

/** Calls `onTurn` if the event starts 360 by motion. Returns whether the sensor is in use. */
export const useArmTrigger = ({ mustStartAtRest, onTurn }) => {
  const { motionSensor } = useServices();
  const { event } = useGuest();
  const [hasSensor, setHasSensor] = useState(false);
  const handleTurn = useEffectEvent(onTurn);
  const isActive =
    hasSensor && event.modes.includes('v360') && getVideoSettings(event).spinTrigger === 'motion';

  useEffect(() => {
    motionSensor.isAvailable().then(setHasSensor);
  }, [motionSensor]);

  useEffect(() => {
    if (isActive) {
      return watchArm(motionSensor, { mustStartAtRest, onTurn: () => handleTurn() });
    }
  }, [motionSensor, isActive, mustStartAtRest]);

  return isActive;
};
