import fc from 'fast-check';

import { marketScreens } from '@/features/market/routes';

import { getLinkState } from './link-state';

const OPTIONS = { screens: { ThemeDetail: marketScreens.ThemeDetail.linking } };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

test('a theme link opens its theme, whatever a messenger appended', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('s/', '/s/', '/S/', '/keyloom/s/'),
      fc.stringMatching(/^[0-9a-f]{32}$/),
      fc.stringMatching(/^([.,;:!?)/#%][ -~]*)?$/),
      (prefix, remoteId, suffix) => {
        expect(getLinkState(prefix + remoteId + suffix, OPTIONS)?.routes).toMatchObject([
          { name: 'ThemeDetail', params: { remoteId } },
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a damaged theme link opens Theme Detail or is ignored', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[%/?#=&.a0É ]*$/), (text) => {
      expect(['ThemeDetail', undefined]).toContain(getLinkState(`s/${text}`, OPTIONS)?.routes[0].name);
    }),
    PROPERTY_OPTIONS,
  );
});
