import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_LIGHT_THEME } from './default-themes';
import { PROPERTY_OPTIONS } from './test-support/theme-arbitraries';
import { hexColorSchema, normalizeThemeName, themeNameSchema, themeSchema } from './theme-schema';

test.each([
  ['ab', false],
  ['abc', true],
  ['a'.repeat(30), true],
  ['a'.repeat(31), false],
  ['🌙'.repeat(30), true],
  [' a \u200b\u200b ', false],
])('the name %j is valid: %s', (name, isValid) => {
  expect(themeNameSchema.safeParse(name).success).toBe(isValid);
});

test('a pasted name loses its padding, line breaks and invisible characters', () => {
  expect(themeNameSchema.parse('\ufeff Cafe\u0301\u00a0\r\n\u202eNoir\0 ')).toBe('Café Noir');
});

test('normalizing a name twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeThemeName(normalizeThemeName(text))).toBe(normalizeThemeName(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['#fff', 'ffffff', '#ffffff80', 'white', '#gggggg'])('the colour %j is refused', (color) => {
  expect(hexColorSchema.safeParse(color).success).toBe(false);
});

test.each(['../secret.jpg', '/tmp/photo.jpg', 'file:///photo.jpg', 'data:image/jpeg;base64,AAAA'])(
  'the image name %j is refused',
  (value) => {
    const background = { type: 'image', value, sampleColors: ['#000000'], dimming: 0 };

    expect(themeSchema.safeParse({ ...DEFAULT_LIGHT_THEME, background }).success).toBe(false);
  },
);
