import type { Database } from '../database/database';
import type { StoredReport, ThemeFeedbackRepository } from './theme-repository';

export class PostgresThemeFeedbackRepository implements ThemeFeedbackRepository {
  constructor(private readonly database: Database) {}

  setRating(themeId: string, userId: string, stars: number): Promise<void> {
    return this.writeToTheme(themeId, (transaction) =>
      transaction
        .insertInto('themeRatings')
        .values({ themeId, userId, stars })
        .onConflict((conflict) => conflict.columns(['themeId', 'userId']).doUpdateSet({ stars }))
        .execute(),
    );
  }

  async findRating(themeId: string, userId: string): Promise<number | undefined> {
    const rating = await this.database
      .selectFrom('themeRatings')
      .select('stars')
      .where('themeId', '=', themeId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    return rating?.stars;
  }

  recordDownload(themeId: string, clientHash: string): Promise<void> {
    return this.writeToTheme(themeId, async (transaction) => {
      const { numInsertedOrUpdatedRows } = await transaction
        .insertInto('themeDownloads')
        .values({ themeId, clientHash })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      if (!numInsertedOrUpdatedRows) return;
      await transaction
        .updateTable('themes')
        .set((expression) => ({ downloads: expression('downloads', '+', 1) }))
        .where('id', '=', themeId)
        .execute();
    });
  }

  saveReport(report: StoredReport): Promise<void> {
    const { themeId, reason, details } = report;
    return this.writeToTheme(themeId, (transaction) =>
      transaction
        .insertInto('themeReports')
        .values(report)
        .onConflict((conflict) =>
          conflict.columns(['themeId', 'clientHash']).doUpdateSet({ reason, details }),
        )
        .execute(),
    );
  }

  listReports(limit: number): Promise<StoredReport[]> {
    return this.database.selectFrom('themeReports').selectAll().orderBy('createdAt').limit(limit).execute();
  }

  async deleteReports(themeId: string): Promise<void> {
    await this.database.deleteFrom('themeReports').where('themeId', '=', themeId).execute();
  }

  /** Runs `write` while the theme's row is locked, so a concurrent withdrawal cannot break a foreign key. */
  private writeToTheme(themeId: string, write: (transaction: Database) => Promise<unknown>): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      const lockQuery = transaction
        .selectFrom('themes')
        .select('id')
        .where('id', '=', themeId)
        .forNoKeyUpdate();
      if (await lockQuery.executeTakeFirst()) await write(transaction);
    });
  }
}
