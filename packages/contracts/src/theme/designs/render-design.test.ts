import fc from 'fast-check';
import { expect, test } from 'vitest';

import { colorArbitrary, designArbitrary, PROPERTY_OPTIONS } from '../test-support/theme-arbitraries';
import { renderDesignSvg } from './render-design';

const optionsArbitrary = fc.record({
  backgroundColor: colorArbitrary,
  design: designArbitrary,
  width: fc.integer({ min: 240, max: 1400 }),
  height: fc.integer({ min: 150, max: 500 }),
});

function assertOnEveryDesign(assertSvg: (svg: string) => void): void {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      assertSvg(renderDesignSvg(options));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
}

test('a design has only finite numbers and no empty path', () => {
  assertOnEveryDesign((svg) => expect(svg).not.toMatch(/NaN|Infinity|undefined| d=""/));
});

test('a design uses only elements that react-native-svg draws on Android and iOS', () => {
  assertOnEveryDesign((svg) =>
    expect(svg).not.toMatch(/<(?!\/|svg|defs|path|linearGradient|radialGradient|stop)/),
  );
});

test('the same options give the same document', () => {
  const [options] = fc.sample(optionsArbitrary, { ...PROPERTY_OPTIONS, numRuns: 1 });

  expect(renderDesignSvg(options)).toBe(renderDesignSvg(options));
});
