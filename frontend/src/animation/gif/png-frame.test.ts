import fc from 'fast-check';
import UPNG from 'upng-js';

import { createPng } from '../test-support/test-png';
import { decodePngFrame } from './png-frame';

const WIDTH = 6;

test.each([8, 16])('every row filter decodes to the same pixels as in upng-js at %d bits', (bitDepth) => {
  const length = (WIDTH * bitDepth) / 8;
  // Zero residuals make flat areas, which take the short path through the Paeth filter.
  const residual = fc.oneof(fc.constant([0, 0, 0, 0]), fc.array(fc.nat(255), { minLength: 4, maxLength: 4 }));
  const row = fc
    .tuple(fc.nat(4), fc.array(residual, { minLength: length, maxLength: length }))
    .map(([filter, residuals]) => [filter, ...residuals.flat()]);

  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 8 }), (rows) => {
      const png = createPng(rows, bitDepth);
      const [expected] = UPNG.toRGBA8(UPNG.decode(new Uint8Array(png).buffer));

      expect([...decodePngFrame(png).pixels]).toEqual([...new Int32Array(expected)]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a 16-bit image keeps the high byte of each channel', () => {
  const { pixels } = decodePngFrame(createPng([[0, 10, 1, 20, 2, 30, 3, 255, 255]], 16));

  expect([...new Uint8Array(pixels.buffer)]).toEqual([10, 20, 30, 255]);
});
