import type { Account, AccountRepository, StoredSession } from '@keyloom/backend/account/account-repository';

import { deleteExpiredEntries } from '../delete-expired-entries';

export class InMemoryAccountRepository implements AccountRepository {
  private readonly accounts = new Map<string, Account>();
  private readonly sessions = new Map<string, StoredSession>();
  private readonly deletionListeners: ((userId: string) => void)[] = [];

  /** Stands in for a join on the `users` table. */
  getAccount(userId: string): Account | undefined {
    return this.accounts.get(userId);
  }

  /** Stands in for `ON DELETE CASCADE`. */
  addDeletionListener(listener: (userId: string) => void): void {
    this.deletionListeners.push(listener);
  }

  async findOrCreateAccount(candidate: Account): Promise<Account> {
    const account = [...this.accounts.values()].find(({ email }) => email === candidate.email) ?? candidate;
    this.accounts.set(account.id, account);
    return account;
  }

  async hasAccount(userId: string): Promise<boolean> {
    return this.accounts.has(userId);
  }

  async updateDisplayName(userId: string, displayName: string): Promise<void> {
    const account = this.accounts.get(userId);
    if (account) this.accounts.set(userId, { ...account, displayName });
  }

  async deleteAccount(userId: string): Promise<void> {
    this.accounts.delete(userId);
    for (const listener of this.deletionListeners) listener(userId);
  }

  async createSession(session: StoredSession): Promise<void> {
    this.sessions.set(session.tokenHash, session);
  }

  async findAccountBySession(tokenHash: string, now: Date): Promise<Account | undefined> {
    const session = this.sessions.get(tokenHash);
    return session && session.expiresAt > now ? this.accounts.get(session.userId) : undefined;
  }

  async deleteSession(tokenHash: string): Promise<void> {
    this.sessions.delete(tokenHash);
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    deleteExpiredEntries(this.sessions, now);
  }
}
