import {
  RECENT_WORD_COUNT,
  type BigramPage,
  type LearnedVocabulary,
  type StoredWord,
  type TouchOffsetRow,
} from '@keyloom/engine/vocabulary';

import type { SqlConnection } from '@/services/sql-database';

import type { KeyboardDatabase } from './keyboard-database';
import { ANY_LANGUAGE } from './vocabulary-repository';

/** Hermes loads a page of this many words well within a frame. */
const WORD_PAGE_SIZE = 500;
/** The number of first words in a page of pairs. Finding a word's pairs scans one page. */
const BIGRAM_PAGE_SIZE = 1000;

// A page is one text, which crosses the native boundary faster than one object per row. With one max() in a
// query, SQLite takes the bare column `word` from the row that has that maximum.
const SELECT_WORD_PAGE = `
  SELECT max(lower_word) AS lastKey,
    json_group_array(json_object('word', word, 'count', total, 'isAccepted', json(is_accepted))) AS json
  FROM (
    SELECT lower_word, word, max(count), sum(count) AS total, iif(sum(is_accepted), 'true', 'false') AS is_accepted
    FROM learned_word WHERE lower_word > ? AND language IN (?, '${ANY_LANGUAGE}')
    GROUP BY lower_word ORDER BY lower_word LIMIT ${WORD_PAGE_SIZE})`;

const SELECT_BIGRAM_PAGE = `
  SELECT min(prev) AS firstKey, max(prev) AS lastKey, group_concat(line, '') AS text
  FROM (
    SELECT prev, char(10) || prev || ' ' || group_concat(next || ' ' || count, ' ') AS line
    FROM bigram WHERE prev > ? AND language = ?
    GROUP BY prev ORDER BY prev LIMIT ${BIGRAM_PAGE_SIZE})`;

// Imported words have no time of use.
const SELECT_RECENT_WORDS = `
  SELECT word FROM learned_word WHERE language IN (?, '${ANY_LANGUAGE}') AND last_used > 0
  ORDER BY last_used DESC LIMIT ${RECENT_WORD_COUNT}`;

const SELECT_BLOCKED_WORDS = 'SELECT word FROM blocked_word WHERE language = ?';

const SELECT_TOUCH_OFFSETS = `
  SELECT letter, sample_count AS sampleCount, sum_x AS sumX, sum_y AS sumY FROM touch_offset WHERE language = ?`;

async function selectWords(connection: SqlConnection, sql: string, language: string): Promise<string[]> {
  const rows = await connection.getAll<{ word: string }>(sql, [language]);
  return rows.map(({ word }) => word);
}

/** Runs `sql` with the previous page's `lastKey` as its first parameter, until that is NULL. */
async function forEachPage<Page extends { lastKey: string }>(
  connection: SqlConnection,
  sql: string,
  language: string,
  onPage: (page: Page) => void,
): Promise<void> {
  let lastKey = '';
  for (;;) {
    const [page] = await connection.getAll<Page | { lastKey: null }>(sql, [lastKey, language]);
    if (page.lastKey === null) return;
    onPage(page);
    lastKey = page.lastKey;
  }
}

/**
 * Fills a new vocabulary one page at a time. Touches run while SQLite reads the next page, and the vocabulary can
 * learn meanwhile: its saves queue behind this task, so no page includes them a second time.
 */
export function loadVocabulary(database: KeyboardDatabase, vocabulary: LearnedVocabulary): Promise<void> {
  const { language } = vocabulary;
  return database.read(async (connection) => {
    vocabulary.loadPage({
      blockedWords: await selectWords(connection, SELECT_BLOCKED_WORDS, language),
      touchOffsets: await connection.getAll<TouchOffsetRow>(SELECT_TOUCH_OFFSETS, [language]),
    });
    await forEachPage<{ lastKey: string; json: string }>(connection, SELECT_WORD_PAGE, language, ({ json }) =>
      vocabulary.loadPage({ words: JSON.parse(json) as StoredWord[] }),
    );
    vocabulary.loadPage({ recentWords: await selectWords(connection, SELECT_RECENT_WORDS, language) });
    for (const rowLanguage of [language, ANY_LANGUAGE]) {
      await forEachPage<BigramPage>(connection, SELECT_BIGRAM_PAGE, rowLanguage, (bigrams) =>
        vocabulary.loadPage({ bigrams }),
      );
    }
  });
}
