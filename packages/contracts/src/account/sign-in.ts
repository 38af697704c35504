import { z } from 'zod';

import { createSingleLineSchema } from '../api';
import { emailSchema } from './email';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

const MAX_LANGUAGE_LENGTH = 16;

// The zero digits of the Arabic-Indic, Extended Arabic-Indic, Devanagari, Bengali and full-width numerals.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits to ASCII, and drops spaces, hyphens and invisible format characters. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/[\s\p{Cf}-]/gu, '').replace(/\D/g, convertToAsciiDigit);
}

const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .regex(new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: createSingleLineSchema(0, MAX_LANGUAGE_LENGTH)
    .optional()
    .describe('The language of the mail, such as ar. English by default.'),
});

export const codeResponseSchema = z.object({ expiresAt: z.iso.datetime() });
export type CodeResponse = z.infer<typeof codeResponseSchema>;

export const verificationRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
