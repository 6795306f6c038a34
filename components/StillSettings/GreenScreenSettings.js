import without from 'lodash/without';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { MAX_BACKGROUND_COUNT } from '../../tools/effects/stillSettings';
import { pickImage } from '../../tools/pickImage';
import Button from '../Common/Button';
import BackdropCheck from './BackdropCheck';
import EffectOptions from './EffectOptions';
import StrengthRow from './StrengthRow';
import { useStillSettings } from './useStillSettings';

const MAX_BACKGROUND_EDGE = 1800;

const GreenScreenFields = ({ choice, selectChoice }) => {
  const { files } = useWorkspace();
  const { settings, updateSettings } = useStillSettings();
  const { backgroundAssetIds, hiddenEffectIds } = settings;
  const isFull = backgroundAssetIds.length >= MAX_BACKGROUND_COUNT;

  const [addBackground, isAdding] = useAction(async () => {
    const image = await pickImage(MAX_BACKGROUND_EDGE);
    if (image) {
      const assetId = await files.createAsset({ ...image, kind: 'designImage' });
      updateSettings({ backgroundAssetIds: [...backgroundAssetIds, assetId] });
      selectChoice(assetId);
    }
  });

  const removeBackground = () =>
    updateSettings({
      backgroundAssetIds: without(backgroundAssetIds, choice.id),
      hiddenEffectIds: without(hiddenEffectIds, choice.id),
    });

  return (
    <>
      {backgroundAssetIds.includes(choice.id) && (
        <Button variant="danger" title="Remove this background" onPress={removeBackground} />
      )}
      <Button
        variant="secondary"
        icon="image-outline"
        title={isFull ? `${MAX_BACKGROUND_COUNT} backgrounds is the limit` : 'Add a background'}
        disabled={isFull}
        isLoading={isAdding}
        onPress={addBackground}
      />
      <BackdropCheck choice={choice} />
      <StrengthRow
        name="keyStrength"
        title="Removal"
        subtitle="Raise it if the backdrop shows through"
      />
    </>
  );
};

const renderFields = (props) => <GreenScreenFields {...props} />;

const GreenScreenSettings = () => (
  <EffectOptions
    modeId="greenscreen"
    title="Green screen options"
    pluralNoun="backgrounds"
    renderFields={renderFields}
  />
);

export default GreenScreenSettings;
