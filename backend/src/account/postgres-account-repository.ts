import { sql } from 'kysely';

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

  async hasAccount(userId: string): Promise<boolean> {
    return (
      (await this.database.selectFrom('users').select('id').where('id', '=', userId).execute()).length > 0
    );
  }

  async updateDisplayName(userId: string, displayName: string): Promise<void> {
    await this.database.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  }

  deleteAccount(userId: string): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      // The cascade changes these themes in no fixed order, in which two deletions would deadlock.
      await sql`
        SELECT FROM themes WHERE id IN (
          SELECT theme_id FROM theme_ratings WHERE user_id = ${userId}
          UNION SELECT id FROM themes WHERE creator_id = ${userId}
        ) ORDER BY id FOR NO KEY UPDATE`.execute(transaction);
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    });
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
