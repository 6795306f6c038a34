import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../Common/IconButton';
import UnlockSheet from './UnlockSheet';

/** The padlock in the corner of a guest screen. It calls `onUnlock` after the correct PIN. */
const LockButton = ({ onUnlock }) => {
  const { top, right } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="lock-closed"
        tone="textMuted"
        label="Staff only"
        onPress={() => setIsOpen(true)}
        style={[styles.button, { top, right }]}
      />
      {isOpen && <UnlockSheet onUnlock={onUnlock} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', opacity: 0.7 },
});

export default LockButton;
