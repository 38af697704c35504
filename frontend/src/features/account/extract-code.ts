import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@keyloom/contracts/account';

const COMPLETE_CODE_PATTERN = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`);

/** Returns the digits of a typed or pasted code. `text` may be a whole sentence from the email. */
export function extractCode(text: string): string {
  const asciiText = normalizeSignInCode(text);
  return (
    COMPLETE_CODE_PATTERN.exec(asciiText)?.[1] ?? asciiText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
