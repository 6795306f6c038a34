import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

const Pane = ({ children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    style={styles.pane}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

/** Two panes that scroll separately. A new `secondKey` scrolls the second to its top. */
const SplitView = ({ first, second, secondKey }) => (
  <View style={styles.row}>
    <Pane>{first}</Pane>
    <Pane key={secondKey}>{second}</Pane>
  </View>
);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  pane: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xl },
});

export default SplitView;
