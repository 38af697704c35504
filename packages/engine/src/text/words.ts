// The patterns are literals so that Babel can expand their Unicode properties for older Hermes versions.

/** A letter, mark or digit that is not part of an emoji such as a keycap. */
const WORD_START_PATTERN = /^(?![\ufe0f\u20e3])[\p{L}\p{M}\p{N}](?![\ufe0f\u20e3])/u;
/** Apostrophes, zero-width non-joiner and joiner, the Catalan middle dot, Hebrew geresh and gershayim. */
const JOINER_PATTERN = /^['’\u200c\u200d·׳״]$/;
/** A run of word characters, each of which a joiner may connect to the next. */
const WORD_PATTERN =
  /(?:(?![\ufe0f\u20e3])[\p{L}\p{M}\p{N}](?![\ufe0f\u20e3])(?:['’\u200c\u200d·׳״](?=[\p{L}\p{M}\p{N}]))?)+/gu;

export type WordSpan = { readonly word: string; readonly start: number; readonly end: number };

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function findWordSpans(text: string): WordSpan[] {
  const spans: WordSpan[] = [];
  // On Hermes, `matchAll` compiles a copy of the pattern on every call.
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    spans.push({ word: match[0], start: match.index, end: WORD_PATTERN.lastIndex });
  }
  return spans;
}

export function startsWithWordCharacter(text: string): boolean {
  return WORD_START_PATTERN.test(text);
}

/** Whether `character` belongs to a word when it stands between two letters. */
export function isWordJoiner(character: string): boolean {
  return JOINER_PATTERN.test(character);
}
