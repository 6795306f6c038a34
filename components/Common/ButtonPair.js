import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** A footer's two buttons. `primary` takes the width that `secondary` leaves. */
const ButtonPair = ({ secondary, primary }) => (
  <View style={styles.row}>
    {secondary}
    <View style={styles.primary}>{primary}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  primary: { flex: 1 },
});

export default ButtonPair;
