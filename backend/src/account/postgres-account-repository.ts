import type { Database } from '../database/database';
import type { Account, AccountRepository, StoredSession } from './account-repository';

const ACCOUNT_COLUMNS = ['id', 'email', 'displayName'] as const;

export class PostgresAccountRepository implements AccountRepository {
  constructor(private readonly database: Database) {}

  findOrCreateAccount(candidate: Account): Promise<Account> {
    return (
      this.database
        .insertInto('users')
        .values(candidate)
        // DO NOTHING would return no row for an existing account.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: candidate.email }))
        .returning(ACCOUNT_COLUMNS)
        .executeTakeFirstOrThrow()
    );
  }

  async updateDisplayName(userId: string, displayName: string): Promise<void> {
    await this.database.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  }

  async deleteAccount(userId: string): Promise<void> {
    await this.database.deleteFrom('users').where('id', '=', userId).execute();
  }

  async createSession(session: StoredSession): Promise<void> {
    await this.database.insertInto('sessions').values(session).execute();
  }

  findAccountBySession(tokenHash: string, now: Date): Promise<Account | undefined> {
    return this.database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(ACCOUNT_COLUMNS)
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    await this.database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  }
}
