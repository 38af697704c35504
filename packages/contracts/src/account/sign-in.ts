import { z } from 'zod';

import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

// RFC 5321 limits a path to 256 octets, including its angle brackets.
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email, 'must be an email address')
  .regex(/@.+\./, 'must have a dot in its domain');

const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeResponseSchema = z.object({ expiresAt: z.iso.datetime() });
export type CodeResponse = z.infer<typeof codeResponseSchema>;

export const verificationRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
