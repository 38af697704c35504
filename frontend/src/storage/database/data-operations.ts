import type { DataOperation, DataOperationType } from '../models/data-operation';
import { readCounter, writeCounter } from './counters';
import type { KeyboardDatabase } from './keyboard-database';

const OPERATION_STATEMENTS: Record<DataOperationType, string> = {
  clearLearnedData:
    'DELETE FROM learned_word; DELETE FROM bigram; DELETE FROM touch_offset; DELETE FROM blocked_word;',
  removeContactWords: `DELETE FROM learned_word WHERE source = 'contacts'; DELETE FROM bigram WHERE source = 'contacts';`,
  removeSmsWords: `DELETE FROM learned_word WHERE source = 'sms'; DELETE FROM bigram WHERE source = 'sms';`,
  clearRecents: `DELETE FROM expression WHERE list = 'recent';`,
  clearClips: 'DELETE FROM clip;',
};

/** Applies the operations that this database has not applied yet. Resolves to whether there were any. */
export async function applyOperations(
  database: KeyboardDatabase,
  operations: readonly DataOperation[],
): Promise<boolean> {
  if (operations.length === 0) return false;
  return database.write(async (connection) => {
    const lastNumber = await readCounter(connection, 'lastOperation');
    const pendingOperations = operations.filter(({ number }) => number > lastNumber);
    for (const { type, number } of pendingOperations) {
      // Before the commit, so that an interrupted removal is repeated with the operation.
      if (type === 'clearLearnedData') await database.removeQuarantinedFiles();
      await connection.execute(OPERATION_STATEMENTS[type]);
      await writeCounter(connection, 'lastOperation', number);
    }
    return pendingOperations.length > 0;
  });
}
