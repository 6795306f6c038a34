import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';

/** Side by side on a wide screen, otherwise stacked. */
const Columns = ({ first, second }) => {
  const { isWide } = useScreenSize();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.column]}>{first}</View>
      <View style={[styles.stack, isWide && styles.column]}>{second}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});

export default Columns;
