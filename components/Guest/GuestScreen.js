import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import Glow from '../Common/Glow';
import { useGuest } from './GuestContext';

/** Fills the screen. With `isTransparent`, the camera preview shows through. */
const GuestScreen = ({ isTransparent, style, children }) => {
  const { theme } = useGuest();
  const { isTablet } = useScreenSize();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, !isTransparent && styles.opaque]}
    >
      {!isTransparent && <Glow color={theme.fillColor} />}
      <SafeAreaView style={styles.fill}>
        <View style={[styles.fill, { padding: isTablet ? spacing.xxl : spacing.lg }, style]}>
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.background },
  fill: { flex: 1 },
});

export default GuestScreen;
