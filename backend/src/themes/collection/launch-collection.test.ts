import { getKeyContrast, themeAppearanceSchema, themeNameSchema } from '@keyloom/contracts/theme';
import { expect, test } from 'vitest';

import {
  generateLaunchCollection,
  getMeanColorDistance,
  MINIMUM_COLOR_DISTANCE,
  NEIGHBOR_COUNT,
} from './launch-collection';

const collection = generateLaunchCollection();

test('the collection has at least 2,000 themes in at least 15 designs', () => {
  expect(collection.length).toBeGreaterThanOrEqual(2_000);
  expect(new Set(collection.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(15);
});

test('every name is distinct', () => {
  expect(new Set(collection.map(({ name }) => name)).size).toBe(collection.length);
});

test('every theme passes validation', () => {
  const invalidThemes = collection.filter(
    ({ name, appearance }) =>
      !themeNameSchema.safeParse(name).success || !themeAppearanceSchema.safeParse(appearance).success,
  );

  expect(invalidThemes).toEqual([]);
});

test('every key text reaches 4.5:1', () => {
  expect(collection.filter(({ appearance }) => getKeyContrast(appearance) < 4.5)).toEqual([]);
});

test('no two themes of one design have similar colours', () => {
  const nearDuplicates = collection.filter((theme, index) =>
    collection
      .slice(0, index)
      .some(
        (other) =>
          other.kind === theme.kind &&
          getMeanColorDistance(theme.comparedColors, other.comparedColors) < MINIMUM_COLOR_DISTANCE,
      ),
  );

  expect(nearDuplicates).toEqual([]);
});

test('neighbours share neither a design nor a palette', () => {
  const similarNeighbors = collection.filter((theme, index) =>
    collection
      .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
      .some(({ kind, palette }) => kind === theme.kind || palette === theme.palette),
  );

  expect(similarNeighbors).toEqual([]);
});
