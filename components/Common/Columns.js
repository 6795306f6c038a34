import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';

/** Side by side on a wide screen, unless `isStacked`. */
const Columns = ({ first, second, isStacked }) => {
  const isRow = useScreenSize().isWide && !isStacked;
  return (
    <View style={[styles.stack, isRow && styles.row]}>
      {[first, second].map(
        (content, index) =>
          (isRow || content) && (
            <View key={index} style={[styles.stack, isRow && styles.column]}>
              {content}
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});

export default Columns;
