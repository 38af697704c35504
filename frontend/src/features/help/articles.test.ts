import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';
import helpText from '@/i18n/locales/en/help.json';

import { listArticles, searchArticles } from './articles';

const articles = listArticles(createI18n(APP_RESOURCES, ['en']).getFixedT('en', 'help'));

test('every article is in exactly one category', () => {
  expect(articles.map(({ id }) => id).sort()).toEqual(Object.keys(helpText.articles).sort());
});

test.each([
  ['autocorrect', 'correction'],
  ['AUTO-CORRECT off', 'correction'],
  ['how do I delete learned words?', 'forgetWords'],
  ['make keyboard bigger', 'resize'],
  ['number row', 'fifthRow'],
  ['wallpaper', 'ownTheme'],
  ['code didn’t arrive', 'signInCode'],
  ['émoji skin', 'skinTone'],
])('the query "%s" finds article %s first', (query, expectedId) => {
  expect(searchArticles(articles, query)[0].id).toBe(expectedId);
});

test.each(['zorblax', '(*[', '?'])('the query "%s" finds nothing', (query) => {
  expect(searchArticles(articles, query)).toEqual([]);
});
