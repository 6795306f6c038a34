import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';

/** Indents a mode's settings under its switch. */
const SettingsGroup = ({ children }) => <View style={styles.group}>{children}</View>;

const styles = StyleSheet.create({
  group: {
    marginLeft: spacing.xs,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
});

export default SettingsGroup;
