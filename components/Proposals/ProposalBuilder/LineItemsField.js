import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ITEM_COUNT } from '../../../constants/proposals';
import { spacing } from '../../../constants/theme';
import { MAX_AMOUNT } from '../../../tools/money';
import { computeTotal, priceItems } from '../../../tools/proposals/pricing';
import { hasBookableItem } from '../../../tools/proposals/proposalRules';
import AddButton from '../../Common/AddButton';
import Banner from '../../Common/Banner';
import ListCard from '../../Common/ListCard';
import Section from '../../Common/Section';
import { useFormValue } from '../../Common/useFormValue';
import LineItemRow from '../LineItemRow';
import LineItemSheet from './LineItemSheet';

const ADD_BUTTONS = [
  { kind: 'item', title: 'Add item', icon: 'add-circle-outline' },
  { kind: 'discount', title: 'Discount', icon: 'pricetag-outline' },
  { kind: 'tax', title: 'Tax', icon: 'receipt-outline' },
];

const LineItemsField = ({ currency, reusableItems, isRequired }) => {
  const [items, setItems] = useFormValue('items');
  // `{kind, index}` of the line in the sheet. A new line's index is `items.length`.
  const [editedLine, setEditedLine] = useState(null);
  const isFull = items.length >= MAX_ITEM_COUNT;

  const replaceEditedLine = (replacements) =>
    priceItems(items.toSpliced(editedLine.index, 1, ...replacements));

  const isWithinLimit = (item) =>
    computeTotal(replaceEditedLine([item]).filter(({ kind }) => kind !== 'discount')) <= MAX_AMOUNT;

  const finishEditing = (replacements) => {
    setItems(replaceEditedLine(replacements));
    setEditedLine(null);
  };

  return (
    <Section overline="Line items">
      <ListCard>
        {items.map((item, index) => (
          <LineItemRow
            key={index}
            item={item}
            currency={currency}
            onPress={() => setEditedLine({ kind: item.kind, index })}
          />
        ))}
        <View style={styles.buttons}>
          {ADD_BUTTONS.map(({ kind, ...props }) => (
            <AddButton
              key={kind}
              label={`Add ${kind}`}
              disabled={isFull}
              onPress={() => setEditedLine({ kind, index: items.length })}
              {...props}
            />
          ))}
        </View>
      </ListCard>
      {isFull && <Banner message={`A proposal holds up to ${MAX_ITEM_COUNT} lines.`} />}
      {isRequired && !hasBookableItem(items) && (
        <Banner tone="danger" message="Add at least one item before sending." />
      )}
      {editedLine && (
        <LineItemSheet
          kind={editedLine.kind}
          item={items[editedLine.index]}
          currency={currency}
          reusableItems={reusableItems.filter(
            ({ kind, name }) =>
              kind === editedLine.kind && !items.some((item) => item.name === name),
          )}
          isWithinLimit={isWithinLimit}
          onSave={(item) => finishEditing([item])}
          onRemove={() => finishEditing([])}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default LineItemsField;
