import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  type Session,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@keyloom/contracts/account';

import type { AppDependencies } from '../dependencies';
import { addMilliseconds, MINUTE_MS } from '../durations';
import { HttpError } from '../http/http-error';
import { startSession } from './sessions';
import { composeSignInMail } from './sign-in-mail';

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Uses scrypt because a fast hash of one million possible codes is reversed in under a second. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, HASH_BYTE_COUNT)).toString('base64url');
}

function createExpiredCodeError(): HttpError {
  return new HttpError(400, 'code_expired', 'email has no unexpired, unused code. Request a new code.');
}

/** Mails a new code, which replaces any earlier one, and returns its expiry time. */
export async function sendSignInCode(
  dependencies: AppDependencies,
  email: string,
  language?: string,
): Promise<Date> {
  const { repositories, mailer, getCurrentTime } = dependencies;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT).toString('base64url');
  const codeHash = await hashCode(code, salt);
  const expiresAt = addMilliseconds(getCurrentTime(), SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);

  await repositories.signInCodes.replaceCode({ email, codeHash, salt, attemptCount: 0, expiresAt });
  await mailer.sendMail(composeSignInMail(email, code, language));
  return expiresAt;
}

export async function verifySignInCode(
  dependencies: AppDependencies,
  email: string,
  code: string,
): Promise<Session> {
  const { signInCodes } = dependencies.repositories;
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const storedCode = await signInCodes.recordAttempt(email);
  if (!storedCode || storedCode.expiresAt <= dependencies.getCurrentTime()) throw createExpiredCodeError();
  if (storedCode.attemptCount > MAX_SIGN_IN_CODE_ATTEMPTS) {
    throw new HttpError(
      400,
      'code_attempts_exceeded',
      `A code allows ${MAX_SIGN_IN_CODE_ATTEMPTS} attempts. Request a new code.`,
    );
  }

  const codeHash = await hashCode(code, storedCode.salt);
  if (codeHash !== storedCode.codeHash) {
    throw new HttpError(400, 'code_incorrect', 'code does not match the latest code sent to email.');
  }
  if (!(await signInCodes.consumeCode(email, codeHash))) throw createExpiredCodeError();
  return startSession(dependencies, email);
}
