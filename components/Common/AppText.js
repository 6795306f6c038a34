import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../constants/theme';

/** `variant` is a key of `typography`, and `tone` is a key of `colors`. */
const AppText = ({ variant = 'body', tone = 'text', isCentered, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={1.6}
    style={[typography[variant], { color: colors[tone] }, isCentered && styles.centered, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
