import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Card from './Card';

const Skeleton = ({ rowCount = 3 }) => (
  <View role="progressbar" aria-label="Loading" style={styles.list}>
    {range(rowCount).map((index) => (
      <Card key={index} style={styles.row}>
        <View style={[styles.block, styles.picture]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.subtitle]} />
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
  picture: { width: 48, height: 48 },
  title: { width: '70%', height: 14 },
  subtitle: { width: '45%', height: 10 },
});

export default Skeleton;
