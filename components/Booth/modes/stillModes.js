import { FilterSettings, GlamSettings, MaskSettings } from '../../StillSettings/EffectModeSettings';
import GreenScreenSettings from '../../StillSettings/GreenScreenSettings';
import { createEffectMode } from './effectMode';
import gif from './gif';
import group from './group';
import multi from './multi';

export const STILL_MODES = {
  gif,
  multi,
  group,
  glam: createEffectMode('glam', {
    description: 'Smooth skin, in studio black and white or colour.',
    Settings: GlamSettings,
  }),
  greenscreen: createEffectMode('greenscreen', {
    description: 'Swaps a green or blue backdrop for a scene.',
    Settings: GreenScreenSettings,
  }),
  ar: createEffectMode('ar', {
    description: 'Live looks with sparkles, hearts, confetti and more.',
    Settings: FilterSettings,
  }),
  mask: createEffectMode('mask', {
    description: 'Hats, glasses and ears that follow up to six faces.',
    Settings: MaskSettings,
  }),
};
