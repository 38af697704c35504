import { sql, type SqlBool } from 'kysely';

import type { Database } from '../database/database';
import type {
  NewTheme,
  StoredTheme,
  ThemeListQuery,
  ThemeRepository,
  ThemeSummary,
} from './theme-repository';

const SUMMARY_COLUMNS = [
  'themes.id',
  'themes.name',
  'themes.status',
  'themes.createdAt',
  'themes.ratingSum',
  'themes.ratingCount',
  'themes.downloads',
  'themes.topRank',
  'themes.listingOrder',
] as const;

// As a subquery it runs once per returned row; a join could make the planner scan all users.
const CREATOR_NAME = sql<
  string | null
>`(SELECT display_name FROM users WHERE users.id = themes.creator_id)`.as('creatorName');

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5_000;

function createCursorCondition({ sort, after }: ThemeListQuery) {
  if (!after) return sql<SqlBool>`true`;
  if (sort === 'new') return sql<SqlBool>`listing_order < ${after.listingOrder}`;
  return sql<SqlBool>`(top_rank, listing_order) > (${after.topRank}, ${after.listingOrder})`;
}

function createPrefixCondition(prefix: string) {
  return sql<SqlBool>`strpos(search_text, ${` ${prefix}`}) > 0`;
}

function createSortOrder({ sort }: ThemeListQuery, table: string) {
  const listingOrder = sql.ref(`${table}.listingOrder`);
  return sort === 'new' ? sql`${listingOrder} DESC` : sql`${sql.ref(`${table}.topRank`)}, ${listingOrder}`;
}

export class PostgresThemeRepository implements ThemeRepository {
  constructor(private readonly database: Database) {}

  async hasThemes(): Promise<boolean> {
    return (await this.database.selectFrom('themes').select('id').limit(1).execute()).length > 0;
  }

  async createThemes(themes: readonly NewTheme[]): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      for (let start = 0; start < themes.length; start += INSERT_BATCH_SIZE) {
        await transaction
          .insertInto('themes')
          .values(themes.slice(start, start + INSERT_BATCH_SIZE))
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
    });
  }

  createTheme(theme: NewTheme, image: Uint8Array | null): Promise<string> {
    return this.database.transaction().execute(async (transaction) => {
      const { numInsertedOrUpdatedRows } = await transaction
        .insertInto('themes')
        .values(theme)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      if (!numInsertedOrUpdatedRows) {
        const earlierSubmission = await transaction
          .selectFrom('themes')
          .select('id')
          .where('creatorId', '=', theme.creatorId)
          .where('submissionKey', '=', theme.submissionKey)
          .executeTakeFirst();
        return earlierSubmission?.id ?? theme.id;
      }
      if (image) {
        await transaction.insertInto('themeImages').values({ themeId: theme.id, content: image }).execute();
      }
      return theme.id;
    });
  }

  findTheme(id: string): Promise<StoredTheme | undefined> {
    return this.selectThemes().where('id', '=', id).executeTakeFirst();
  }

  findThemes(ids: readonly string[]): Promise<StoredTheme[]> {
    return this.selectThemes()
      .where(sql<SqlBool>`id = ANY(${ids})`)
      .execute();
  }

  async findImage(id: string): Promise<Uint8Array | undefined> {
    const query = this.database.selectFrom('themeImages').select('content').where('themeId', '=', id);
    return (await query.executeTakeFirst())?.content;
  }

  listPublishedThemes(query: ThemeListQuery): Promise<ThemeSummary[]> {
    if (query.terms.length > 0) return this.searchThemes(query);
    return this.database
      .selectFrom('themes')
      .select([...SUMMARY_COLUMNS, CREATOR_NAME])
      .where('status', '=', 'published')
      .where(createCursorCondition(query))
      .orderBy(createSortOrder(query, 'themes'))
      .limit(query.limit)
      .execute();
  }

  listPendingThemes(limit: number): Promise<StoredTheme[]> {
    return this.selectThemes().where('status', '=', 'pending').orderBy('listingOrder').limit(limit).execute();
  }

  listCreatorThemes(creatorId: string): Promise<StoredTheme[]> {
    return this.selectThemes().where('creatorId', '=', creatorId).orderBy('listingOrder', 'desc').execute();
  }

  async acceptTheme(id: string): Promise<void> {
    await this.database
      .updateTable('themes')
      .set({ status: 'published', listingOrder: sql`DEFAULT` })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .execute();
  }

  async rejectTheme(id: string, reason: string): Promise<void> {
    await this.database
      .updateTable('themes')
      .set({ status: 'rejected', rejectionReason: reason })
      .where('id', '=', id)
      .execute();
  }

  async deleteTheme(id: string): Promise<void> {
    await this.database.deleteFrom('themes').where('id', '=', id).execute();
  }

  private selectThemes() {
    return this.database.selectFrom('themes').selectAll().select(CREATOR_NAME);
  }

  /** Walks the index entries of each prefix of the first term in sort order, and checks the other terms on each. */
  private searchThemes(query: ThemeListQuery): Promise<ThemeSummary[]> {
    const [firstTerm, ...otherTerms] = query.terms;
    const matches = this.database
      .selectFrom('themeTerms')
      .select('themeId')
      .where(({ and, or }) => and(otherTerms.map((term) => or(term.map(createPrefixCondition)))))
      .where(createCursorCondition(query))
      .orderBy(createSortOrder(query, 'themeTerms'))
      .limit(query.limit);
    const idArrays = firstTerm.map((prefix) => sql`ARRAY${matches.where('term', '=', prefix)}`);
    return this.database
      .selectFrom('themes')
      .select([...SUMMARY_COLUMNS, CREATOR_NAME])
      .where(sql<SqlBool>`id = ANY(${sql.join(idArrays, sql` || `)})`)
      .orderBy(createSortOrder(query, 'themes'))
      .limit(query.limit)
      .execute();
  }
}
