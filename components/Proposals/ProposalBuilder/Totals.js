import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { computeDeposit, computeTotal } from '../../../tools/proposals/pricing';
import AmountLine from '../AmountLine';

const Totals = ({ currency }) => {
  const [items, depositPct] = useWatch({ name: ['items', 'depositPct'] });
  const total = computeTotal(items);
  return (
    <View>
      <AmountLine label="Total" amount={total} currency={currency} variant="title" />
      <AmountLine
        label="Deposit to book"
        amount={computeDeposit(total, depositPct)}
        currency={currency}
        tone="success"
      />
    </View>
  );
};

export default Totals;
