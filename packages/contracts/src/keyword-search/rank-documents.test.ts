import { expect, test } from 'vitest';

import { buildKeywordIndex, indexEmojiKeywords, rankDocuments } from '.';

function searchTexts(
  texts: string[],
  query: string,
  emojiByKeyword: Record<string, string[]> = {},
): string[] {
  const index = buildKeywordIndex(texts.map((text) => [{ text, weight: 10 }]));
  const emojiKeywords = indexEmojiKeywords({
    listEmojiKeywords: () => Object.keys(emojiByKeyword),
    getEmoji: (keyword) => emojiByKeyword[keyword] ?? [],
  });
  return rankDocuments(query, index, emojiKeywords).map((documentIndex) => texts[documentIndex]);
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
  ['cried', 'cry'],
  ['hugged', 'hug'],
  ['собаки', 'собака'],
  ['القلب', 'قلب'],
  ['hahahaha', 'haha'],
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

  expect(rankDocuments('love', index)).toEqual([1, 0]);
});

test('only the last term matches as a prefix', () => {
  expect(searchTexts(['lollipop', 'sorry'], 'lo sor')).toEqual(['sorry']);
});

test('a long word matches with a typo in its first letter', () => {
  expect(searchTexts(['congrats', 'other'], 'kongrats')).toEqual(['congrats']);
});

test.each([
  ['goodmorning', 'good morning'],
  ['face palm', 'facepalm'],
])('"%s" with a space added or left out ranks "%s" first', (query, text) => {
  expect(searchTexts(['good', 'palm', text], query)[0]).toBe(text);
});

test.each([
  ['👍🏽', '👍'],
  ['\u2764', '❤️'],
  ['🇫🇷', '🇫🇷'],
  ['1️⃣', '1️⃣'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
  ['<3', '❤️'],
  [' :-) ', '😊'],
])('the query %s matches the emoji %s', (query, emoji) => {
  expect(searchTexts([emoji, '👩', '🇫🇮', '1'], query)).toEqual([emoji]);
});

test.each([
  ['corazón', 'corazón'],
  ['arbol', 'árbol'],
  ['coeur', 'cœur'],
  ['KIZ', 'kız'],
  ['ёлка', 'елка'],
  ['احبك', 'أحبك'],
  ['قطه', 'قطة'],
])('"%s" matches the documents that show the emoji of the keyword "%s"', (query, keyword) => {
  expect(searchTexts(['love ❤️', 'tea 🍵'], query, { [keyword]: ['❤️'] })).toEqual(['love ❤️']);
});

test("another language's phrase ranks above its single words", () => {
  const emojiByKeyword = { té: ['🍵'], 'te quiero': ['❤️'] };

  expect(searchTexts(['🍵', '❤️'], 'te quiero', emojiByKeyword)[0]).toBe('❤️');
});

test('of two keywords that differ only in accents, the typed one ranks first', () => {
  expect(searchTexts(['🍊', '🙏'], 'cảm', { cam: ['🍊'], cảm: ['🙏'] })).toEqual(['🙏', '🍊']);
});

test('an article does not outweigh its noun', () => {
  expect(searchTexts(['the end', 'dog', 'hot dog'], 'the dog')).toEqual(['dog', 'hot dog']);
});
