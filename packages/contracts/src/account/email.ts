import { z } from 'zod';

// RFC 5321 limits a path to 256 octets, including its angle brackets.
const MAX_EMAIL_LENGTH = 254;

// HTML's syntax of an email field, extended to the letters and digits of every script.
const LOCAL_PART_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_LABEL_PATTERN = /^(?!-|.*-$)[\p{L}\p{M}\p{N}-]{1,63}$/u;

function isEmail(text: string): boolean {
  const [localPart, domain = '', ...otherParts] = text.split('@');
  const labels = domain.split('.');
  return (
    otherParts.length === 0 &&
    LOCAL_PART_PATTERN.test(localPart) &&
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL_PATTERN.test(label))
  );
}

/**
 * Undoes what typing and copying add: full-width forms, capitals, invisible format characters, typographic
 * apostrophes, and spaces beside the at sign or a dot. Any other space could separate two words, so it stays.
 */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .replace(/’/g, "'")
    .replace(/ *([@.]) */g, '$1')
    .trim()
    .toLowerCase();
}

export const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .overwrite(normalizeEmail)
  // Normalization can expand one character into several.
  .max(MAX_EMAIL_LENGTH)
  .refine(isEmail, 'must be an email address');
