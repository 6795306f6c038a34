import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../constants/theme';
import { getLayerName } from '../../../tools/designEditor/layerDescriptions';
import AppText from '../../Common/AppText';
import Section from '../../Common/Section';
import { useEditor } from '../EditorContext';
import LayerActions from '../LayerActions';
import LayerList from '../LayerList';
import { listSections } from './sections';

/** A landscape screen's controls for the selected layer, above the layer list. */
const SidePanel = ({ onEditText }) => {
  const { layer } = useEditor();
  return (
    <View style={styles.panel}>
      <ScrollView
        key={layer.id}
        keyboardShouldPersistTaps="handled"
        style={styles.controls}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
            {layer.type === 'background' ? 'Design' : getLayerName(layer)}
          </AppText>
          <LayerActions onEditText={onEditText} />
        </View>
        {listSections(layer).map(({ title, Controls }) => (
          <Section key={title} overline={title}>
            <View style={styles.section}>
              <Controls />
            </View>
          </Section>
        ))}
      </ScrollView>
      <ScrollView style={styles.layers} contentContainerStyle={styles.content}>
        <Section overline="Layers">
          <LayerList />
        </Section>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    width: 392,
    maxWidth: '48%',
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  controls: { flexGrow: 5, flexBasis: 0 },
  layers: { flexGrow: 3, flexBasis: 0, borderTopWidth: 1, borderColor: colors.border },
  content: { gap: spacing.md, padding: spacing.lg },
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
  section: { gap: spacing.xs, marginTop: -spacing.xs },
});

export default SidePanel;
