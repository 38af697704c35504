import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getKeyContrast, READABLE_CONTRAST } from '../theme';
import { appearanceArbitrary, PROPERTY_OPTIONS } from '../theme/test-support/theme-arbitraries';
import { suggestKeyColors } from './photo-keys';

test('every suggestion is readable on its background', () => {
  fc.assert(
    fc.property(appearanceArbitrary, (theme) => {
      for (const suggestion of suggestKeyColors(theme)) {
        expect(getKeyContrast({ ...theme, ...suggestion })).toBeGreaterThanOrEqual(READABLE_CONTRAST);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
