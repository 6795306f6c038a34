import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

const Card = ({ style, ...props }) => <View style={[styles.card, style]} {...props} />;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default Card;
