import type { SqlConnection, SqlDatabase } from '@/services/sql-database';

import type { DataOperation } from '../models/data-operation';
import { readCounter, writeCounter } from './counters';
import { applyOperations } from './data-operations';
import { KeyboardDatabase } from './keyboard-database';
import {
  BIGRAM_CONFLICT_ACTION,
  TOUCH_OFFSET_CONFLICT_ACTION,
  WORD_CONFLICT_ACTION,
} from './vocabulary-repository';

const MERGED_TABLES = [
  {
    table: 'learned_word',
    columns: ['language', 'word', 'lower_word', 'search_key', 'source', 'count', 'last_used', 'is_accepted'],
    conflictAction: WORD_CONFLICT_ACTION,
  },
  {
    table: 'bigram',
    columns: ['language', 'prev', 'next', 'source', 'count'],
    conflictAction: BIGRAM_CONFLICT_ACTION,
  },
  {
    table: 'touch_offset',
    columns: ['language', 'letter', 'sample_count', 'sum_x', 'sum_y'],
    conflictAction: TOUCH_OFFSET_CONFLICT_ACTION,
  },
  { table: 'blocked_word', columns: ['language', 'word'], conflictAction: 'NOTHING' },
  {
    table: 'expression',
    columns: ['list', 'type', 'value', 'used_at'],
    conflictAction: 'UPDATE SET used_at = max(used_at, excluded.used_at)',
  },
  {
    table: 'emoji_tone',
    columns: ['base', 'variant'],
    conflictAction: 'UPDATE SET variant = excluded.variant',
  },
  { table: 'preference', columns: ['name', 'json'], conflictAction: 'UPDATE SET json = excluded.json' },
];

async function copyRows(source: SqlConnection, target: SqlConnection): Promise<void> {
  for (const { table, columns, conflictAction } of MERGED_TABLES) {
    const [{ rowsJson }] = await source.getAll<{ rowsJson: string }>(
      `SELECT json_group_array(json_array(${columns.join()})) AS rowsJson FROM ${table}`,
      [],
    );
    await target.run(
      `INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
       ON CONFLICT DO ${conflictAction}`,
      [rowsJson],
    );
  }
}

/** A private database that replaced a corrupt one must not repeat the ids of its predecessor. */
async function initializeMergeId(source: SqlConnection): Promise<void> {
  if ((await readCounter(source, 'mergeId')) === 0) await writeCounter(source, 'mergeId', Date.now());
}

/**
 * Moves what the iOS keyboard stored without Full Access into the shared database. Both databases record the id
 * of the last merge, so a merge that was interrupted after the copy does not add its counts twice.
 */
export async function mergePrivateDatabase(
  sqlDatabase: SqlDatabase,
  sharedDatabase: KeyboardDatabase,
  operations: readonly DataOperation[],
): Promise<void> {
  if (!(await sqlDatabase.exists('private'))) return;
  const privateDatabase = new KeyboardDatabase(sqlDatabase, { location: 'private' });
  try {
    await applyOperations(privateDatabase, operations);
    await applyOperations(sharedDatabase, operations);
    await privateDatabase.write(initializeMergeId);
    await privateDatabase.write(async (source) => {
      const mergeId = (await readCounter(source, 'mergeId')) + 1;
      await sharedDatabase.write(async (target) => {
        if ((await readCounter(target, 'mergeId')) === mergeId) return;
        await copyRows(source, target);
        await writeCounter(target, 'mergeId', mergeId);
      });
      await source.execute(MERGED_TABLES.map(({ table }) => `DELETE FROM ${table};`).join(''));
      await writeCounter(source, 'mergeId', mergeId);
    });
  } finally {
    await privateDatabase.close();
  }
}
