import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import Banner from './Banner';

const Toast = ({ message, tone }) => (
  <View style={[styles.toast, { top: useSafeAreaInsets().top + spacing.sm }]}>
    <Banner
      message={message}
      tone={tone}
      icon={tone === 'success' ? 'checkmark-circle' : undefined}
    />
  </View>
);

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    width: '92%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.print,
    pointerEvents: 'none',
  },
});

export default Toast;
