import { useReducer, useState } from 'react';
import {
  getBlockedSeconds,
  isPinCorrect,
  PIN_LOCKOUT_SETTING,
  recordPinFailure,
} from '../../tools/booth/exitPin';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useInterval } from '../../tools/contexts/useInterval';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';
import Sheet from '../Common/Sheet';
import PinPad from './PinPad';

const IDLE_TIMEOUT_MS = 30000;

const UnlockSheet = ({ translate, onUnlock, onClose }) => {
  const { exitPin } = useAccount();
  const [lockout, setLockout] = useDeviceSetting(PIN_LOCKOUT_SETTING);
  const [hasFailed, setHasFailed] = useState(false);
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const blockedSeconds = getBlockedSeconds(lockout, Date.now());
  useInterval(renderAgain, 1000, lockout);
  useTimeout(onClose, IDLE_TIMEOUT_MS, lockout);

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

  const entryMessage = translate(hasFailed ? 'pin.wrong' : 'pin.hint');
  return (
    <Sheet title={translate('pin.title')} onClose={onClose}>
      <PinPad
        message={
          blockedSeconds > 0 ? translate('pin.blocked', { seconds: blockedSeconds }) : entryMessage
        }
        isError={hasFailed || blockedSeconds > 0}
        disabled={blockedSeconds > 0}
        translate={translate}
        onComplete={submitPin}
      />
    </Sheet>
  );
};

export default UnlockSheet;
