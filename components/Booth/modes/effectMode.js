import { listPhotoLayers } from '../../../tools/designs/geometry';
import { findChoice, listOfferedChoices } from '../../../tools/effects/effectChoices';
import { loadEffect } from '../../../tools/effects/loadEffect';
import { saveEffectPhoto } from '../../../tools/effects/photoFiles';
import EffectPicker from '../../Effects/EffectPicker';
import LiveEffect from '../../Effects/LiveEffect';
import photo from './photo';

const LIVE_STEPS = ['setup', 'countdown', 'capturing'];

/** Returns a mode in which the guest picks an effect and sees it live. */
export const createEffectMode = (modeId, fields) => {
  const getChoice = (context) =>
    findChoice(listOfferedChoices(modeId, context), context.options.choiceId);

  return {
    ...photo,
    ...fields,
    Setup: EffectPicker,

    getCameraProps: (context) => ({
      renderOverlay: (frameProps) =>
        LIVE_STEPS.includes(context.step) && (
          <LiveEffect
            modeId={modeId}
            choice={getChoice(context)}
            event={context.event}
            {...frameProps}
          />
        ),
    }),

    preparePhoto: async ({ shot, shotIndex, ...context }) => {
      const effect = await loadEffect(modeId, getChoice(context), context);
      return saveEffectPhoto(context.services.fileSystem, {
        uri: shot.uri,
        slot: listPhotoLayers(context.design)[shotIndex],
        effect,
        timeS: shotIndex * context.event.countdownS,
      }).finally(effect.dispose);
    },
  };
};
