import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import Card from './Card';

/** A card with a divider between its rows. */
const ListCard = ({ children, style }) => (
  <Card style={[styles.card, style]}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divider}>
        {row}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
});

export default ListCard;
