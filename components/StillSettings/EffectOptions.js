import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import {
  findChoice,
  getChoiceName,
  listEffectChoices,
  listOfferedChoices,
} from '../../tools/effects/effectChoices';
import { getTranslator } from '../../tools/translations';
import Grid from '../Common/Grid';
import Icon from '../Common/Icon';
import SwitchRow from '../Common/SwitchRow';
import Touchable from '../Common/Touchable';
import EffectSample from '../Effects/EffectSample';
import OptionsRow from './OptionsRow';
import { useStillSettings } from './useStillSettings';

const getName = (choice) => getChoiceName(choice, getTranslator());

/**
 * Previews each choice of an effect mode, and sets which ones guests see. `renderFields` receives
 * `{choice, selectChoice}` and returns the mode's other settings.
 */
const EffectOptions = ({ modeId, title, pluralNoun, renderFields }) => {
  const { event, design, settings, updateSettings } = useStillSettings();
  const [choiceId, selectChoice] = useState(null);
  if (!design) {
    return null;
  }
  const choices = listEffectChoices(modeId, { event, design });
  const offeredIds = listOfferedChoices(modeId, { event, design }).map(({ id }) => id);
  const choice = findChoice(choices, choiceId);
  const isOffered = offeredIds.includes(choice.id);

  return (
    <OptionsRow title={title} summary={`${offeredIds.length} of ${choices.length} ${pluralNoun}`}>
      <View style={styles.preview}>
        <EffectSample isLarge modeId={modeId} choice={choice} event={event} />
      </View>
      <Grid columnCount={5} gap={spacing.sm}>
        {choices.map((item) => (
          <Touchable
            key={item.id}
            role="radio"
            aria-checked={item === choice}
            label={getName(item)}
            onPress={() => selectChoice(item.id)}
            style={[styles.tile, item === choice && styles.selectedTile]}
          >
            <EffectSample modeId={modeId} choice={item} event={event} />
            {!offeredIds.includes(item.id) && (
              <View style={[StyleSheet.absoluteFill, styles.hiddenMark]}>
                <Icon name="eye-off-outline" tone="text" />
              </View>
            )}
          </Touchable>
        ))}
      </Grid>
      <SwitchRow
        title={`Offer “${getName(choice)}”`}
        subtitle={isOffered ? 'Guests can pick this one' : 'Hidden from guests'}
        value={isOffered}
        disabled={isOffered && offeredIds.length === 1}
        onChange={() =>
          updateSettings({ hiddenEffectIds: xor(settings.hiddenEffectIds, [choice.id]) })
        }
      />
      {renderFields?.({ choice, selectChoice })}
    </OptionsRow>
  );
};

const styles = StyleSheet.create({
  preview: { aspectRatio: 3 / 2, borderRadius: radii.card, overflow: 'hidden' },
  tile: {
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.white },
  hiddenMark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
});

export default EffectOptions;
