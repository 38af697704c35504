import { expect, test } from 'vitest';

import { buildKeywordIndex, createEmojiKeywordLookup, createIndexLookup, rankDocuments } from '.';

function searchTexts(texts: string[], query: string): string[] {
  const index = buildKeywordIndex(texts.map((text) => [{ text, weight: 10 }]));
  return rankDocuments(query, [createIndexLookup(index)]).map((documentIndex) => texts[documentIndex]);
}

test('a whole word ranks above a longer word that starts with it', () => {
  expect(searchTexts(['caterpillar', 'cat', 'dog'], 'cat')).toEqual(['cat', 'caterpillar']);
});

test.each([
  ['cats', 'cat'],
  ['kisses', 'kiss'],
  ['puppies', 'puppy'],
  ['wolves', 'wolf'],
  ['dancing', 'dance'],
  ['running', 'run'],
  ['yesss', 'yes'],
  ['cooool', 'cool'],
])('the inflected query "%s" matches "%s"', (query, text) => {
  expect(searchTexts([text, 'other'], query)).toEqual([text]);
});

test.each(['piza', 'pizzza', 'pizxa', 'pziza'])('the typo "%s" matches "pizza"', (query) => {
  expect(searchTexts(['pizza', 'panda'], query)).toEqual(['pizza']);
});

test('a query that matches a keyword is not treated as a typo', () => {
  expect(searchTexts(['bear', 'beer'], 'beer')).toEqual(['beer']);
});

test.each(['  PIÑATA! ', 'pinata', 'pin\u0303ata', 'ｐｉｎａｔａ'])(
  'case, accents, width and punctuation do not affect the query "%s"',
  (query) => {
    expect(searchTexts(['Piñata', 'other'], query)).toEqual(['Piñata']);
  },
);

test.each(["can't", 'can’t', 'cant'])('the contraction "%s" matches "Can\'t wait"', (query) => {
  expect(searchTexts(["Can't wait", 'other'], query)).toEqual(["Can't wait"]);
});

test('a document that matches every term ranks first', () => {
  expect(searchTexts(['red apple', 'blue heart', 'red heart'], 'red heart')[0]).toBe('red heart');
});

test('a term that matches nothing does not hide the matches of the others', () => {
  expect(searchTexts(['pizza', 'other'], 'qqqq pizza')).toEqual(['pizza']);
});

test('a query without letters matches nothing', () => {
  expect(searchTexts(['pizza'], ' .*? ')).toEqual([]);
});

test('a match in a text of higher weight ranks first', () => {
  const index = buildKeywordIndex([[{ text: 'love', weight: 5 }], [{ text: 'love', weight: 12 }]]);

  expect(rankDocuments('love', [createIndexLookup(index)])).toEqual([1, 0]);
});

test("another language's keyword matches the documents that show its emoji", () => {
  const table = { findEmojiKeywords: () => [{ keyword: 'corazón', emoji: ['❤️'] }] };
  const lookup = createEmojiKeywordLookup(table, new Map([['\u2764', [4, 7]]]));

  expect(rankDocuments('corazón', [lookup])).toEqual([4, 7]);
});
