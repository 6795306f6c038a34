import {
  getChoiceName,
  listEffectChoices,
  listOfferedChoices,
} from '../../../tools/effects/effectChoices';
import { getTranslator } from '../../../tools/translations';

const listOfferedIds = (modeId, stillSettings, layers = []) =>
  listOfferedChoices(modeId, { event: { stillSettings }, design: { layers } }).map(({ id }) => id);

test('the design’s background comes first, then the owner’s, then the built-in ones', () => {
  const ids = listOfferedIds('greenscreen', { backgroundAssetIds: ['added'] }, [
    { type: 'background', assetId: 'designed' },
  ]);

  expect(ids.slice(0, 3)).toEqual(['designed', 'added', 'beach']);
});

test('a hidden choice is not offered', () => {
  expect(listOfferedIds('glam', { hiddenEffectIds: ['glamMono'] })).toEqual(['glamColor']);
});

test('hiding every choice leaves the first', () => {
  expect(listOfferedIds('glam', { hiddenEffectIds: ['glamMono', 'glamColor'] })).toEqual([
    'glamMono',
  ]);
});

test.each(['glam', 'greenscreen', 'ar', 'mask'])('every %s choice has a name', (modeId) => {
  const choices = listEffectChoices(modeId, { event: {}, design: { layers: [] } });

  const names = choices.map((choice) => getChoiceName(choice, getTranslator()));

  expect(names.filter((name) => name.startsWith('effects.'))).toEqual([]);
});
