import { findPhoneLanguages, searchLanguages } from './language-search';

const getCodes = (languages) => languages.map(({ code }) => code);

test.each([
  ['pashto', 'ps'],
  ['پښتو', 'ps'],
  [' ESPANOL ', 'es'],
  ['русск', 'ru'],
])('"%s" finds %s', (query, code) => {
  expect(getCodes(searchLanguages(query))).toContain(code);
});

test("the phone's locales map to supported languages, once each and in order", () => {
  const locales = ['pt-BR', 'ja-JP', 'iw-IL', 'pt-PT', 'sr-Latn-RS'];

  expect(getCodes(findPhoneLanguages(locales))).toEqual(['pt', 'he', 'sr-Latn']);
});
