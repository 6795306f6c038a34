import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { listAssetIds } from './layerEdits';

const MAX_UNDO_COUNT = 100;

/** `addedAssetIds` are the images picked since the last save. */
export const buildEditorState = ({ design, addedAssetIds = [] }) => ({
  design,
  addedAssetIds,
  undoStack: [],
  redoStack: [],
  selectedLayerId: null,
  mergeKey: null,
});

/** Consecutive edits with one `mergeKey`, such as a slider's, are one undo step. */
const applyEdit = (state, { update, mergeKey = null, selectedLayerId = state.selectedLayerId }) => {
  const design = update(state.design);
  if (isEqual(design, state.design)) {
    return state;
  }
  const isMerged = mergeKey !== null && mergeKey === state.mergeKey;
  const newAssetIds = difference(listAssetIds(design), listAssetIds(state.design));
  return {
    design,
    addedAssetIds: union(state.addedAssetIds, newAssetIds),
    undoStack: isMerged
      ? state.undoStack
      : [...state.undoStack, state.design].slice(-MAX_UNDO_COUNT),
    redoStack: [],
    selectedLayerId,
    mergeKey,
  };
};

const restoreDesign = (state, sourceStack, targetStack) =>
  state[sourceStack].length === 0
    ? state
    : {
        ...state,
        design: state[sourceStack].at(-1),
        [sourceStack]: state[sourceStack].slice(0, -1),
        [targetStack]: [...state[targetStack], state.design],
        mergeKey: null,
      };

export const editorReducer = (state, action) => {
  switch (action.type) {
    case 'edit':
      return applyEdit(state, action);
    case 'finishEdit':
      return { ...state, mergeKey: null };
    case 'select':
      return { ...state, selectedLayerId: action.layerId, mergeKey: null };
    case 'undo':
      return restoreDesign(state, 'undoStack', 'redoStack');
    case 'redo':
      return restoreDesign(state, 'redoStack', 'undoStack');
    default:
      throw new Error(`Unknown editor action type=${action.type}.`);
  }
};
