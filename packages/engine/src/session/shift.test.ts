import { expect, test } from 'vitest';
import { SHIFT_DOUBLE_TAP_TIMEOUT_MS } from './shift-key';
import { createTestSession } from './test-support/test-session';

const SENTENCES = { capitalization: 'sentences' } as const;

test.each([
  ['', 'off'],
  ['⇧', 'manual'],
  ['⇧a', 'off'],
  ['⇧⇧', 'locked'],
  ['⇧⇧a b', 'locked'],
  ['⇧⇧⇧', 'off'],
  ['⇧a⇧', 'manual'],
])('after %j shift is %s', (keys, expectedState) => {
  expect(createTestSession().typeText(keys).session.getState().shift).toBe(expectedState);
});

test('a slow second press turns shift off', () => {
  const session = createTestSession().typeText('⇧').advanceTime(SHIFT_DOUBLE_TAP_TIMEOUT_MS);
  expect(session.typeText('⇧a').getText()).toBe('a');
});

test('shift cancels an automatic capital', () => {
  expect(createTestSession({ traits: SENTENCES }).typeText('⇧a').getText()).toBe('a');
});

test('a double tap locks capitals from the automatic state', () => {
  expect(createTestSession({ traits: SENTENCES }).typeText('⇧⇧ab').getText()).toBe('AB');
});

test.each(['none', 'sentences'] as const)(
  'held shift is momentary with capitalization %s',
  (capitalization) => {
    const session = createTestSession({ traits: { capitalization } })
      .dispatch({ type: 'shift' })
      .typeText('ab');
    expect(session.dispatch({ type: 'shiftRelease' }).typeText('c').getText()).toBe('ABc');
  },
);

test.each([
  '',
  'Hi. ',
  'Hi?  ',
  'Hi\n',
  'He said "hi." ',
  'Hi. "',
  'Hola. ¿',
  'It is 5. ',
  'So do I. ',
  'Hi! 😀 ',
  'Hi!😀 ',
  'Hi. :) ',
  '„Hallo.“ ',
  '« Salut. » ',
  '« ',
])('a sentence starts after %j', (textBefore) => {
  expect(createTestSession({ traits: SENTENCES, textBefore }).session.getState().shift).toBe('automatic');
});

test.each([
  'Hi',
  'Hi ',
  'Hi, ',
  'Hi.',
  'pens etc. ',
  'e.g. ',
  'at 5 p.m. ',
  'well... ',
  'He said "',
  'Hi 😀 ',
  '"Why?", ',
  'Il dit : « ',
])('no sentence starts after %j', (textBefore) => {
  expect(createTestSession({ traits: SENTENCES, textBefore }).session.getState().shift).toBe('off');
});

test.each([
  ['none', 'good day'],
  ['sentences', 'Good day'],
  ['words', 'Good Day'],
  ['characters', 'GOOD DAY'],
] as const)('capitalization %s gives %j', (capitalization, expectedText) => {
  expect(createTestSession({ traits: { capitalization } }).typeText('good day').getText()).toBe(expectedText);
});

test('the setting turns automatic capitals off', () => {
  const session = createTestSession({ traits: SENTENCES, settings: { autoCapitalize: false } });
  expect(session.typeText('a').getText()).toBe('a');
});

test('next words follow the shift state', () => {
  expect(createTestSession({ textBefore: 'good ' }).typeText('⇧').getSuggestions()).toContain('Morning');
});
