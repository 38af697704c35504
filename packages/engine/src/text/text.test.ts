import { expect, test } from 'vitest';
import {
  capitalize,
  countGraphemes,
  foldCase,
  foldForSearch,
  getLastGrapheme,
  splitGraphemes,
  splitWords,
  toLowerCase,
} from '.';

test.each([
  'a👨‍👩‍👧‍👦b',
  '🇫🇷🇩🇪🇮',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿🏳️‍🌈',
  '1️⃣#️⃣',
  '👩🏽‍🤝‍👨🏿👋🏽',
  'e\u0301\r\n\n',
  'किताब क्षमा',
  'مَرْحَبًا',
  '한국'.normalize('NFD'),
  '',
])('the graphemes of %j match Intl.Segmenter', (text) => {
  expect(splitGraphemes(text)).toEqual([...new Intl.Segmenter().segment(text)].map(({ segment }) => segment));
});

test('an emoji sequence counts as one character', () => {
  expect(countGraphemes('hi👨‍👩‍👧‍👦')).toBe(3);
});

test('the last of a long run of flags is whole', () => {
  expect(getLastGrapheme(`${'🇫🇷'.repeat(40)}🇩🇪`)).toBe('🇩🇪');
});

test.each([
  ["Don't stop, 'please'!", ["Don't", 'stop', 'please']],
  ['left-over 22nd', ['left', 'over', '22nd']],
  ['می\u200cروم خانه', ['می\u200cروم', 'خانه']],
  ['किताब है।', ['किताब', 'है']],
  ['love❤️you 1️⃣', ['love', 'you']],
])('the words of %j are %j', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test.each([
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['İyi', 'iyi'],
  ['ILIK', 'ılık'],
  ['É', 'e\u0301'],
])('%s and %s have the same case fold', (first, second) => {
  expect(foldCase(first)).toBe(foldCase(second));
});

test('the case fold keeps accents', () => {
  expect(foldCase('É')).toBe('é');
});

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['Łódź', 'lodz'],
  ['Ёлка', 'елка'],
  ['𝗕𝗼𝗹𝗱', 'bold'],
  ['كَتَبَ', 'کتب'],
  ['don’t', "don't"],
])('a search for %s matches %s', (first, second) => {
  expect(foldForSearch(first)).toBe(foldForSearch(second));
});

test('the search fold keeps Hindi vowel signs', () => {
  expect(foldForSearch('कि')).not.toBe(foldForSearch('का'));
});

test('Turkish casing pairs İ with i and I with ı', () => {
  expect(toLowerCase('İI', 'tr')).toBe('iı');
  expect(capitalize('iyi', 'tr')).toBe('İyi');
});
