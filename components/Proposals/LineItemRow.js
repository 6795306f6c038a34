import { formatMoney } from '../../tools/money';
import { getItemAmount } from '../../tools/proposals/pricing';
import { formatPercentage } from '../../tools/proposals/typedAmounts';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';

export const describeItemPrice = ({ kind, qty, unitPrice, ratePpm, fixedAmount }, currency) => {
  if (kind === 'item') {
    return `${qty} × ${formatMoney(unitPrice, currency)}`;
  }
  const size =
    ratePpm === null ? formatMoney(fixedAmount, currency) : `${formatPercentage(ratePpm)}%`;
  return kind === 'discount' ? `${size} off` : size;
};

const LineItemRow = ({ item, currency, onPress }) => (
  <ListRow
    title={item.name}
    subtitle={describeItemPrice(item, currency)}
    trailing={<AppText variant="bodyStrong">{formatMoney(getItemAmount(item), currency)}</AppText>}
    onPress={onPress}
  />
);

export default LineItemRow;
