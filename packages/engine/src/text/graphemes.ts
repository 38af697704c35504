const EXTEND = String.raw`[\p{M}\p{Emoji_Modifier}\u200c\u{e0020}-\u{e007f}]`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const EMOJI_SEQUENCE = String.raw`\p{Extended_Pictographic}(?:${EXTEND}*\u200d\p{Extended_Pictographic})*`;
const HANGUL_JAMO = String.raw`[\u1100-\u115f]+[\u1160-\u11a7]+[\u11a8-\u11ff]*`;
/** A Devanagari or Bengali virama and the consonant that it joins. */
const CONJUNCT = String.raw`[\u094d\u09cd]\u200d?[\u0915-\u0939\u0958-\u095f\u0995-\u09b9\u09dc-\u09df]`;

/** Extended grapheme clusters (Unicode Standard Annex 29). Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = new RegExp(
  String.raw`\r\n|[\r\n\t]|(?:${FLAG}|${EMOJI_SEQUENCE}|${HANGUL_JAMO}|[^])(?:${CONJUNCT}|${EXTEND}|\u200d)*`,
  'gu',
);

const EMOJI_PATTERN = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u20e3\ufe0f]/u;

/** In UTF-16 code units. A multiple of a flag's 4, so the window never starts inside one of a run of flags. */
const LAST_GRAPHEME_WINDOW = 64;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** The number of characters that a reader sees. */
export function countGraphemes(text: string): number {
  return splitGraphemes(text).length;
}

export function getLastGrapheme(text: string): string {
  return splitGraphemes(text.slice(-LAST_GRAPHEME_WINDOW)).pop() ?? '';
}

export function containsEmoji(text: string): boolean {
  return EMOJI_PATTERN.test(text);
}
