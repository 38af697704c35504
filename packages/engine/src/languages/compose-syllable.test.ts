import { expect, test } from 'vitest';
import { composeSyllable } from './compose-syllable';
import { TELEX_RULES } from './telex-rules';

function typeKeys(keys: string): string {
  return [...keys].reduce((word, key) => composeSyllable(word, key, TELEX_RULES), '');
}

test.each([
  ['Vieetj', 'Việt'],
  ['dduwowcj', 'được'],
  ['dduwocj', 'được'],
  ['dduocwj', 'được'],
  ['DDAAU', 'ĐÂU'],
  ['muaw', 'mưa'],
  ['hoawcj', 'hoặc'],
  ['toio', 'tôi'],
  ['ngoeo', 'ngoeo'],
])('%s composes the letters of %s', (keys, expectedWord) => {
  expect(typeKeys(keys)).toBe(expectedWord);
});

test.each([
  ['hoaf', 'hòa'],
  ['hofan', 'hoàn'],
  ['ngoaif', 'ngoài'],
  ['quas', 'quá'],
  ['gif', 'gì'],
  ['giaf', 'già'],
  ['tuooir', 'tuổi'],
  ['masf', 'mà'],
])('%s puts the tone on the main vowel of %s', (keys, expectedWord) => {
  expect(typeKeys(keys)).toBe(expectedWord);
});

test.each([
  ['tesst', 'test'],
  ['xooong', 'xoong'],
  ['masz', 'ma'],
])('%s reverts to %s', (keys, expectedWord) => {
  expect(typeKeys(keys)).toBe(expectedWord);
});

test.each(['facebook', 'windows', 'sr', 'thuở', 'khoẻ'])('%s is typed as it is', (word) => {
  expect(typeKeys(word)).toBe(word);
});
