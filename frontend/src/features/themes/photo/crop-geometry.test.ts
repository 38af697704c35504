import fc from 'fast-check';

import { constrainCrop, createCenteredCrop, getCropRectangle } from './crop-geometry';

test('the initial crop is the largest centred one', () => {
  const image = { width: 3000, height: 4000 };

  expect(getCropRectangle(image, createCenteredCrop(image))).toEqual({
    x: 0,
    y: 1000,
    width: 3000,
    height: 2000,
  });
});

test('any pan and zoom gives a non-empty crop inside the image', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 20_000 });
  const centerArbitrary = fc.integer({ min: -30_000, max: 30_000 });
  fc.assert(
    fc.property(
      fc.record({ width: sideArbitrary, height: sideArbitrary }),
      fc.record({
        centerX: centerArbitrary,
        centerY: centerArbitrary,
        zoom: fc.double({ min: 0, max: 9, noNaN: true }),
      }),
      (image, crop) => {
        const { x, y, width, height } = getCropRectangle(image, constrainCrop(image, crop));

        expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(image.width);
        expect(y + height).toBeLessThanOrEqual(image.height);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
