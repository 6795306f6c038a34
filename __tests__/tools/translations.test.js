import { LANGUAGES, TOPICS } from '../../tools/translations';

/** Returns `key{{placeholder}}…` for each text that is not empty, in order. */
const listSignatures = (texts = {}, prefix = '') =>
  Object.entries(texts)
    .flatMap(([name, value]) => {
      if (typeof value !== 'string') {
        return listSignatures(value, `${prefix}${name}.`);
      }
      const placeholders = (value.match(/\{\{\w+\}\}/g) ?? []).sort().join('');
      return value ? [prefix + name + placeholders] : [];
    })
    .sort();

const TRANSLATED_LANGUAGES = Object.keys(LANGUAGES).filter((language) => language !== 'en');

describe.each(Object.entries(TOPICS))('the topic "%s"', (_, topic) => {
  test.each(TRANSLATED_LANGUAGES)('has every English key and placeholder in %s', (language) => {
    expect(listSignatures(topic[language])).toEqual(listSignatures(topic.en));
  });
});
