import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** Equal-width cells for a short list. A long list uses PagedList. */
const Grid = ({ columnCount, gap = spacing.md, isLastRowFilled, role, children }) => (
  <View role={role} style={[styles.grid, { margin: -gap / 2 }]}>
    {Children.toArray(children).map((cell) => (
      <View
        key={cell.key}
        style={[
          { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 },
          isLastRowFilled && styles.grow,
        ]}
      >
        {cell}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  grow: { flexGrow: 1 },
});

export default Grid;
