import { LANGUAGES } from '@keyloom/engine/languages';

import { APP_RESOURCES } from '@/i18n/app-resources';

import { findPhoneLanguages, searchLanguages } from './language-search';

const getCodes = (languages) => languages.map(({ code }) => code);

const searchCodes = (query, locale) =>
  getCodes(searchLanguages(query, (code) => APP_RESOURCES[locale].languages.names[code], locale));

test.each([
  ['pashto', 'en', 'ps'],
  ['پښتو', 'en', 'ps'],
  [' ESPANOL ', 'en', 'es'],
  ['русск', 'en', 'ru'],
  ['farsi', 'en', 'fa'],
  ['latin  serbian', 'en', 'sr-Latn'],
  ['alemán', 'es', 'de'],
  ['aleman', 'es', 'de'],
  ['german', 'es', 'de'],
  ['немецкий', 'ru', 'de'],
  ['\u200fالمانية', 'ar', 'de'],
])('"%s" in the interface language %s finds %s', (query, locale, code) => {
  expect(searchCodes(query, locale)).toEqual([code]);
});

test('names that start with the query come first', () => {
  expect(searchCodes('ma', 'en').slice(0, 4)).toEqual(['hu', 'mk', 'ms', 'mt']);
});

test("languages are in the interface language's alphabetical order", () => {
  expect(searchCodes('', 'es').slice(0, 4)).toEqual(['af', 'sq', 'de', 'ar']);
});

test('every language has a name in the interface texts', () => {
  expect(Object.keys(APP_RESOURCES.en.languages.names)).toEqual(getCodes(LANGUAGES));
});

test("the phone's locales map to supported languages, once each and in order", () => {
  const locales = ['pt-BR', 'ja-JP', 'iw-IL', 'pt-PT', 'sr-Latn-RS'];

  expect(getCodes(findPhoneLanguages(locales))).toEqual(['pt', 'he', 'sr-Latn']);
});
