import { expect, test } from 'vitest';
import { createTestSession, type TestSessionOptions } from './test-support/test-session';

/** On the r key, at its edge towards e. */
const EDGE_TOUCH = { type: 'character', text: 'r', point: { x: 0.302, y: 0.167 } } as const;

test('a touch at the edge of a key goes to the neighbour that continues the word', () => {
  expect(createTestSession().typeText('th').dispatch(EDGE_TOUCH).getText()).toBe('the');
});

test('a touch at the centre of a key gives its own letter', () => {
  expect(createTestSession().typeText('thr').getText()).toBe('thr');
});

test.each<[string, TestSessionOptions, string, string]>([
  ['after a backspace', {}, 'the⌫', 'thr'],
  ['with auto-correct off', { settings: { autocorrect: false } }, 'th', 'thr'],
  ['in a password field', { traits: { fieldType: 'password' } }, 'th', 'thr'],
  ['in a hashtag', {}, '#th', '#thr'],
  ['inside a word', { textAfter: 'n' }, 'th', 'thrn'],
  ['in a shortcut trigger', { shortcuts: [{ trigger: 'thrs', expansion: 'Thursday' }] }, 'th', 'thr'],
])('%s, an edge touch gives its own letter', (_, options, keys, expectedText) => {
  expect(createTestSession(options).typeText(keys).dispatch(EDGE_TOUCH).getText()).toBe(expectedText);
});
