import { spacing } from '../../../constants/theme';
import Button from '../../Common/Button';
import { useEditor } from '../EditorContext';
import ControlButton from './ControlButton';
import ControlHint from './ControlHint';
import ControlRow from './ControlRow';
import LayerSlider, { formatPercentage } from './LayerSlider';

// In output pixels.
const MOVE_STEP = 6;
const MOVES = [
  { label: 'Move left', iconPath: 'M19 12H5m6-6-6 6 6 6', x: -MOVE_STEP, y: 0 },
  { label: 'Move up', iconPath: 'M12 19V5m-6 6 6-6 6 6', x: 0, y: -MOVE_STEP },
  { label: 'Move down', iconPath: 'M12 5v14m-6-6 6 6 6-6', x: 0, y: MOVE_STEP },
  { label: 'Move right', iconPath: 'M5 12h14m-6-6 6 6-6 6', x: MOVE_STEP, y: 0 },
];

export const PositionControls = () => {
  const { layer, updateLayer } = useEditor();
  return (
    <>
      <ControlRow>
        <LayerSlider
          label="Rotation"
          field="rotation"
          min={-180}
          max={180}
          formatValue={(degrees) => `${Math.round(degrees)}°`}
        />
        {layer.type !== 'photo' && (
          <LayerSlider
            label="Opacity"
            field="opacity"
            defaultValue={1}
            min={0.1}
            max={1}
            step={0.05}
            formatValue={formatPercentage}
          />
        )}
      </ControlRow>
      <ControlRow gap={spacing.sm}>
        {MOVES.map(({ x, y, ...props }) => (
          <ControlButton
            key={props.label}
            onPress={() => updateLayer(layer.id, { x: layer.x + x, y: layer.y + y })}
            {...props}
          />
        ))}
      </ControlRow>
    </>
  );
};

export const LockedControls = () => {
  const { layer, updateLayer } = useEditor();
  return (
    <>
      <ControlHint>This layer stays as it is, and touches pass through it.</ControlHint>
      <Button
        variant="secondary"
        icon="lock-open-outline"
        title="Unlock"
        onPress={() => updateLayer(layer.id, { isLocked: false })}
      />
    </>
  );
};
