import type { Database } from '../database/database';
import type { Account, AccountRepository, StoredSession } from './account-repository';

const ACCOUNT_COLUMNS = ['id', 'email', 'displayName'] as const;
/** Deleting a rating rewrites its theme's search terms, so thousands would exceed the operation timeout. */
const RATING_BATCH_SIZE = 100;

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

  async deleteAccount(userId: string): Promise<void> {
    let hasRatings = true;
    while (hasRatings) hasRatings = (await this.deleteRatingBatch(userId)) > 0;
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

  /** Returns the number of ratings deleted. Locking their themes in ID order keeps two deletions from deadlocking. */
  private deleteRatingBatch(userId: string): Promise<number> {
    return this.database.transaction().execute(async (transaction) => {
      const ratedThemeIds = transaction
        .selectFrom('themeRatings')
        .select('themeId')
        .where('userId', '=', userId)
        .limit(RATING_BATCH_SIZE);
      const themes = await transaction
        .selectFrom('themes')
        .select('id')
        .where('id', 'in', ratedThemeIds)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      if (themes.length === 0) return 0;
      const themeIds = themes.map(({ id }) => id);
      await transaction
        .deleteFrom('themeRatings')
        .where('userId', '=', userId)
        .where('themeId', 'in', themeIds)
        .execute();
      return themes.length;
    });
  }
}
