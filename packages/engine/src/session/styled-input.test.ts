import { describe, expect, test } from 'vitest';
import { applyFontStyle, FONT_STYLES } from '../fonts';
import { createTestSession } from './test-support/test-session';

describe.each(FONT_STYLES)('in the %s font style', (fontStyle) => {
  const settings = { fontStyle };

  test.each([
    ['teh cat ', 'the cat '],
    ['teh ⌫', 'teh'],
    ['cat⌫', 'ca'],
    ['done  ', 'done. '],
  ])('%j gives %j', (keys, expectedText) => {
    expect(createTestSession({ settings }).typeText(keys).getText()).toBe(
      applyFontStyle(expectedText, fontStyle),
    );
  });

  test('prediction sees plain text, and its word is inserted styled', () => {
    const session = createTestSession({ settings }).typeText('good ').selectSuggestion('morning');
    expect(session.getText()).toBe(applyFontStyle('good morning ', fontStyle));
  });

  test('learning sees plain text', () => {
    expect(createTestSession({ settings }).typeText('zorblax ').takeLearnedCounts()).toEqual({ zorblax: 1 });
  });

  test('a styled trigger expands', () => {
    const shortcuts = [{ trigger: 'omw', expansion: 'On my way' }];
    expect(createTestSession({ settings, shortcuts }).typeText('omw ').getText()).toBe('On my way ');
  });
});
