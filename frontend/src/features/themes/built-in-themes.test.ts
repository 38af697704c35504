import { getKeyContrast, READABLE_CONTRAST, themeSchema } from '@keyloom/contracts/theme';

import { BUILT_IN_THEMES } from './built-in-themes';

test('there are at least 12 built-in themes with distinct ids', () => {
  expect(new Set(BUILT_IN_THEMES.map(({ id }) => id)).size).toBe(BUILT_IN_THEMES.length);
  expect(BUILT_IN_THEMES.length).toBeGreaterThanOrEqual(12);
});

test.each(BUILT_IN_THEMES)('$name is valid and readable', (theme) => {
  expect(getKeyContrast(themeSchema.parse(theme))).toBeGreaterThanOrEqual(READABLE_CONTRAST);
});
