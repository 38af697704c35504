import { expect, test } from 'vitest';
import { createTestSession } from './test-support/test-session';

const shortcuts = [
  { trigger: 'omw', expansion: 'On my way' },
  { trigger: '@@', expansion: 'ana@example.org' },
  { trigger: ';addr', expansion: '1 Main Street' },
  { trigger: 'СПС', expansion: 'спасибо' },
  { trigger: 'ευχς', expansion: 'ευχαριστώ' },
  { trigger: 'İyi', expansion: 'iyi günler' },
];

test.each([
  ['omw ', 'On my way '],
  ['⇧⇧omw ', 'On my way '],
  ['(omw ', '(On my way '],
  ['@@ ', 'ana@example.org '],
  [';addr ', '1 Main Street '],
  ['спс ', 'спасибо '],
  ['ΕΥΧΣ ', 'ευχαριστώ '],
  ['iyi ', 'iyi günler '],
  ['omw.', 'omw.'],
  ['#omw ', '#omw '],
  ['omw ⌫', 'omw'],
  ['omw ⌫ omw ', 'omw On my way '],
])('%j gives %j', (keys, expectedText) => {
  expect(createTestSession({ shortcuts }).typeText(keys).getText()).toBe(expectedText);
});

test('the strip shows the expansion that space will apply', () => {
  expect(createTestSession({ shortcuts }).typeText('omw').getStrip().words[1]).toEqual({
    text: 'On my way',
    kind: 'shortcut',
    isAutomatic: true,
  });
});

test('a tap on the expansion applies it', () => {
  expect(createTestSession({ shortcuts }).typeText('@@').selectSuggestion('ana@example.org').getText()).toBe(
    'ana@example.org ',
  );
});

test('a shortcut expands with auto-correct off', () => {
  expect(
    createTestSession({ shortcuts, settings: { autocorrect: false } })
      .typeText('omw ')
      .getText(),
  ).toBe('On my way ');
});

test('neither the trigger nor the expansion is learned', () => {
  expect(createTestSession({ shortcuts }).typeText('omw ').takeLearnedCounts()).toEqual({});
});

test('a shortcut that is added while typing applies at once', () => {
  const session = createTestSession().typeText('omw');
  session.session.configure({ shortcuts });
  expect(session.typeText(' ').getText()).toBe('On my way ');
});
