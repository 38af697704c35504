import { sql, type Generated } from 'kysely';

import type { Database } from '../database/database';
import { getImportedMediaKey, type ExpressionRepository, type ImportedGif } from './expression-repository';
import { MEDIA_VARIANTS, type MediaVariant } from './rendering/design';

export interface ExpressionTables {
  expressionMedia: { key: string; content: Buffer };
  importedGifs: ImportedGif & { revision: Generated<string> };
}

async function insertMedia(database: Database, key: string, content: Buffer): Promise<void> {
  await database
    .insertInto('expressionMedia')
    .values({ key, content })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export class PostgresExpressionRepository implements ExpressionRepository {
  constructor(private readonly database: Database) {}

  async findMedia(key: string): Promise<Buffer | undefined> {
    const row = await this.database
      .selectFrom('expressionMedia')
      .select('content')
      .where('key', '=', key)
      .executeTakeFirst();
    return row?.content;
  }

  async hasMedia(key: string): Promise<boolean> {
    const row = await this.database
      .selectFrom('expressionMedia')
      .select('key')
      .where('key', '=', key)
      .executeTakeFirst();
    return row !== undefined;
  }

  saveMedia(key: string, content: Buffer): Promise<void> {
    return insertMedia(this.database, key, content);
  }

  saveImportedGif(gif: ImportedGif, images: Record<MediaVariant, Buffer>): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      for (const variant of MEDIA_VARIANTS) {
        await insertMedia(transaction, getImportedMediaKey(gif.id, variant), images[variant]);
      }
      await transaction
        .insertInto('importedGifs')
        .values(gif)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet({ title: gif.title, tags: gif.tags, revision: sql`DEFAULT` }),
        )
        .execute();
    });
  }

  deleteImportedGif(id: string): Promise<boolean> {
    return this.database.transaction().execute(async (transaction) => {
      const mediaKeys = MEDIA_VARIANTS.map((variant) => getImportedMediaKey(id, variant));
      await transaction.deleteFrom('expressionMedia').where('key', 'in', mediaKeys).execute();
      const result = await transaction.deleteFrom('importedGifs').where('id', '=', id).executeTakeFirst();
      return result.numDeletedRows > 0;
    });
  }

  listImportedGifs(): Promise<ImportedGif[]> {
    return this.database
      .selectFrom('importedGifs')
      .select(['id', 'title', 'tags', 'width', 'height'])
      .orderBy('revision', 'desc')
      .execute();
  }

  async getImportRevision(): Promise<string> {
    const { revision } = await this.database
      .selectFrom('importedGifs')
      .select(sql<string>`concat(count(*), ':', sum(revision))`.as('revision'))
      .executeTakeFirstOrThrow();
    return revision;
  }
}
