import uniq from 'lodash/uniq';
import { BACKGROUNDS } from './backgrounds';
import { FILTER_PRESETS } from './filterPresets';
import { GLAM_LOOKS } from './glam';
import { MASKS } from './masks';
import { getStillSettings } from './stillSettings';

const BUILT_IN_CHOICES = {
  glam: GLAM_LOOKS,
  greenscreen: BACKGROUNDS,
  ar: FILTER_PRESETS,
  mask: MASKS,
};

const listOwnBackgrounds = (event, design) => {
  const designAssetId = design.layers.find(({ type }) => type === 'background')?.assetId;
  return uniq([designAssetId, ...getStillSettings(event).backgroundAssetIds])
    .filter(Boolean)
    .map((assetId, index) => ({ id: assetId, assetId, number: index + 1 }));
};

/** Returns every choice of an effect mode. The design's background image comes first. */
export const listEffectChoices = (modeId, { event, design }) => [
  ...(modeId === 'greenscreen' ? listOwnBackgrounds(event, design) : []),
  ...BUILT_IN_CHOICES[modeId],
];

/** Returns the choices that guests see, of which there is always at least one. */
export const listOfferedChoices = (modeId, { event, design }) => {
  const choices = listEffectChoices(modeId, { event, design });
  const { hiddenEffectIds } = getStillSettings(event);
  const offeredChoices = choices.filter(({ id }) => !hiddenEffectIds.includes(id));
  return offeredChoices.length > 0 ? offeredChoices : choices.slice(0, 1);
};

export const findChoice = (choices, choiceId) =>
  choices.find(({ id }) => id === choiceId) ?? choices[0];

export const getChoiceName = ({ id, number }, translate) =>
  number ? translate('effects.ownBackground', { number }) : translate(`effects.names.${id}`);
