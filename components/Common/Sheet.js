import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from './AppText';
import IconButton from './IconButton';
import ToastOutlet from './ToastOutlet';

const CORNER_RADIUS = 24;

/** A bottom sheet on a phone and a centred dialog on a tablet. Render it only while it is open. */
const Sheet = ({ title, onClose, isScrollable = true, children }) => {
  const { isTablet } = useScreenSize();
  const insets = useSafeAreaInsets();
  // An iOS number pad has no return key, so a tap outside must not also discard the form.
  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isTablet && styles.centered, { paddingTop: insets.top }]}
      >
        <Pressable accessible={false} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            isTablet ? styles.dialog : { paddingBottom: insets.bottom },
            !isScrollable && styles.tall,
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="subtitle" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" tone="textMuted" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '92%',
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.tabBar,
  },
  dialog: { borderColor: colors.borderStrong, borderRadius: CORNER_RADIUS },
  tall: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  fill: { flex: 1 },
});

export default Sheet;
