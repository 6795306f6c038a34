import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import booth from './booth';
import effects from './effects';
import pin from './pin';
import printing from './printing';
import share from './share';
import standby from './standby';
import station from './station';
import survey from './survey';
import video from './video';

export const LANGUAGES = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' };

// Each topic has an entry for every language. A key is `<topic>.<name>`.
export const TOPICS = { booth, effects, pin, printing, share, standby, station, survey, video };

const i18n = createInstance();
i18n.init({
  resources: mapValues(LANGUAGES, (_, language) => ({ translation: mapValues(TOPICS, language) })),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns `translate(key, values)` for guest screens. */
export const getTranslator = (language = 'en') => i18n.getFixedT(language);
