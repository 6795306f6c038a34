import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import { useEditor } from './EditorContext';

const EditorHeader = ({ onSave, onDelete }) => {
  const navigation = useNavigation();
  const { canUndo, canRedo, undoEdit, redoEdit } = useEditor();

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close editor" onPress={navigation.goBack} />
      <View style={styles.history}>
        <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={undoEdit} />
        <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={redoEdit} />
      </View>
      {onDelete && (
        <Button variant="plain" title="Delete" label="Delete design" onPress={onDelete} />
      )}
      <Button title="Save" onPress={onSave} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  history: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});

export default EditorHeader;
