import { INK_COLOR, PHOTO_SHAPES } from '../../../constants/designEditor';
import { getShapeFields } from '../../../tools/designEditor/layerEdits';
import ChipGroup from '../../Common/ChipGroup';
import { useEditor } from '../EditorContext';
import ColorSwatches from './ColorSwatches';
import ControlHint from './ControlHint';
import LayerSlider from './LayerSlider';

const DEFAULT_BORDER_WIDTH = 8;

export const ShapeControls = () => {
  const { design, layer, updateLayer } = useEditor();
  return (
    <>
      <ChipGroup
        options={PHOTO_SHAPES}
        value={layer.shape ?? 'rectangle'}
        onChange={(shape) => updateLayer(layer.id, getShapeFields(layer, shape))}
      />
      {layer.shape === 'rounded' ? (
        <LayerSlider
          label="Corners"
          field="cornerRadius"
          min={0}
          max={Math.floor(Math.min(layer.w, layer.h) / 2)}
        />
      ) : (
        <ControlHint>
          Shot {layer.slotIndex + 1} of {design.photoSlots} goes here, cropped to this shape.
        </ControlHint>
      )}
    </>
  );
};

export const BorderControls = () => {
  const { layer, updateLayer } = useEditor();
  return (
    <>
      <LayerSlider
        label="Border width"
        field="borderWidth"
        min={0}
        max={48}
        getFields={(borderWidth) => ({ borderWidth, borderColor: layer.borderColor ?? INK_COLOR })}
      />
      <ColorSwatches
        value={layer.borderColor}
        onChange={(borderColor) =>
          updateLayer(layer.id, {
            borderColor,
            borderWidth: layer.borderWidth || DEFAULT_BORDER_WIDTH,
          })
        }
      />
    </>
  );
};
