import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';

const Badge = ({ label, tone }) => (
  <View style={[styles.badge, { backgroundColor: applyOpacity(colors[tone], 0.14) }]}>
    <AppText variant="captionStrong" tone={tone}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
});

export default Badge;
