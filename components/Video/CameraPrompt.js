import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';

/** A panel at the foot of the camera preview. */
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
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});

export default CameraPrompt;
