const ENGLISH_CONTRACTION = /['’](?=(?:s|t|m|d|re|ve|ll)\b)/g;
const TERM = /\p{Extended_Pictographic}|[\p{L}\p{N}][\p{L}\p{M}\p{N}\u200c]*/gu;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const MINIMUM_BASE_FORM_LENGTH = 2;

/** Plural and participle endings, and letters repeated for emphasis ("yesss"), with their replacements. */
const BASE_FORM_RULES: readonly (readonly [RegExp, string])[] = [
  [/(...)s$/, '$1'],
  [/(..(?:[sxzo]|ch|sh|[rnl]))es$/, '$1'],
  [/ies$/, 'y'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/(...)ing$/, '$1'],
  [/(...)ing$/, '$1e'],
  [/(.)\1ing$/, '$1'],
  [/(.)\1{2,}/g, '$1'],
  [/(.)\1{2,}/g, '$1$1'],
];

/** Splits `text` into lower-case words and single emoji. "Don't" becomes "dont", as people type it. */
export function splitTerms(text: string): string[] {
  return text.normalize('NFKC').toLowerCase().replace(ENGLISH_CONTRACTION, '').match(TERM) ?? [];
}

export function removeDiacritics(term: string): string {
  return term.normalize('NFD').replace(LATIN_DIACRITICS, '');
}

/** Returns candidate uninflected forms of `term`. Candidates that are not words match no keyword. */
export function getBaseForms(term: string): string[] {
  const forms = BASE_FORM_RULES.map(([pattern, replacement]) => term.replace(pattern, replacement));
  return [...new Set(forms)].filter((form) => form !== term && form.length >= MINIMUM_BASE_FORM_LENGTH);
}

/** Tells whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const firstRest = first.slice(index + 1);
  const secondRest = second.slice(index + 1);
  if (first.length > second.length) return firstRest === second.slice(index);
  if (first.length < second.length) return secondRest === first.slice(index);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return firstRest === secondRest || (isTransposed && firstRest.slice(1) === secondRest.slice(1));
}
