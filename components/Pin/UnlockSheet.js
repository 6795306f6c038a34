import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import {
  getBlockedSeconds,
  isPinCorrect,
  PIN_LOCKOUT_SETTING,
  recordPinFailure,
} from '../../tools/booth/exitPin';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';
import Sheet from '../Common/Sheet';
import PinPad from './PinPad';

const IDLE_TIMEOUT_MS = 30000;

const UnlockSheet = ({ onUnlock, onClose }) => {
  const { exitPin } = useAccount();
  const [lockout, setLockout] = useDeviceSetting(PIN_LOCKOUT_SETTING);
  const [hasFailed, setHasFailed] = useState(false);
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const blockedSeconds = getBlockedSeconds(lockout, Date.now());
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    const secondTimer = setInterval(renderAgain, 1000);
    const idleTimer = setTimeout(() => closeSheet(), IDLE_TIMEOUT_MS);
    return () => {
      clearInterval(secondTimer);
      clearTimeout(idleTimer);
    };
  }, [lockout]);

  const submitPin = (pin) => {
    if (isPinCorrect(pin, exitPin)) {
      setLockout(null);
      onClose();
      onUnlock();
    } else {
      setHasFailed(true);
      setLockout(recordPinFailure(lockout, Date.now()));
    }
  };

  const entryMessage = hasFailed ? 'Wrong PIN. Try again.' : 'For booth staff only.';
  return (
    <Sheet title="Enter PIN" onClose={onClose}>
      <PinPad
        message={
          blockedSeconds > 0 ? `Too many tries. Try again in ${blockedSeconds} s.` : entryMessage
        }
        isError={hasFailed || blockedSeconds > 0}
        disabled={blockedSeconds > 0}
        onComplete={submitPin}
      />
    </Sheet>
  );
};

export default UnlockSheet;
