import { useAccount } from '../../../tools/contexts/AccountContext';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { getCanvasBox } from '../../../tools/designEditor/newLayers';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import LogoRow from '../../Common/LogoRow';
import { useEditor } from '../EditorContext';
import { useImageChooser } from '../useImageChooser';
import ControlHint from './ControlHint';
import ControlRow from './ControlRow';

export const ImageControls = () => {
  const { design, layer, updateLayer } = useEditor();
  const [replaceImage, isReplacing] = useImageChooser(({ assetId, width, height }) => {
    const h = (layer.w * height) / width;
    updateLayer(layer.id, { assetId, h, y: layer.y + (layer.h - h) / 2 });
  });
  return (
    <>
      <ControlHint>Photos show through the transparent parts of a PNG.</ControlHint>
      <ControlRow>
        <Button
          variant="secondary"
          icon="image-outline"
          title="Replace"
          isLoading={isReplacing}
          onPress={replaceImage}
        />
        <Button
          variant="secondary"
          icon="expand-outline"
          title="Fill design"
          onPress={() => updateLayer(layer.id, { ...getCanvasBox(design), rotation: 0 })}
        />
      </ControlRow>
    </>
  );
};

export const LogoControls = () => {
  const account = useAccount();
  const { store } = useWorkspace();
  const [saveLogo] = useAction((logoAssetId) =>
    store.updateRecord('account', account.id, { logoAssetId }),
  );
  if (account.logoAssetId) {
    return (
      <ControlHint>
        This shows your business logo from Settings. An event with its own logo shows that instead.
      </ControlHint>
    );
  }
  return (
    <>
      <LogoRow title="Business logo" emptyText="Not added yet" onChange={saveLogo} />
      <AppText variant="caption" tone="textMuted">
        Without a business or event logo, nothing prints here.
      </AppText>
    </>
  );
};
