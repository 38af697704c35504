export const PLAIN_ALPHABET = [...'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const LETTER_COUNT = 26;

/** `exceptions` holds the letters that Unicode encodes outside the style's block. */
function createAlphabet(
  lowerCaseA: number,
  upperCaseA: number,
  exceptions: Record<string, string> = {},
): string[] {
  return PLAIN_ALPHABET.map((letter, index) => {
    const firstCodePoint = index < LETTER_COUNT ? lowerCaseA : upperCaseA;
    return exceptions[letter] ?? String.fromCodePoint(firstCodePoint + (index % LETTER_COUNT));
  });
}

function createMathAlphabet(upperCaseA: number, exceptions?: Record<string, string>): string[] {
  return createAlphabet(upperCaseA + LETTER_COUNT, upperCaseA, exceptions);
}

/** Each style's letters, in the order of `PLAIN_ALPHABET`. */
export const STYLED_ALPHABETS = {
  bold: createMathAlphabet(0x1d5d4),
  italic: createMathAlphabet(0x1d608),
  boldItalic: createMathAlphabet(0x1d63c),
  serifBold: createMathAlphabet(0x1d400),
  serifItalic: createMathAlphabet(0x1d434, { h: 'ℎ' }),
  script: createMathAlphabet(0x1d49c, {
    B: 'ℬ',
    E: 'ℰ',
    F: 'ℱ',
    H: 'ℋ',
    I: 'ℐ',
    L: 'ℒ',
    M: 'ℳ',
    R: 'ℛ',
    e: 'ℯ',
    g: 'ℊ',
    o: 'ℴ',
  }),
  boldScript: createMathAlphabet(0x1d4d0),
  gothic: createMathAlphabet(0x1d504, { C: 'ℭ', H: 'ℌ', I: 'ℑ', R: 'ℜ', Z: 'ℨ' }),
  outline: createMathAlphabet(0x1d538, { C: 'ℂ', H: 'ℍ', N: 'ℕ', P: 'ℙ', Q: 'ℚ', R: 'ℝ', Z: 'ℤ' }),
  monospace: createMathAlphabet(0x1d670),
  wide: createAlphabet(0xff41, 0xff21),
  circled: createAlphabet(0x24d0, 0x24b6),
  filledCircled: createAlphabet(0x1f150, 0x1f150),
  squared: createAlphabet(0x1f130, 0x1f130),
  smallCaps: [...'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡxʏᴢ', ...PLAIN_ALPHABET.slice(LETTER_COUNT)],
};

/** Styles that add a combining mark to each letter. */
export const STYLE_MARKS = { underline: '\u0332', strikethrough: '\u0336' };
