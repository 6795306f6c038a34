import Button from '../../Common/Button';
import { useEditor } from '../EditorContext';
import { useImageChooser } from '../useImageChooser';
import ColorSwatches from './ColorSwatches';
import ControlHint from './ControlHint';
import ControlRow from './ControlRow';

export const BackgroundControls = () => {
  const { design, layer, updateLayer, removeLayer } = useEditor();
  // A built-in design's backdrop artwork can hide the background completely.
  const backdrop = design.layers[1].type === 'artwork' && design.layers[1];
  const [chooseImage, isChoosing] = useImageChooser(({ assetId }) =>
    updateLayer(layer.id, { assetId }),
  );
  return (
    <>
      <ColorSwatches value={layer.color} onChange={(color) => updateLayer(layer.id, { color })} />
      <ControlRow>
        {layer.assetId ? (
          <Button
            variant="secondary"
            title="Remove image"
            onPress={() => updateLayer(layer.id, { assetId: null })}
          />
        ) : (
          <Button
            variant="secondary"
            title="Use an image"
            isLoading={isChoosing}
            onPress={chooseImage}
          />
        )}
        {backdrop && (
          <Button
            variant="secondary"
            title="Clear backdrop"
            onPress={() => removeLayer(backdrop.id)}
          />
        )}
      </ControlRow>
    </>
  );
};

export const AccentControls = () => {
  const { design, updateDesign } = useEditor();
  return (
    <>
      <ColorSwatches
        value={design.accentColor}
        onChange={(accentColor) => updateDesign({ accentColor })}
      />
      <ControlHint>
        When you choose this design for an event, its booth buttons and gallery take this colour.
      </ControlHint>
    </>
  );
};
