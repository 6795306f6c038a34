import { useEditor } from '../EditorContext';
import LabeledSlider from './LabeledSlider';

export const formatPercentage = (fraction) => `${Math.round(fraction * 100)}%`;

/** Edits the number `field` of the selected layer. Each drag is one undo step. */
const LayerSlider = ({
  field,
  defaultValue = 0,
  formatValue = Math.round,
  getFields = (value) => ({ [field]: value }),
  ...props
}) => {
  const { layer, updateLayer, finishEdit } = useEditor();
  const value = layer[field] ?? defaultValue;
  return (
    <LabeledSlider
      value={value}
      valueText={formatValue(value)}
      onChange={(nextValue) => updateLayer(layer.id, getFields(nextValue), field)}
      onSlidingComplete={finishEdit}
      {...props}
    />
  );
};

export default LayerSlider;
