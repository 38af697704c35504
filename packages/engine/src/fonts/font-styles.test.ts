import { describe, expect, test } from 'vitest';
import { countGraphemes } from '../text';
import { applyFontStyle, FONT_STYLES, toPlainText } from '.';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz ABCDEFGHIJKLMNOPQRSTUVWXYZ';

test('there are at least 12 styles besides plain text, and all differ', () => {
  const samples = new Set(FONT_STYLES.map((style) => applyFontStyle(ALPHABET, style)));
  expect(samples.size).toBe(FONT_STYLES.length);
  expect(samples.size).toBeGreaterThan(12);
});

describe.each(FONT_STYLES)('%s', (style) => {
  const styledAlphabet = applyFontStyle(ALPHABET, style);

  test('gives one assigned character per letter', () => {
    expect(styledAlphabet).not.toMatch(/\p{Unassigned}/u);
    expect(countGraphemes(styledAlphabet)).toBe(ALPHABET.length);
  });

  test('converts back to the same letters', () => {
    expect(toPlainText(styledAlphabet).toLowerCase()).toBe(ALPHABET.toLowerCase());
  });

  test('leaves other scripts, digits and emoji unchanged', () => {
    expect(applyFontStyle('привет سلام 12 👋🏽', style)).toBe('привет سلام 12 👋🏽');
  });
});

test('plain text keeps the case of a styled word', () => {
  expect(toPlainText(applyFontStyle('Hello', 'script'))).toBe('Hello');
});

test('the circled M emoji is not a styled letter', () => {
  expect(toPlainText('Ⓜ️')).toBe('Ⓜ️');
});
