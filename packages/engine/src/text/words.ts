/** A letter, mark or digit that is not part of an emoji such as a keycap. */
const WORD_CHARACTER = String.raw`(?:(?![\ufe0f\u20e3])[\p{L}\p{M}\p{N}](?![\ufe0f\u20e3]))`;
/** Apostrophes, zero-width non-joiner and joiner, the Catalan middle dot, Hebrew geresh and gershayim. */
const JOINER = String.raw`['’\u200c\u200d·׳״]`;

const WORD_PATTERN = new RegExp(`${WORD_CHARACTER}+(?:${JOINER}${WORD_CHARACTER}+)*`, 'gu');
const WORD_START_PATTERN = new RegExp(`^${WORD_CHARACTER}`, 'u');
const JOINER_PATTERN = new RegExp(`^${JOINER}$`, 'u');

export type WordSpan = { readonly word: string; readonly start: number; readonly end: number };

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function findWordSpans(text: string): WordSpan[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
}

export function startsWithWordCharacter(text: string): boolean {
  return WORD_START_PATTERN.test(text);
}

/** Whether `character` belongs to a word when it stands between two letters. */
export function isWordJoiner(character: string): boolean {
  return JOINER_PATTERN.test(character);
}
