import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { blendColors, getMinimumContrast, READABLE_CONTRAST } from './color';
import { DEFAULT_LIGHT_THEME } from './default-themes';
import { getBackdropColors, getKeyContrast } from './key-contrast';
import { resolveKeyboardStyle, type KeyboardStyle } from './keyboard-style';
import { appearanceArbitrary, PROPERTY_OPTIONS } from './test-support/theme-arbitraries';

const TEXT_ON_FILL: Record<string, (style: KeyboardStyle) => [text: string, fill: string]> = {
  'strip text': ({ strip }) => [strip.text, strip.fill],
  'secondary strip text': ({ strip }) => [strip.secondaryText, strip.fill],
  'action key text': ({ actionKey }) => [actionKey.text, actionKey.fill],
  'popup text': ({ popup }) => [popup.text, popup.fill],
  'panel text': ({ panel }) => [panel.text, panel.fill],
  'secondary panel text': ({ panel }) => [panel.secondaryText, panel.surface],
  'highlighted panel text': ({ panel }) => [panel.highlightText, panel.fill],
};

/** A fill's opacity is rounded to 8 bits, which can lower the ratio by this much. */
const ROUNDING_TOLERANCE = 0.1;

test.each(Object.entries(TEXT_ON_FILL))('%s is readable in any theme', (_name, selectColors) => {
  fc.assert(
    fc.property(appearanceArbitrary, (theme) => {
      const [text, fill] = selectColors(resolveKeyboardStyle(theme));
      const surfaces = getBackdropColors(theme).map((color) =>
        blendColors(color, fill, colord(fill).alpha()),
      );

      expect(getMinimumContrast(text, surfaces)).toBeGreaterThanOrEqual(
        READABLE_CONTRAST - ROUNDING_TOLERANCE,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('key contrast composites the key over the background', () => {
  const whiteOnBlackKeys = { ...DEFAULT_LIGHT_THEME, keyColor: '#000000', keyTextColor: '#ffffff' };

  expect(getKeyContrast(whiteOnBlackKeys)).toBe(21);
  expect(getKeyContrast({ ...whiteOnBlackKeys, keyOpacity: 0 })).toBeLessThan(1.3);
});

test('translucent keys have no shadow', () => {
  expect(resolveKeyboardStyle({ ...DEFAULT_LIGHT_THEME, keyOpacity: 50 }).keyShadowColor).toBeNull();
});

test('hints keep the text colour when no fainter colour is readable', () => {
  const whiteOnGrey = { ...DEFAULT_LIGHT_THEME, keyColor: '#999999', keyTextColor: '#ffffff' };

  expect(resolveKeyboardStyle(whiteOnGrey).letterKey.hint).toBe('#ffffff');
});
