import type { KeyboardDatabase } from './keyboard-database';

const MAX_RECENTS_PER_TYPE = 40;

export type ExpressionType = 'emoji' | 'art' | 'gif' | 'sticker' | 'avatar';
export type ExpressionList = 'recent' | 'favorite';
export type ExpressionKey = { type: ExpressionType; value: string };
export type RecentExpression = ExpressionKey & { id: number; /** Epoch milliseconds. */ usedAt: number };

/** Most recent first. */
export function listExpressions(
  database: KeyboardDatabase,
  list: ExpressionList,
): Promise<RecentExpression[]> {
  return database.read((connection) =>
    connection.getAll<RecentExpression>(
      'SELECT id, type, value, used_at AS usedAt FROM expression WHERE list = ? ORDER BY used_at DESC, id DESC',
      [list],
    ),
  );
}

/** Puts the expression first in the list. Recents beyond the limit are dropped; favourites never are. */
export function addExpression(
  database: KeyboardDatabase,
  list: ExpressionList,
  { type, value }: ExpressionKey,
): Promise<void> {
  return database.write(async (connection) => {
    await connection.run(
      'INSERT OR REPLACE INTO expression (list, type, value, used_at) VALUES (?, ?, ?, ?)',
      [list, type, value, Date.now()],
    );
    await connection.run(
      `DELETE FROM expression WHERE id IN (
         SELECT id FROM expression WHERE list = 'recent' AND type = ?
         ORDER BY used_at DESC, id DESC LIMIT -1 OFFSET ?)`,
      [type, MAX_RECENTS_PER_TYPE],
    );
  });
}

export function removeExpression(
  database: KeyboardDatabase,
  list: ExpressionList,
  { type, value }: ExpressionKey,
): Promise<void> {
  return database.write((connection) =>
    connection.run('DELETE FROM expression WHERE list = ? AND type = ? AND value = ?', [list, type, value]),
  );
}

/** The variant that the user last picked for each base emoji. */
export async function loadEmojiTones(database: KeyboardDatabase): Promise<Record<string, string>> {
  const rows = await database.read((connection) =>
    connection.getAll<{ base: string; variant: string }>('SELECT base, variant FROM emoji_tone', []),
  );
  return Object.fromEntries(rows.map(({ base, variant }) => [base, variant]));
}

export function saveEmojiTone(database: KeyboardDatabase, base: string, variant: string): Promise<void> {
  return database.write((connection) =>
    connection.run('INSERT OR REPLACE INTO emoji_tone (base, variant) VALUES (?, ?)', [base, variant]),
  );
}
