import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useKiosk } from '../../tools/contexts/useKiosk';
import { useTimeout } from '../../tools/contexts/useTimeout';
import { getTranslator } from '../../tools/translations';
import { useExitBooth } from '../Booth/useExitBooth';
import AppText from '../Common/AppText';
import LockButton from '../Pin/LockButton';

const RESTART_DELAY_MS = 3000;

/** Restarts a kiosk screen after a render error. The PIN still exits if the error repeats. */
const KioskRecovery = ({ resetErrorBoundary }) => {
  const translate = getTranslator(useKiosk().kiosk?.event.language);
  const exitBooth = useExitBooth();
  const [isUnlocking, setIsUnlocking] = useState(false);
  useTimeout(resetErrorBoundary, isUnlocking ? null : RESTART_DELAY_MS);

  return (
    <View style={styles.screen}>
      <ActivityIndicator size="large" color={colors.text} />
      <AppText variant="title">{translate('booth.oneMoment')}</AppText>
      <LockButton translate={translate} onUnlock={exitBooth} onOpenChange={setIsUnlocking} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});

export default KioskRecovery;
