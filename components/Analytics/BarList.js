import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import ProgressBar from '../Common/ProgressBar';
import { formatNumber, formatPercentage } from './figures';

/** Shows each of `rows`, `{label, icon, value}`, as its part of their total. */
const BarList = ({ rows, color }) => {
  const total = sumBy(rows, 'value');
  return rows.map(({ label, icon, value }) => (
    <View key={label} style={styles.item}>
      <View style={styles.legend}>
        {icon && <Icon name={icon} size={18} />}
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="bodyStrong">{formatNumber(value)}</AppText>
        <AppText variant="caption" tone="textMuted" style={styles.percentage}>
          {formatPercentage(value, total)}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={value / total} color={color} />
    </View>
  ));
};

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  percentage: { minWidth: 36, textAlign: 'right' },
});

export default BarList;
