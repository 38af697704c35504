import { foldForSearch, toLowerCase } from '@keyloom/engine/text';
import type {
  LearnedBigramRow,
  LearnedWordRow,
  TouchOffsetRow,
  VocabularyChanges,
  VocabularyRows,
} from '@keyloom/engine/vocabulary';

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

// Rows go in as one JSON array: one native call, however many rows there are. SQLite's parser needs the WHERE.
const ADD_WORDS = `
  INSERT INTO learned_word (language, source, word, lower_word, search_key, count, last_used, is_accepted)
  SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
  FROM json_each(?) WHERE true ON CONFLICT DO ${WORD_CONFLICT_ACTION}`;

const ADD_BIGRAMS = `
  INSERT INTO bigram (language, source, prev, next, count)
  SELECT ?, ?, value ->> 'prev', value ->> 'next', value ->> 'count'
  FROM json_each(?) WHERE true ON CONFLICT DO ${BIGRAM_CONFLICT_ACTION}`;

const ADD_TOUCH_OFFSETS = `
  INSERT INTO touch_offset (language, letter, sample_count, sum_x, sum_y)
  SELECT ?, value ->> 'letter', value ->> 'sampleCount', value ->> 'sumX', value ->> 'sumY'
  FROM json_each(?) WHERE true ON CONFLICT DO ${TOUCH_OFFSET_CONFLICT_ACTION}`;

const ADD_BLOCKED_WORDS =
  'INSERT OR IGNORE INTO blocked_word (language, word) SELECT ?, value FROM json_each(?)';

const DELETE_EMPTY_ROWS = `
  DELETE FROM learned_word WHERE count <= 0 AND NOT is_accepted;
  DELETE FROM bigram WHERE count <= 0;`;

/** Selects the rows as one JSON text, which crosses the native boundary faster than one object per row. */
async function selectJsonRows<Row>(
  connection: SqlConnection,
  rowExpression: string,
  table: string,
  language: string,
): Promise<Row[]> {
  const [{ json }] = await connection.getAll<{ json: string }>(
    `SELECT json_group_array(${rowExpression}) AS json FROM ${table} WHERE language IN (?, ?)`,
    [language, ANY_LANGUAGE],
  );
  return JSON.parse(json) as Row[];
}

export function loadVocabulary(database: KeyboardDatabase, language: string): Promise<VocabularyRows> {
  return database.read(async (connection) => ({
    words: await selectJsonRows<LearnedWordRow>(
      connection,
      `json_object('word', word, 'count', count, 'lastUsed', last_used,
        'isAccepted', json(iif(is_accepted, 'true', 'false')))`,
      'learned_word',
      language,
    ),
    bigrams: await selectJsonRows<LearnedBigramRow>(
      connection,
      `json_object('prev', prev, 'next', next, 'count', count)`,
      'bigram',
      language,
    ),
    touchOffsets: await selectJsonRows<TouchOffsetRow>(
      connection,
      `json_object('letter', letter, 'sampleCount', sample_count, 'sumX', sum_x, 'sumY', sum_y)`,
      'touch_offset',
      language,
    ),
    blockedWords: await selectJsonRows<string>(connection, 'word', 'blocked_word', language),
  }));
}

/** Deletes a word in every casing, language and source, with the bigrams that contain it. */
export async function deleteWordRows(connection: SqlConnection, lowerWord: string): Promise<void> {
  await connection.run('DELETE FROM learned_word WHERE lower_word = ?', [lowerWord]);
  await connection.run('DELETE FROM bigram WHERE prev = ? OR next = ?', [lowerWord, lowerWord]);
}

function getLowerWord(word: string, language: string): string {
  return language === ANY_LANGUAGE ? word.toLowerCase() : toLowerCase(word, language);
}

async function addVocabularyRows(
  connection: SqlConnection,
  language: string,
  source: WordSource,
  { words, bigrams, touchOffsets, blockedWords }: VocabularyRows,
): Promise<void> {
  const wordValues = words.map(({ word, count, lastUsed, isAccepted }) => [
    word,
    getLowerWord(word, language),
    foldForSearch(word),
    count,
    lastUsed,
    isAccepted,
  ]);
  await connection.run(ADD_WORDS, [language, source, JSON.stringify(wordValues)]);
  await connection.run(ADD_BIGRAMS, [language, source, JSON.stringify(bigrams)]);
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
