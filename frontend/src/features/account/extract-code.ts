import { SIGN_IN_CODE_LENGTH } from '@keyloom/contracts/account';

// The zero digits of the Arabic-Indic, Extended Arabic-Indic, Devanagari, Bengali and full-width numerals.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const COMPLETE_CODE_PATTERN = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`);

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the digits of a typed or pasted code. `text` may be a whole sentence from the email. */
export function extractCode(text: string): string {
  const asciiText = text.replace(/\D/g, convertToAsciiDigit);
  return (
    COMPLETE_CODE_PATTERN.exec(asciiText)?.[1] ?? asciiText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
