import { PLAIN_ALPHABET, STYLE_MARKS, STYLED_ALPHABETS } from './alphabets';

type AlphabetStyle = keyof typeof STYLED_ALPHABETS;
type MarkStyle = keyof typeof STYLE_MARKS;

export type FontStyle = 'none' | AlphabetStyle | MarkStyle;

export const FONT_STYLES = [
  'none',
  ...Object.keys(STYLED_ALPHABETS),
  ...Object.keys(STYLE_MARKS),
] as readonly FontStyle[];

const LATIN_LETTER_PATTERN = /[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]/g;
/** A non-ASCII code point, unless a variation selector makes it an emoji, as in Ⓜ️. */
const NON_ASCII_PATTERN = /[^\0-\x7f](?!\ufe0f)/gu;

const PLAIN_LETTERS = new Map<string, string>(Object.values(STYLE_MARKS).map((mark) => [mark, '']));
for (const alphabet of Object.values(STYLED_ALPHABETS)) {
  // The first entry wins, so a style with one case maps back to lower case.
  alphabet.forEach((letter, index) =>
    PLAIN_LETTERS.set(letter, PLAIN_LETTERS.get(letter) ?? PLAIN_ALPHABET[index]),
  );
}

function isMarkStyle(style: FontStyle): style is MarkStyle {
  return style in STYLE_MARKS;
}

/** Styles Latin letters. Unicode has no styled form of an accented letter, so only the mark styles change it. */
export function applyFontStyle(text: string, style: FontStyle): string {
  if (style === 'none') return text;
  return text.replace(LATIN_LETTER_PATTERN, (letter) =>
    isMarkStyle(style)
      ? letter + STYLE_MARKS[style]
      : (STYLED_ALPHABETS[style][PLAIN_ALPHABET.indexOf(letter)] ?? letter),
  );
}

export function toPlainText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, (character) => PLAIN_LETTERS.get(character) ?? character);
}

/** The end of `styledText` whose plain form has `plainLength` UTF-16 code units. */
export function getStyledSuffix(styledText: string, plainLength: number): string {
  const characters = [...styledText];
  let start = characters.length;
  for (let length = 0; length < plainLength && start > 0;) {
    start -= 1;
    length += toPlainText(characters[start]).length;
  }
  return characters.slice(start).join('');
}
