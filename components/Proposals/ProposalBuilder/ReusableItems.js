import { normalizeSearchText } from '../../../tools/searchText';
import Icon from '../../Common/Icon';
import ListCard from '../../Common/ListCard';
import ListRow from '../../Common/ListRow';
import Section from '../../Common/Section';
import { describeItemPrice } from '../LineItemRow';

const MAX_SUGGESTION_COUNT = 5;

const ReusableItems = ({ items, currency, search, onSelect }) => {
  const matches = items
    .filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(search)))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    matches.length > 0 && (
      <Section overline="From earlier proposals">
        <ListCard>
          {matches.map((item) => (
            <ListRow
              key={item.name}
              title={item.name}
              subtitle={describeItemPrice(item, currency)}
              trailing={<Icon name="arrow-up-circle-outline" tone="link" />}
              onPress={() => onSelect(item)}
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};

export default ReusableItems;
