import { expect, test } from 'vitest';
import { DOUBLE_SPACE_TIMEOUT_MS } from './separator-input';
import { createTestSession } from './test-support/test-session';

test.each([
  ['done   ', 'done.  '],
  ['done,  ', 'done,  '],
  ['(done)  ', '(done). '],
  ['teh  ', 'the. '],
  ['done  ⌫', 'done '],
  ['  ', '  '],
])('%j gives %j', (keys, expectedText) => {
  expect(createTestSession().typeText(keys).getText()).toBe(expectedText);
});

test('a slow second space stays a space', () => {
  expect(
    createTestSession().typeText('done ').advanceTime(DOUBLE_SPACE_TIMEOUT_MS).typeText(' ').getText(),
  ).toBe('done  ');
});

test('the setting turns the double-space period off', () => {
  expect(
    createTestSession({ settings: { doubleSpacePeriod: false } })
      .typeText('done  ')
      .getText(),
  ).toBe('done  ');
});

test.each([
  [' ', 'done '],
  ['  ', 'done. '],
  ['(', 'done ('],
  ['⌫', 'done'],
  ['. ', 'done. '],
  ["'s", "done's"],
])('%j after a suggestion gives %j', (keys, expectedText) => {
  expect(createTestSession().typeText('don').selectSuggestion('done').typeText(keys).getText()).toBe(
    expectedText,
  );
});

test.each([
  ['"', '"', '"done"'],
  ['„', '“', '„done“'],
  ['"so" ', '"', '"so" done "'],
  ['', '“', 'done “'],
])('after %j and a suggestion, %j gives %j', (textBefore, mark, expectedText) => {
  const session = createTestSession({ textBefore }).typeText('don').selectSuggestion('done');
  expect(session.typeText(mark).getText()).toBe(expectedText);
});

test('a typed space stays before punctuation', () => {
  expect(createTestSession().typeText('done :)').getText()).toBe('done :)');
});

test("enter corrects the word and then performs the field's action", () => {
  const session = createTestSession({ traits: { enterAction: 'send' } }).typeText('teh\n');
  expect(session.getText()).toBe('the');
  expect(session.host.performedActions).toEqual(['send']);
});

test('an emoji or snippet is inserted as given', () => {
  const session = createTestSession({ settings: { fontStyle: 'bold' } }).typeText('⇧');
  expect(
    session
      .dispatch({ type: 'text', text: 'teh' }, { type: 'space' }, { type: 'text', text: '🎉' })
      .getText(),
  ).toBe('teh 🎉');
});
