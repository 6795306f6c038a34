import { useState } from 'react';
import { hashPin } from '../../tools/booth/exitPin';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import Sheet from '../Common/Sheet';
import PinPad from './PinPad';

const ChoosePinSheet = ({ onSaved, onClose }) => {
  const account = useAccount();
  const { store } = useWorkspace();
  const [firstPin, setFirstPin] = useState(null);
  const [isMismatched, setIsMismatched] = useState(false);

  const [submitPin] = useAction(async (pin) => {
    if (pin !== firstPin) {
      setIsMismatched(firstPin !== null);
      setFirstPin(firstPin === null ? pin : null);
      return;
    }
    await store.updateRecord('account', account.id, { exitPin: hashPin(pin) });
    onClose();
    onSaved();
  });

  return (
    <Sheet title={firstPin ? 'Enter it again' : 'Choose an exit PIN'} onClose={onClose}>
      <PinPad
        message={
          isMismatched
            ? 'Those didn’t match. Start again.'
            : 'You’ll need these 4 digits to leave the booth.'
        }
        isError={isMismatched}
        onComplete={submitPin}
      />
    </Sheet>
  );
};

export default ChoosePinSheet;
