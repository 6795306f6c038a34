import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { DESIGN_FONTS } from '../../../constants/fonts';
import { spacing } from '../../../constants/theme';
import { getFontSizeFields } from '../../../tools/designEditor/layerEdits';
import { LINE_HEIGHT } from '../../../tools/designs/fitText';
import ChipGroup from '../../Common/ChipGroup';
import { useEditor } from '../EditorContext';
import ColorSwatches from './ColorSwatches';
import ControlButton from './ControlButton';
import ControlRow from './ControlRow';
import LayerSlider, { formatPercentage } from './LayerSlider';

const FONT_OPTIONS = Object.entries(DESIGN_FONTS).map(([value, { label, family }]) => ({
  value,
  label,
  textStyle: { fontFamily: family, fontSize: 16, lineHeight: 28 },
}));

const ALIGNMENTS = [
  { value: 'left', label: 'Align left', iconPath: 'M4 6h16M4 12h9M4 18h13' },
  { value: 'center', label: 'Align centre', iconPath: 'M4 6h16M8 12h8M6 18h12' },
  { value: 'right', label: 'Align right', iconPath: 'M4 6h16M11 12h9M7 18h13' },
];
const CAPITALS_ICON_PATH = 'M2 18 6.5 6 11 18M3.5 14h6M13 18l4.5-12L22 18M14.5 14h6';

export const TextStyleControls = () => {
  const { layer, updateLayer } = useEditor();
  // The layer's font comes first, where it is in view, and the order then stays as it is.
  const [fontOptions] = useState(() => sortBy(FONT_OPTIONS, ({ value }) => value !== layer.font));
  return (
    <>
      <ChipGroup
        options={fontOptions}
        value={layer.font}
        onChange={(font) => updateLayer(layer.id, { font })}
      />
      <ColorSwatches value={layer.color} onChange={(color) => updateLayer(layer.id, { color })} />
    </>
  );
};

export const TextFormatControls = () => {
  const { layer, updateLayer } = useEditor();
  const { align = 'center', isUppercase = false } = layer;
  return (
    <>
      <ControlRow>
        <LayerSlider
          label="Size"
          field="fontSize"
          min={16}
          max={320}
          getFields={(fontSize) => getFontSizeFields(layer, fontSize)}
        />
        <LayerSlider
          label="Spacing"
          field="letterSpacing"
          min={0}
          max={0.6}
          step={0.01}
          formatValue={formatPercentage}
        />
        <LayerSlider
          label="Line height"
          field="lineHeight"
          defaultValue={LINE_HEIGHT}
          min={0.8}
          max={2}
          step={0.1}
          formatValue={(value) => value.toFixed(1)}
        />
      </ControlRow>
      <ControlRow gap={spacing.sm}>
        {ALIGNMENTS.map(({ value, ...props }) => (
          <ControlButton
            key={value}
            role="radio"
            isActive={value === align}
            onPress={() => updateLayer(layer.id, { align: value })}
            {...props}
          />
        ))}
        <ControlButton
          role="checkbox"
          label="Capital letters"
          iconPath={CAPITALS_ICON_PATH}
          isActive={isUppercase}
          onPress={() => updateLayer(layer.id, { isUppercase: !isUppercase })}
        />
      </ControlRow>
    </>
  );
};
