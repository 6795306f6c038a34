import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';

/** Keeps `preview` in view while `children` scroll below it, or beside it on a wide screen. */
const PreviewLayout = ({ preview, children }) => {
  const { isWide } = useScreenSize();
  return (
    <View style={[styles.layout, isWide && styles.row]}>
      <View style={isWide && styles.fill}>{preview}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  fill: { flex: 1 },
  content: { paddingBottom: spacing.lg },
});

export default PreviewLayout;
