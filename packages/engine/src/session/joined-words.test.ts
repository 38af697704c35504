import { expect, test } from 'vitest';
import { createTestSession } from './test-support/test-session';

test.each([
  ['a space instead of a letter', 'exa ple ', 'example '],
  ['an extra space', 'exam ple ', 'example '],
  ['a first half that was corrected', 'mor ing ', 'morning '],
  ['a capital', '⇧exa ple.', 'Example.'],
  ['a space instead of a letter far from the space bar', 'exam le ', 'exam le '],
  ['an undone repair', 'exa ple ⌫ ', 'exa ple '],
])('%s: %j gives %j', (_situation, keys, expectedText) => {
  expect(createTestSession().typeText(keys).getText()).toBe(expectedText);
});

test('the joined word on the strip replaces both halves', () => {
  expect(createTestSession().typeText('see exa ple').selectSuggestion('example').getText()).toBe(
    'see example ',
  );
});

test('only the joined word is learned', () => {
  expect(createTestSession().typeText('exa ple ').takeLearnedCounts()).toEqual({ example: 1 });
});

test('text that was already in the field is not joined', () => {
  expect(createTestSession({ textBefore: 'exa ' }).typeText('ple ').getText()).toBe('exa ple ');
});

test('with auto-correct off, the halves stay', () => {
  const session = createTestSession({ settings: { autocorrect: false } });
  expect(session.typeText('exa ple ').getText()).toBe('exa ple ');
});
