const ENGLISH_CONTRACTION = /['’](?=(?:s|t|m|d|re|ve|ll)\b)/g;
const EMOJI_VARIANT = /[\ufe0f\u{1f3fb}-\u{1f3ff}]/gu;
/** A flag, a keycap, an emoji sequence or a word. */
const TERM =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[\d#*]\u20e3|\p{Extended_Pictographic}(?:\u200d.|[\u{e0020}-\u{e007f}])*|[\p{L}\p{N}][\p{L}\p{M}\p{N}\u200c]*/gu;
const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, and the Arabic vowel marks, hamza marks and tatweel. */
const OPTIONAL_MARK = /[\u0300-\u036f\u0640\u064b-\u0655]/g;
const MINIMUM_BASE_FORM_LENGTH = 2;

/** Letters that Unicode does not decompose, and what people type instead. */
// prettier-ignore
const LETTER_FOLDINGS: Record<string, string> = {
  æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join('')}]`, 'g');

const EMOTICONS: readonly (readonly [RegExp, string])[] = [
  [/^[:=]-?\)+$/, '😊'],
  [/^[:=]'?-?\(+$/, '😢'],
  [/^;-?\)+$/, '😉'],
  [/^[:=x]-?d+$/i, '😆'],
  [/^[:;]-?p+$/i, '😛'],
  [/^:-?o+$/i, '😮'],
  [/^:-?\*+$/, '😘'],
  [/^<3+$/, '❤️'],
  [/^<\/3+$/, '💔'],
  [/^\+1$/, '👍'],
  [/^\?+$/, '❓'],
  [/^!+$/, '❗'],
];

/** Inflections and repetitions, with their replacements. They apply to folded terms. */
const BASE_FORM_RULES: readonly (readonly [RegExp, string])[] = [
  // English, French and Spanish plurals.
  [/(...)[sx]$/, '$1'],
  [/(..(?:[sxzo]|ch|sh|[rnl]))es$/, '$1'],
  [/ie[sd]$/, 'y'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  // English participles.
  [/(...)(?:ing|ed)$/, '$1'],
  [/(...)(?:ing|ed)$/, '$1e'],
  [/(.)\1(?:ing|ed)$/, '$1'],
  // Russian plurals and cases.
  [/(...)[аеиуы]$/, '$1'],
  [/(...)[еиуы]$/, '$1а'],
  // The Arabic article.
  [/^ال(...)/, '$1'],
  // Emphasis ("yesss") and laughter ("jajajaja").
  [/(.)\1{2,}/g, '$1'],
  [/(.)\1{2,}/g, '$1$1'],
  [/(.)\1{3,}/g, '$1$1$1'],
  [/(..)\1{2,}.?$/, '$1$1'],
];

/** Identifies an emoji in any skin tone. It also drops U+FE0F, on which data sources disagree. */
export function getEmojiKey(emoji: string): string {
  return emoji.replace(EMOJI_VARIANT, '');
}

/** Splits `text` into lower-case words and emoji keys. "Don't" becomes "dont", as people type it. */
export function splitTerms(text: string): string[] {
  return getEmojiKey(text).normalize('NFKC').toLowerCase().replace(ENGLISH_CONTRACTION, '').match(TERM) ?? [];
}

/** Removes the differences that people leave out when they type: accents, ligatures and letter variants. */
export function foldTerm(term: string): string {
  if (!NON_ASCII.test(term)) return term;
  return term
    .normalize('NFD')
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDINGS[letter]);
}

/** Returns the terms of a search. A search that is an emoticon, such as ":)", means its emoji. */
export function splitQuery(query: string): string[] {
  const emoticon = EMOTICONS.find(([pattern]) => pattern.test(query.trim()));
  return splitTerms(emoticon?.[1] ?? query);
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
