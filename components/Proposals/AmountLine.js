import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatMoney } from '../../tools/money';
import AppText from '../Common/AppText';

const AmountLine = ({ label, amount, currency, variant = 'bodyStrong', tone }) => {
  const amountText = formatMoney(amount, currency);
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={styles.line}>
      <AppText tone="textMuted">{label}</AppText>
      <AppText variant={variant} tone={tone}>
        {amountText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default AmountLine;
