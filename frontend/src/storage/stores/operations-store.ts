import { z } from 'zod';

import { applyOperations } from '../database/data-operations';
import type { KeyboardDatabase } from '../database/keyboard-database';
import { type DataOperation, dataOperationSchema, type DataOperationType } from '../models/data-operation';
import type { StoreDefinition } from './persisted-store';
import type { StoreRegistry } from './store-registry';

/** The latest operation of each type. An earlier one of the same type is redundant. */
export const OPERATIONS_STORE: StoreDefinition<DataOperation[]> = {
  name: 'data-operations',
  version: 1,
  schema: z.array(dataOperationSchema),
  initialState: [],
};

/** Deletes from the shared database now, and from the iOS keyboard's private one when it next opens. */
export async function requestOperation(
  stores: StoreRegistry,
  database: KeyboardDatabase,
  type: DataOperationType,
): Promise<void> {
  const store = stores.getStore(OPERATIONS_STORE);
  const isSaved = await store.update((operations) => {
    // The clock keeps numbers rising even if this store was reset while a database was not.
    const number = Math.max(Date.now(), ...operations.map((operation) => operation.number + 1));
    return [...operations.filter((operation) => operation.type !== type), { number, type }];
  });
  if (!isSaved) throw new Error(`Operation "${type}" could not be saved`);
  await applyOperations(database, store.getState());
}
