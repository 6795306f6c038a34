import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

/** Controls side by side, in equal widths. */
const ControlRow = ({ gap = spacing.lg, children }) => (
  <View style={[styles.row, { gap }]}>
    {Children.toArray(children).map((control) => (
      <View key={control.key} style={styles.cell}>
        {control}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

export default ControlRow;
