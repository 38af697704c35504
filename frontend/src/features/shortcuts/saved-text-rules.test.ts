import { NO_SAVED_TEXTS } from '@/storage/models/saved-texts';

import { findBrokenRule, saveCustomKey, saveShortcut } from './saved-text-edits';
import { customKeyDraftSchema, shortcutDraftSchema } from './saved-text-rules';

const getRuleName = (schema, draft) => schema.safeParse(draft).error?.issues[0].message;
const createKey = (changes) => ({ label: 'a', output: 'b', slot: 'fifthRow', keyId: null, ...changes });

test.each([
  ['o', 'triggerLength'],
  ['om', undefined],
  ['0123456789', undefined],
  ['0123456789a', 'triggerLength'],
  ['👨‍👩‍👧‍👦', 'triggerLength'],
  ['👨‍👩‍👧‍👦'.repeat(10), undefined],
  ['o w', 'triggerSpaces'],
])('trigger "%s" fails rule %s', (trigger, ruleName) => {
  expect(getRuleName(shortcutDraftSchema, { trigger, expansion: 'text' })).toBe(ruleName);
});

test.each([
  [500, undefined],
  [501, 'expansionLength'],
  [0, 'expansionLength'],
  [1_000_000, 'expansionLength'],
])('an expansion of %d characters fails rule %s', (length, ruleName) => {
  expect(getRuleName(shortcutDraftSchema, { trigger: 'ab', expansion: '🇫🇷'.repeat(length) })).toBe(ruleName);
});

test('spaces around a shortcut are dropped', () => {
  expect(shortcutDraftSchema.parse({ trigger: 'omw ', expansion: ' On my way ' })).toEqual({
    trigger: 'omw',
    expansion: 'On my way',
  });
});

test.each([
  ['\u200fسلام\u200b\r\n', 'سلام'],
  ['می\u200cرم', 'می\u200cرم'],
  ['𝐨𝐦𝐰', 'omw'],
  ['cafe\u0301', 'café'],
])('pasted trigger %j is saved as the letters that a user types', (trigger, expected) => {
  expect(shortcutDraftSchema.parse({ trigger, expansion: 'text' }).trigger).toBe(expected);
});

test('Windows line breaks in an expansion become line feeds', () => {
  const draft = { trigger: 'sig', expansion: 'Regards,\r\nZarmina\r\n' };

  expect(shortcutDraftSchema.parse(draft).expansion).toBe('Regards,\nZarmina');
});

test("a key's label stays on one line, and its output keeps its spaces and lines", () => {
  expect(customKeyDraftSchema.parse(createKey({ label: 'a\r\nb', output: ', \r\nb ' }))).toMatchObject({
    label: 'a b',
    output: ', \nb ',
  });
});

test.each([
  ['omw', 'OMW'],
  ['𝐨𝐦𝐰', 'omw'],
  ['спс', 'СПС'],
  ['οδός', 'ΟΔΌΣ'],
  ["d'ac", 'D’AC'],
])('triggers "%s" and "%s" are the same', (first, second) => {
  const texts = saveShortcut(NO_SAVED_TEXTS, { trigger: first, expansion: 'a' });

  expect(findBrokenRule(saveShortcut(texts, { trigger: second, expansion: 'b' }))).toBe('triggerTaken');
});

test('an edited shortcut may keep its own trigger', () => {
  const texts = saveShortcut(NO_SAVED_TEXTS, { trigger: 'omw', expansion: 'a' });

  expect(
    findBrokenRule(saveShortcut(texts, { trigger: 'OMW', expansion: 'b' }, texts.shortcuts[0].id)),
  ).toBeUndefined();
});

test.each([
  [{ label: '👍🏽👍🏽👍🏽👍🏽' }, undefined],
  [{ label: 'abcde' }, 'labelLength'],
  [{ label: 'سَلاَم' }, undefined],
  [{ label: ' ' }, 'labelLength'],
  [{ label: '\u200b' }, 'labelLength'],
  [{ slot: 'longPress' }, 'keyMissing'],
])('custom key %j fails rule %s', (changes, ruleName) => {
  expect(getRuleName(customKeyDraftSchema, createKey(changes))).toBe(ruleName);
});

test('a key that moves to the fifth row leaves its long-press slot', () => {
  expect(customKeyDraftSchema.parse(createKey({ keyId: 'e' })).keyId).toBeNull();
});

test('the fifth row holds ten keys', () => {
  const addKeys = (count) =>
    Array.from({ length: count }).reduce((texts) => saveCustomKey(texts, createKey()), NO_SAVED_TEXTS);

  expect([findBrokenRule(addKeys(10)), findBrokenRule(addKeys(11))]).toEqual([undefined, 'fifthRowKeyCount']);
});
