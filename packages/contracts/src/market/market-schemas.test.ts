import fc from 'fast-check';
import { expect, test } from 'vitest';

import { resolveKeyboardStyle } from '../theme';
import { appearanceArbitrary, PROPERTY_OPTIONS } from '../theme/test-support/theme-arbitraries';
import { themeFileSchema } from './market-schemas';

const fileArbitrary = appearanceArbitrary.map((appearance) => ({
  ...appearance,
  version: 1,
  remoteId: 't_81',
  name: 'Dusk',
  imageUrl: null,
}));

test('a theme file survives a round trip through JSON', () => {
  fc.assert(
    fc.property(fileArbitrary, (file) => {
      expect(themeFileSchema.parse(JSON.parse(JSON.stringify(file)))).toEqual(file);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a theme file with one arbitrary field is either refused or drawable', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(themeFileSchema.shape));
  fc.assert(
    fc.property(fileArbitrary, fieldArbitrary, fc.jsonValue(), (file, field, value) => {
      const result = themeFileSchema.safeParse({ ...file, [field]: value });

      if (result.success)
        expect(JSON.stringify(resolveKeyboardStyle(result.data))).not.toMatch(/NaN|undefined/);
      else expect(result.error.issues[0].path[0]).toBe(field);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a theme file of a later version is refused', () => {
  const [file] = fc.sample(fileArbitrary, { ...PROPERTY_OPTIONS, numRuns: 1 });

  expect(themeFileSchema.safeParse({ ...file, version: 2 }).success).toBe(false);
});
