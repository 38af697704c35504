import fc from 'fast-check';

import {
  DESIGN_KINDS,
  KEY_FONTS,
  KEY_SHAPES,
  MAX_IMAGE_DIMMING,
  type ThemeAppearance,
  type ThemeDesign,
} from '../theme-schema';

export const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

export const colorArbitrary = fc
  .uint8Array({ minLength: 3, maxLength: 3 })
  .map((channels) => `#${[...channels].map((channel) => channel.toString(16).padStart(2, '0')).join('')}`);

export const designArbitrary: fc.Arbitrary<ThemeDesign> = fc.record({
  kind: fc.constantFrom(...DESIGN_KINDS),
  colors: fc.tuple(colorArbitrary, colorArbitrary, colorArbitrary),
  seed: fc.nat(999_999),
});

export const appearanceArbitrary: fc.Arbitrary<ThemeAppearance> = fc.record({
  background: fc.oneof(
    fc.record({ type: fc.constant('color' as const), value: colorArbitrary }),
    fc.record({
      type: fc.constant('image' as const),
      value: fc.uuid().map((uuid) => `themes/${uuid}.jpg`),
      sampleColors: fc.array(colorArbitrary, { minLength: 1, maxLength: 12 }),
      dimming: fc.nat(MAX_IMAGE_DIMMING),
    }),
  ),
  design: fc.option(designArbitrary, { nil: undefined }),
  keyColor: colorArbitrary,
  keyTextColor: colorArbitrary,
  accentColor: colorArbitrary,
  font: fc.constantFrom(...KEY_FONTS),
  keyShape: fc.constantFrom(...KEY_SHAPES),
  keyOpacity: fc.nat(100),
  border: fc.record({ width: fc.constantFrom(0, 0.5, 3), color: colorArbitrary }),
});
