import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { Session, User } from '@keyloom/contracts/account';

import type { AppDependencies, AppSettings } from '../dependencies';
import { addMilliseconds, DAY_MS } from '../durations';
import { computeSha256 } from '../hashing';
import type { Account } from './account-repository';
import { formatStoredEmail } from './email-address';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

function createUser(account: Account, settings: AppSettings): User {
  return {
    ...account,
    email: formatStoredEmail(account.email),
    isModerator: settings.moderatorEmails.includes(account.email),
  };
}

/** Starts a session for a verified `email`, and creates its account on the first sign-in. */
export async function startSession(dependencies: AppDependencies, email: string): Promise<Session> {
  const { repositories, settings, getCurrentTime } = dependencies;
  const account = await repositories.accounts.findOrCreateAccount({
    id: randomUUID(),
    email,
    // The display name is public, so it reveals nothing of the email.
    displayName: `Creator ${randomInt(1_000, 10_000)}`,
  });
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await repositories.accounts.createSession({
    tokenHash: computeSha256(token),
    userId: account.id,
    expiresAt: addMilliseconds(getCurrentTime(), SESSION_LIFETIME_MS),
  });
  return { token, user: createUser(account, settings) };
}

export async function findSessionUser(dependencies: AppDependencies, token: string): Promise<User | null> {
  const { repositories, settings, getCurrentTime } = dependencies;
  const account = await repositories.accounts.findAccountBySession(computeSha256(token), getCurrentTime());
  return account ? createUser(account, settings) : null;
}

export function endSession({ repositories }: AppDependencies, token: string): Promise<void> {
  return repositories.accounts.deleteSession(computeSha256(token));
}
