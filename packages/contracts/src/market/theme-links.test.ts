import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROPERTY_OPTIONS } from '../theme/test-support/theme-arbitraries';
import { remoteIdSchema } from './market-schemas';
import { createAppLink, createWebLink, findLinkedThemeId } from './theme-links';

const idArbitrary = fc.stringMatching(/^[\w-]{1,64}$/);

test('a link yields its id, whatever a message puts around it', () => {
  const prefixArbitrary = fc.constantFrom('', ' ', 'Try “Dusk” in Keyloom: ', '<', '(', '\ufeff');
  const suffixArbitrary = fc.constantFrom('', '\r\n', '.', '/', '>', ')', '?utm_source=chat', '#top', ' 😍');
  const linkArbitrary = fc.constantFrom(
    (id: string) => createAppLink(id),
    (id: string) => createWebLink('https://api.example.com', id),
    (id: string) => createWebLink('HTTP://example.com:8080/keyloom', id),
  );
  fc.assert(
    fc.property(
      prefixArbitrary,
      linkArbitrary,
      idArbitrary,
      suffixArbitrary,
      (prefix, createLink, id, suffix) => {
        expect(findLinkedThemeId(prefix + createLink(id) + suffix)).toBe(id);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a damaged link yields a well-formed id or none', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 100, size: 'max' }), (text) => {
      const id = findLinkedThemeId(`https://api.example.com/s/${text}`);

      expect(id === null || remoteIdSchema.safeParse(id).success).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['', 'Dusk', 'https://example.com/', 'https://example.com/s/'])('%j holds no link', (text) => {
  expect(findLinkedThemeId(text)).toBeNull();
});
