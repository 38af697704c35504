import { indexSavedTexts, searchSavedTexts } from './saved-text-search';

const createdAt = '2026-01-01T00:00:00Z';
const INDEX = indexSavedTexts({
  snippets: [
    { id: 1, text: 'See you at home (soon)', createdAt },
    { id: 2, text: 'Home by six', createdAt },
  ],
  shortcuts: [{ id: 1, trigger: 'ПРВ', expansion: 'Привет!', createdAt }],
});

test.each([
  ['texts that start with the query come first', 'home', ['Home by six', 'See you at home (soon)']],
  ['case is ignored in every script', 'прв', ['Привет!']],
  ['punctuation in the query is literal', '(soon', ['See you at home (soon)']],
  ['a blank query lists every text', ' ', ['See you at home (soon)', 'Home by six', 'Привет!']],
])('%s', (_description, query, expectedTexts) => {
  expect(searchSavedTexts(INDEX, query).map(({ text }) => text)).toEqual(expectedTexts);
});
