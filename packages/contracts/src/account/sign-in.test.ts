import { expect, test } from 'vitest';

import { emailSchema } from './email';
import { verificationRequestSchema } from './sign-in';

test.each([
  ['capitals and surrounding spaces', '\u00a0Ana@Example.COM \n', 'ana@example.com'],
  ['spaces that a keyboard added', 'ana @ example. com', 'ana@example.com'],
  ['direction marks and zero-width characters', '\u202aana\u200b@exam\u00adple.com\u202c', 'ana@example.com'],
  ['full-width characters', 'ａｎａ＠example。com', 'ana@example.com'],
  ['a typographic apostrophe', 'o’neil@example.com', "o'neil@example.com"],
  ['a decomposed accent', 'ana@mu\u0308nchen.example', 'ana@münchen.example'],
  ['Cyrillic letters', 'Анна@Почта.example', 'анна@почта.example'],
])('an email with %s is normalized', (_description, text, expectedEmail) => {
  expect(emailSchema.parse(text)).toBe(expectedEmail);
});

test.each([
  'ana lopez@example.com',
  'ana@example..com',
  'ana@-example.com',
  'ana@example,com',
  '😀@example.com',
])('email %j is refused', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each([' 048 213\n', '048-213', '٠٤٨٢١٣', '۰۴۸ ۲۱۳', '\u200e048213'])(
  'code %j is read as 048213',
  (code) => {
    expect(verificationRequestSchema.parse({ email: 'ana@example.com', code }).code).toBe('048213');
  },
);

test('an email that normalization makes too long is refused', () => {
  expect(emailSchema.safeParse(`${'ﬃ'.repeat(100)}@example.com`).success).toBe(false);
});
