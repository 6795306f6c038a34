import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';

/** A panel at the foot of the camera preview. It is opaque, since it may cross the frame's edge. */
const CameraPrompt = ({ title, children }) => (
  <View style={styles.panel}>
    <AppText role="heading" variant={useScreenSize().isTablet ? 'title' : 'subtitle'} isCentered>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: 'auto',
    marginBottom: spacing.lg,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

export default CameraPrompt;
