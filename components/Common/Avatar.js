import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../constants/theme';
import AppText from './AppText';

const getInitials = (name) =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

const Avatar = ({ name }) => (
  <View aria-hidden style={styles.circle}>
    <AppText variant="bodyStrong" tone="link" allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.18),
  },
});

export default Avatar;
