import { flattenObject, mapKeys, mapValues, omitBy } from 'es-toolkit';

import * as en from './en';
import * as ja from './ja';
import { translators } from './translators';

/** Japanese has no singular form, so a plural key is represented by its `_other` text. */
function getTextByKey(locale: object) {
  const texts = omitBy(flattenObject({ ...locale }), (_, key) => key.endsWith('_one'));
  return mapKeys(texts, (_, key) => key.replace(/_other$/, ''));
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
}

it('has the same keys in both locales', () => {
  expect(Object.keys(getTextByKey(ja)).sort()).toEqual(Object.keys(getTextByKey(en)).sort());
});

it('has the same placeholders in both locales', () => {
  expect(mapValues(getTextByKey(ja), listPlaceholders)).toEqual(
    mapValues(getTextByKey(en), listPlaceholders),
  );
});

it.each([
  ['en', 'Study 1 question'],
  ['ja', '1問はじめる'],
])('selects the %s text for a count of 1', (language, expected) => {
  expect(translators[language].t('home.study', { count: 1 })).toBe(expected);
});
