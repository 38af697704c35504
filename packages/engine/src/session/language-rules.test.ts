import { expect, test } from 'vitest';
import { createTestSession } from './test-support/test-session';

test.each([
  ['tr', '⇧i⇧ı', 'İI'],
  ['fr', "l'hiver ", "l'hiver "],
  ['fr', 'l’hiver ', 'l’hiver '],
  ['fr', "l'hivre ", "l'hiver "],
  ['fr', '⇧quoi ?', 'Quoi ?'],
  ['el', 'πωσ ', 'πως '],
  ['el', "σ' αγαπώ ", "σ' αγαπώ "],
  ['hi', '⇧क⇧ि', 'खइ'],
  ['hi', 'कल  ', 'कल। '],
  ['ur', 'ہے  ', 'ہے۔ '],
  ['vi', '⇧vieetj ⇧nam', 'Việt Nam'],
  ['vi', 'nguowif⌫', 'ngườ'],
  ['vi', 'google sashimi ', 'google sashimi '],
  ['vi', 'tesst ', 'test '],
  ['vi', 'ddc ', 'đc '],
])('in %s, %j gives %j', (languageCode, keys, expectedText) => {
  expect(createTestSession({ languageCode }).typeText(keys).getText()).toBe(expectedText);
});

test.each([
  ['?', 'bien ?'],
  ['!', 'bien !'],
  [';', 'bien ;'],
  [':', 'bien :'],
  [',', 'bien,'],
])('in French, %j after a suggestion gives %j', (mark, expectedText) => {
  const session = createTestSession({ languageCode: 'fr' }).typeText('bie').selectSuggestion('bien');
  expect(session.typeText(mark).getText()).toBe(expectedText);
});

test.each(['', 'l', "l'", "l'hi"])('in French, %j offers the elision with its word', (keys) => {
  expect(createTestSession({ languageCode: 'fr' }).typeText(keys).getSuggestions()).toContain("l'hiver");
});

test('an elision and its word are learned as two words', () => {
  expect(createTestSession({ languageCode: 'fr' }).typeText("l'hiver ").takeLearnedCounts()).toMatchObject({
    hiver: 1,
  });
});

test('a Persian word with a zero-width non-joiner is one word', () => {
  const session = createTestSession({ languageCode: 'fa' }).typeText('می\u200cروم ');
  expect(session.getText()).toBe('می\u200cروم ');
  expect(session.committedWords).toEqual(['می\u200cروم']);
});

test('a script without capitals never shifts automatically', () => {
  const session = createTestSession({ languageCode: 'hi', traits: { capitalization: 'sentences' } });
  expect(session.typeText('क').getText()).toBe('क');
});

test.each([
  ['am 3. ', 'off'],
  ['1. ', 'automatic'],
  ['im Jahr 2020. ', 'automatic'],
])('in German, shift after %j is %s', (textBefore, expectedState) => {
  const { session } = createTestSession({
    languageCode: 'de',
    traits: { capitalization: 'sentences' },
    textBefore,
  });
  expect(session.getState().shift).toBe(expectedState);
});

test('the Greek question mark ends a sentence', () => {
  const session = createTestSession({ languageCode: 'el', traits: { capitalization: 'sentences' } });
  expect(session.typeText('τι; ναι').getText()).toBe('Τι; Ναι');
});

test.each(['password', 'email'] as const)('Vietnamese composition is off in a %s field', (fieldType) => {
  expect(createTestSession({ languageCode: 'vi', traits: { fieldType } }).typeText('aas').getText()).toBe(
    'aas',
  );
});
