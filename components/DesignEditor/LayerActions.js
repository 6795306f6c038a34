import { describeLayerLimit, isLastPhoto } from '../../tools/designEditor/layerEdits';
import IconButton from '../Common/IconButton';
import { useEditor } from './EditorContext';

/** The buttons that edit, duplicate and delete the selected layer. */
const LayerActions = ({ onEditText }) => {
  const { design, layer, duplicateLayer, removeLayer } = useEditor();
  if (layer.type === 'background' || layer.isLocked) {
    return null;
  }
  return (
    <>
      {layer.type === 'text' && onEditText && (
        <IconButton icon="create-outline" label="Edit text" tone="link" onPress={onEditText} />
      )}
      <IconButton
        icon="copy-outline"
        label="Duplicate layer"
        tone="textSecondary"
        disabled={Boolean(describeLayerLimit(design, layer.type))}
        onPress={() => duplicateLayer(layer)}
      />
      <IconButton
        icon="trash-outline"
        label="Delete layer"
        tone="textSecondary"
        disabled={isLastPhoto(design, layer)}
        onPress={() => removeLayer(layer.id)}
      />
    </>
  );
};

export default LayerActions;
