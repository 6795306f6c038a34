import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import Button from './Button';
import Card from './Card';

/** A card with a row of buttons at its foot. Each of `actions` is Button props, or falsy. */
const ActionCard = ({ actions, children }) => (
  <Card style={styles.card}>
    <View style={styles.grow}>{children}</View>
    <View style={styles.actions}>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.title} variant="plain" style={styles.grow} {...action} />
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  grow: { flexGrow: 1 },
});

export default ActionCard;
