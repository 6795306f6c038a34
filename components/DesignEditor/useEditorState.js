import { useReducer, useState } from 'react';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { buildEditorState, editorReducer } from '../../tools/designEditor/editorReducer';
import { listSwatchColors } from '../../tools/designEditor/layerDescriptions';
import * as layerEdits from '../../tools/designEditor/layerEdits';
import { buildDuplicateLayer } from '../../tools/designEditor/newLayers';
import { listSamplePhotos } from '../../tools/designs/samplePhotos';
import { useLayerImageUris } from '../DesignCanvas/useLayerImageUris';
import { useSampleEvent } from './useSampleEvent';

/** Holds the design being edited, with its selection and history, and every command on them. */
export const useEditorState = (initialDraft, source) => {
  const { showToast } = useFeedback();
  const [state, dispatch] = useReducer(editorReducer, initialDraft, buildEditorState);
  const [swatchColors, setSwatchColors] = useState(() => listSwatchColors(initialDraft.design));
  const { design } = state;
  const event = useSampleEvent(source?.sampleTitle);
  const photos = listSamplePhotos(source ?? initialDraft.design);
  const imageUris = useLayerImageUris(design, event);

  const editDesign = (update, options) => dispatch({ type: 'edit', update, ...options });

  const insertLayer = (layer, update) => {
    const limitMessage = layerEdits.describeLayerLimit(design, layer.type);
    if (limitMessage) {
      showToast(limitMessage, 'warning');
    } else {
      editDesign(update, { selectedLayerId: layer.id });
    }
  };

  return {
    design,
    event,
    photos,
    imageUris,
    swatchColors,
    addedAssetIds: state.addedAssetIds,
    // The background is edited when no other layer is selected.
    layer: design.layers.find(({ id }) => id === state.selectedLayerId) ?? design.layers[0],
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,

    undoEdit: () => dispatch({ type: 'undo' }),
    redoEdit: () => dispatch({ type: 'redo' }),
    finishEdit: () => dispatch({ type: 'finishEdit' }),
    selectLayer: (layerId) => dispatch({ type: 'select', layerId }),
    addSwatchColor: (color) => setSwatchColors((colors) => [...new Set([color, ...colors])]),
    updateDesign: (fields) => editDesign((current) => ({ ...current, ...fields })),
    updateLayer: (layerId, fields, mergeKey) =>
      editDesign((current) => layerEdits.updateLayer(current, layerId, fields), { mergeKey }),
    moveLayer: (layerId, offset) =>
      editDesign((current) => layerEdits.moveLayer(current, layerId, offset)),
    removeLayer: (layerId) => editDesign((current) => layerEdits.removeLayer(current, layerId)),
    addLayer: (layer) => insertLayer(layer, (current) => layerEdits.addLayer(current, layer)),
    duplicateLayer: (layer) => {
      const duplicate = buildDuplicateLayer(layer);
      insertLayer(duplicate, (current) =>
        layerEdits.insertLayerAbove(current, layer.id, duplicate),
      );
    },
  };
};
