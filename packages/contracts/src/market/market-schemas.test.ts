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

test('a theme file with one arbitrary nested value is either refused by its path or drawable', () => {
  const pathArbitrary = fc.constantFrom(
    ...['type', 'value', 'sampleColors', 'dimming'].map((key) => ['background', key] as const),
    ...['kind', 'colors', 'seed'].map((key) => ['design', key] as const),
    ...['width', 'color'].map((key) => ['border', key] as const),
  );
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -2, max: 101 }), fc.constant(undefined));
  fc.assert(
    fc.property(fileArbitrary, pathArbitrary, valueArbitrary, (file, [field, key], value) => {
      const result = themeFileSchema.safeParse({ ...file, [field]: { ...file[field], [key]: value } });

      if (result.success)
        expect(JSON.stringify(resolveKeyboardStyle(result.data))).not.toMatch(/NaN|undefined/);
      else expect(result.error.issues.map(({ path }) => path.slice(0, 2))).toContainEqual([field, key]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('JSON that is not a theme file is refused', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(themeFileSchema.safeParse(value).success).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

test('unknown fields of a theme file are dropped', () => {
  const keyArbitrary = fc.constantFrom('id', 'origin', 'publishState', 'constructor', '__proto__');
  fc.assert(
    fc.property(fileArbitrary, keyArbitrary, fc.jsonValue(), (file, key, value) => {
      expect(themeFileSchema.parse({ ...file, [key]: value })).toEqual(file);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a theme file of a later version is refused', () => {
  const [file] = fc.sample(fileArbitrary, { ...PROPERTY_OPTIONS, numRuns: 1 });

  expect(themeFileSchema.safeParse({ ...file, version: 2 }).success).toBe(false);
});
