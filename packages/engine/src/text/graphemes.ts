/**
 * Extended grapheme clusters (Unicode Standard Annex 29), since Hermes has no `Intl.Segmenter`. A cluster is a
 * line break or tab, or a base with its extensions.
 * - Base: a flag, emoji joined by U+200D, a Hangul syllable in jamo, or any other code point.
 * - Extension: a Devanagari or Bengali virama with the consonant that it joins, a mark, a skin tone, a
 *   zero-width joiner or non-joiner, or a tag character.
 */
const GRAPHEME_PATTERN =
  /\r\n|[\r\n\t]|(?:[\u{1f1e6}-\u{1f1ff}]{2}|\p{Extended_Pictographic}(?:[\ufe0f\p{Emoji_Modifier}]*\u200d\p{Extended_Pictographic})*|[\u1100-\u115f]+[\u1160-\u11a7]+[\u11a8-\u11ff]*|[^])(?:[\u094d\u09cd]\u200d?[\u0915-\u0939\u0958-\u095f\u0995-\u09b9\u09dc-\u09df]|[\p{M}\p{Emoji_Modifier}\u200c\u200d\u{e0020}-\u{e007f}])*/gu;

const EMOJI_PATTERN = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u20e3\ufe0f]/u;

/** In UTF-16 code units. A multiple of a flag's 4, so the window never starts inside one of a run of flags. */
const GRAPHEME_WINDOW = 64;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** The number of characters that a reader sees. */
export function countGraphemes(text: string): number {
  return splitGraphemes(text).length;
}

export function getFirstGrapheme(text: string): string {
  return splitGraphemes(text.slice(0, GRAPHEME_WINDOW))[0] ?? '';
}

export function getLastGrapheme(text: string): string {
  return splitGraphemes(text.slice(-GRAPHEME_WINDOW)).pop() ?? '';
}

export function containsEmoji(text: string): boolean {
  return EMOJI_PATTERN.test(text);
}
