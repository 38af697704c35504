import { foldForSearch, toLowerCase } from '@keyloom/engine/text';
import type { LearnedWordRow, VocabularyChanges, VocabularyRows } from '@keyloom/engine/vocabulary';

import type { SqlConnection } from '@/services/sql-database';

import type { KeyboardDatabase } from './keyboard-database';

export type WordSource = 'typed' | 'contacts' | 'sms';

/** The language of rows that every language loads, such as contact names. */
export const ANY_LANGUAGE = '*';

export const WORD_CONFLICT_ACTION = `UPDATE SET
  count = max(0, count + excluded.count),
  last_used = max(last_used, excluded.last_used),
  is_accepted = is_accepted OR excluded.is_accepted`;

export const BIGRAM_CONFLICT_ACTION = 'UPDATE SET count = count + excluded.count';

export const TOUCH_OFFSET_CONFLICT_ACTION = `UPDATE SET
  sample_count = sample_count + excluded.sample_count,
  sum_x = sum_x + excluded.sum_x,
  sum_y = sum_y + excluded.sum_y`;

/** Touches run between batches. Computing the search keys is what takes the time. */
const WORD_BATCH_SIZE = 500;

// Rows go in as one JSON array, which is one native call. SQLite's parser needs the WHERE.
const ADD_WORDS = `
  INSERT INTO learned_word (language, source, word, lower_word, search_key, count, last_used, is_accepted)
  SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
  FROM json_each(?) WHERE true ON CONFLICT DO ${WORD_CONFLICT_ACTION}`;

// Inserting in the order of the primary key halves the time of a large import.
const ADD_BIGRAMS = `
  INSERT INTO bigram (language, source, prev, next, count)
  SELECT ?, ?, value ->> 0 AS prev, value ->> 1 AS next, value ->> 2
  FROM json_each(?) ORDER BY prev, next ON CONFLICT DO ${BIGRAM_CONFLICT_ACTION}`;

const ADD_TOUCH_OFFSETS = `
  INSERT INTO touch_offset (language, letter, sample_count, sum_x, sum_y)
  SELECT ?, value ->> 'letter', value ->> 'sampleCount', value ->> 'sumX', value ->> 'sumY'
  FROM json_each(?) WHERE true ON CONFLICT DO ${TOUCH_OFFSET_CONFLICT_ACTION}`;

const ADD_BLOCKED_WORDS =
  'INSERT OR IGNORE INTO blocked_word (language, word) SELECT ?, value FROM json_each(?)';

const DELETE_EMPTY_ROWS = `
  DELETE FROM learned_word WHERE count <= 0 AND NOT is_accepted;
  DELETE FROM bigram WHERE count <= 0;`;

/** Deletes a word in every casing, language and source, with the bigrams that contain it. */
export async function deleteWordRows(connection: SqlConnection, lowerWord: string): Promise<void> {
  await connection.run('DELETE FROM learned_word WHERE lower_word = ?', [lowerWord]);
  await connection.run('DELETE FROM bigram WHERE prev = ? OR next = ?', [lowerWord, lowerWord]);
}

function toWordValues({ word, count, lastUsed, isAccepted }: LearnedWordRow, language: string): unknown[] {
  return [word, toLowerCase(word, language), foldForSearch(word), count, lastUsed, isAccepted];
}

async function addVocabularyRows(
  connection: SqlConnection,
  language: string,
  source: WordSource,
  { words, bigrams, touchOffsets, blockedWords }: VocabularyRows,
): Promise<void> {
  for (let start = 0; start < words.length; start += WORD_BATCH_SIZE) {
    const wordValues = words.slice(start, start + WORD_BATCH_SIZE).map((row) => toWordValues(row, language));
    await connection.run(ADD_WORDS, [language, source, JSON.stringify(wordValues)]);
  }
  const bigramValues = bigrams.map(({ prev, next, count }) => [prev, next, count]);
  await connection.run(ADD_BIGRAMS, [language, source, JSON.stringify(bigramValues)]);
  await connection.run(ADD_TOUCH_OFFSETS, [language, JSON.stringify(touchOffsets)]);
  await connection.run(ADD_BLOCKED_WORDS, [language, JSON.stringify(blockedWords)]);
  if ([...words, ...bigrams].some((row) => row.count <= 0)) await connection.execute(DELETE_EMPTY_ROWS);
}

/** Adds increments to the stored counts, so it cannot restore a word that the other process deleted. */
export function saveVocabularyChanges(
  database: KeyboardDatabase,
  language: string,
  changes: VocabularyChanges,
  source: WordSource = 'typed',
): Promise<void> {
  return database.write(async (connection) => {
    for (const lowerWord of changes.forgottenWords) await deleteWordRows(connection, lowerWord);
    await addVocabularyRows(connection, language, source, changes);
  });
}
