import { createContext, useContext, useReducer, useState } from 'react';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { getToday } from '../../tools/dates';
import { buildEditorState, editorReducer } from '../../tools/designEditor/editorReducer';
import { listSwatchColors } from '../../tools/designEditor/layerDescriptions';
import * as layerEdits from '../../tools/designEditor/layerEdits';
import { buildDuplicateLayer } from '../../tools/designEditor/newLayers';
import { useLayerImageUris } from '../DesignCanvas/useLayerImageUris';

const SAMPLE_TITLE = 'Priya & Sam';

export const EditorContext = createContext(null);

/** Returns the result of the enclosing screen's `useEditorState`. */
export const useEditor = () => useContext(EditorContext);

/** Returns the event that fills a design's name and date fields while it is edited. */
export const useSampleEvent = (name = SAMPLE_TITLE) => {
  const { timeZone } = useAccount();
  return useState(() => ({ name, date: getToday(timeZone) }))[0];
};

/** Holds the design being edited, with its selection and history, and every command on them. */
export const useEditorState = (initialDraft, sampleTitle) => {
  const { showToast } = useFeedback();
  const [state, dispatch] = useReducer(editorReducer, initialDraft, buildEditorState);
  const [swatchColors, setSwatchColors] = useState(() => listSwatchColors(initialDraft.design));
  const { design } = state;
  const event = useSampleEvent(sampleTitle);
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
