import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTranslator } from '../../tools/translations';
import IconButton from '../Common/IconButton';
import UnlockSheet from './UnlockSheet';

/** The padlock in the corner of a guest screen. It calls `onUnlock` after the correct PIN. */
const LockButton = ({ translate = getTranslator(), onUnlock, onOpenChange }) => {
  const { top, right } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  const toggleSheet = (shouldOpen) => {
    setIsOpen(shouldOpen);
    onOpenChange?.(shouldOpen);
  };

  return (
    <>
      <IconButton
        icon="lock-closed"
        tone="textMuted"
        label={translate('pin.staffOnly')}
        onPress={() => toggleSheet(true)}
        style={[styles.button, { top, right }]}
      />
      {isOpen && (
        <UnlockSheet translate={translate} onUnlock={onUnlock} onClose={() => toggleSheet(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', opacity: 0.7 },
});

export default LockButton;
