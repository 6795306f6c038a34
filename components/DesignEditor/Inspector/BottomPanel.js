import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../constants/theme';
import TopTabs from '../../Common/TopTabs';
import { useEditor } from '../EditorContext';
import LayerActions from '../LayerActions';
import { listSections } from './sections';

// The height is fixed, so that selecting a layer never moves the canvas under a finger.
const PANEL_HEIGHT = 164;

/** An upright screen's controls for the selected layer, one section at a time. */
const BottomPanel = ({ onEditText }) => {
  const { layer } = useEditor();
  const [openedTitle, setOpenedTitle] = useState(null);
  const sections = listSections(layer);
  const section = sections.find(({ title }) => title === openedTitle) ?? sections[0];

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.tabs}>
          <TopTabs
            options={sections.map(({ title }) => ({ value: title, label: title }))}
            value={section.title}
            onChange={setOpenedTitle}
          />
        </View>
        <LayerActions onEditText={onEditText} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.controls}
      >
        <section.Controls key={layer.id} />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: sizes.formWidth, height: PANEL_HEIGHT, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 1, marginBottom: -1 },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default BottomPanel;
