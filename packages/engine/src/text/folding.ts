/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel, and zero-width controls. */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u200c-\u200f]/g;

/** Letters that have no decomposition but that people type without their stroke, or in a variant form. */
const LETTER_VARIANTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  '’': "'",
  ي: 'ی',
  ى: 'ی',
  ك: 'ک',
};

const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** A key that is equal for texts that differ only in case, in any script: İ, ı and i; ß and ss; ς and σ. */
export function foldCase(text: string): string {
  return text
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('i\u0307', 'i')
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}

/** A key that also ignores accents, optional vowel marks and font styles. */
export function foldForSearch(text: string): string {
  return foldCase(text.normalize('NFKC'))
    .normalize('NFD')
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter]);
}
