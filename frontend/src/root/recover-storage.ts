import { applyOperations } from '@/storage/database/data-operations';
import { removeOrphanedFiles } from '@/storage/orphaned-files';
import { installBundledPack } from '@/storage/pack-files';
import { OPERATIONS_STORE } from '@/storage/stores/operations-store';

import type { AppInstance } from './app-instance';

/** Finishes what the last launch left incomplete, such as a deletion that was saved but not applied. */
export async function recoverStorage({ services, stores, database }: AppInstance): Promise<void> {
  await Promise.all([
    applyOperations(database, stores.getStore(OPERATIONS_STORE).getState()),
    installBundledPack(services),
    removeOrphanedFiles(services.files, stores),
  ]);
}
