import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROPERTY_OPTIONS } from '../theme/test-support/theme-arbitraries';
import { remoteIdSchema } from './market-schemas';
import { createAppLink, createWebLink, findLinkedThemeId } from './theme-links';

const idArbitrary = fc.stringMatching(/^[\w-]{0,63}[a-z0-9]$/);

test('a link yields its id, whatever a message puts around it', () => {
  const prefixArbitrary = fc.constantFrom(
    '',
    ' ',
    'Try “Dusk” in Keyloom: ',
    '<',
    '(',
    '_',
    '\ufeff',
    'جرّب ',
  );
  const suffixArbitrary = fc.constantFrom(
    ...['', '\r\n', '.', '/', '>', ').', '!!', '_', '*', '»', '؟', '。'],
    ...['?utm_source=chat', '&fbclid=a_1', '#top', '%20thanks', ' 😍'],
  );
  const linkArbitrary = fc.constantFrom(
    (id: string) => createAppLink(id),
    (id: string) => createWebLink('https://api.example.com', id),
    (id: string) => createWebLink('HTTP://EXAMPLE.COM:8080/keyloom', id),
    (id: string) => createWebLink('api.example.com', id),
    (id: string) =>
      `https://l.example.org/?u=${encodeURIComponent(createWebLink('https://example.com', id))}`,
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

test('an invisible line-wrap hint anywhere in a link is ignored', () => {
  fc.assert(
    fc.property(idArbitrary, fc.nat(90), fc.constantFrom('\u00ad', '\u200b', '\u200e'), (id, index, hint) => {
      const link = createWebLink('https://api.example.com', id);
      expect(findLinkedThemeId(link.slice(0, index) + hint + link.slice(index))).toBe(id);
    }),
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

test.each(['a', '-', '/s/'])('an id of a million times %j is refused', (text) => {
  expect(findLinkedThemeId(`/s/${text.repeat(1_000_000)}`)).toBeNull();
});
