import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import Sheet from '../Common/Sheet';
import { EditorContext } from './EditorContext';
import EditorHeader from './EditorHeader';
import BottomPanel from './Inspector/BottomPanel';
import SidePanel from './Inspector/SidePanel';
import LayerList from './LayerList';
import SaveSheet from './SaveSheet';
import Stage from './Stage/Stage';
import TextSheet from './TextSheet';
import Toolbar from './Toolbar';
import { useDesignPersistence } from './useDesignPersistence';
import { useEditorState } from './useEditorState';

const EditorScreen = ({ source, initialDraft, storeDraft }) => {
  const insets = useSafeAreaInsets();
  // Upright, a side panel would leave even a tablet's canvas no wider than a phone's.
  const { isLandscape: hasSidePanel } = useScreenSize();
  const editor = useEditorState(initialDraft, source);
  const { baseUpdatedAt } = initialDraft;
  const persistence = useDesignPersistence({ editor, source, baseUpdatedAt, storeDraft });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const editText = () => setSheetName('editText');

  return (
    <EditorContext value={editor}>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <EditorHeader onSave={() => setSheetName('save')} onDelete={persistence.deleteDesign} />
        <View style={styles.columns}>
          <View style={styles.mainColumn}>
            <Stage onEditText={editText} />
            {!hasSidePanel && <BottomPanel onEditText={editText} />}
            <Toolbar
              onAddText={() => setSheetName('addText')}
              onShowLayers={hasSidePanel ? undefined : () => setSheetName('layers')}
            />
          </View>
          {hasSidePanel && <SidePanel onEditText={editText} />}
        </View>
      </View>
      {sheetName === 'addText' && <TextSheet onClose={closeSheet} />}
      {sheetName === 'editText' && <TextSheet layer={editor.layer} onClose={closeSheet} />}
      {sheetName === 'layers' && (
        <Sheet title="Layers" onClose={closeSheet}>
          <LayerList />
        </Sheet>
      )}
      {sheetName === 'save' && (
        <SaveSheet
          defaultName={source?.isBuiltIn ? `My ${source.name}` : editor.design.name}
          onSave={persistence.saveWithName}
          onClose={closeSheet}
        />
      )}
    </EditorContext>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
});

export default EditorScreen;
