import { foldForSearch } from '@keyloom/engine/text';

import type { KeyboardDatabase } from './keyboard-database';
import { deleteWordRows, type WordSource } from './vocabulary-repository';

/** One word of the user's list: its rows of every casing, language and source together. */
export type ListedWord = {
  /** The word's identity in the list. */
  lowerWord: string;
  /** The most used casing. */
  word: string;
  count: number;
  sources: WordSource[];
};

type WordQuery = { search: string; limit: number; offset?: number };

// Only the page's words get their casing and sources. The search reads every row, which the index would only slow.
// With one max() in the query, SQLite takes the bare column `word` from the row that has that maximum.
const SELECT_WORDS = `
  WITH page AS (
    SELECT lower_word, instr(search_key, ?1) = 1 AS is_prefix, sum(count) AS total
    FROM learned_word NOT INDEXED WHERE instr(search_key, ?1) > 0
    GROUP BY lower_word ORDER BY is_prefix DESC, total DESC, lower_word LIMIT ?2 OFFSET ?3)
  SELECT lower_word AS lowerWord, word, max(count), total AS count, group_concat(DISTINCT source) AS sources
  FROM page JOIN learned_word USING (lower_word)
  GROUP BY lower_word ORDER BY is_prefix DESC, total DESC, lower_word`;

/** Words that contain `search`, ignoring case and accents: prefix matches first, then the most used. */
export async function listWords(
  database: KeyboardDatabase,
  { search, limit, offset = 0 }: WordQuery,
): Promise<ListedWord[]> {
  const rows = await database.read((connection) =>
    connection.getAll<Omit<ListedWord, 'sources'> & { sources: string }>(SELECT_WORDS, [
      foldForSearch(search.trim()),
      limit,
      offset,
    ]),
  );
  return rows.map(({ lowerWord, word, count, sources }) => ({
    lowerWord,
    word,
    count,
    sources: sources.split(',') as WordSource[],
  }));
}

/** The number of distinct learned words, in one source or in all. */
export async function countWords(database: KeyboardDatabase, source?: WordSource): Promise<number> {
  const [{ wordCount }] = await database.read((connection) =>
    connection.getAll<{ wordCount: number }>(
      'SELECT count(DISTINCT lower_word) AS wordCount FROM learned_word WHERE ?1 IS NULL OR source = ?1',
      [source ?? null],
    ),
  );
  return wordCount;
}

export function deleteWord(database: KeyboardDatabase, lowerWord: string): Promise<void> {
  return database.write((connection) => deleteWordRows(connection, lowerWord));
}
