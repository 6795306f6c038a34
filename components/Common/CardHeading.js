import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Badge from './Badge';

/** `badge` is `{label, tone}`. */
const CardHeading = ({ title, subtitle, badge }) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText selectable variant="caption" tone="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
    {badge && <Badge {...badge} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
});

export default CardHeading;
