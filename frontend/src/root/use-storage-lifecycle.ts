import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { removeOrphanedImages } from '@/features/themes/theme-images';
import { useShowToast } from '@/shared/ui/toast';
import { applyOperations } from '@/storage/database/data-operations';
import { installBundledPack } from '@/storage/pack-files';
import { OPERATIONS_STORE } from '@/storage/stores/operations-store';

import type { AppInstance } from './app-instance';
import { startConfigurationSync } from './configuration-sync';

/** Keeps what the keyboard reads up to date, and tells the user about storage problems. */
export function useStorageLifecycle({ services, stores, database }: AppInstance): void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  useEffect(() => {
    function showLatestProblem(): void {
      const { latest } = stores.problems.getState();
      if (latest) showToast({ message: t(`storage.${latest}`), isError: true });
    }
    showLatestProblem();
    return stores.problems.subscribe(showLatestProblem);
  }, [stores, showToast, t]);

  useEffect(() => startConfigurationSync({ services, stores }), [services, stores]);

  useEffect(() => {
    // Finishes what the last launch left incomplete, such as a deletion that was saved but not applied.
    const operations = stores.getStore(OPERATIONS_STORE).getState();
    Promise.all([
      applyOperations(database, operations),
      installBundledPack(services),
      removeOrphanedImages(services.files, stores),
    ]).catch(() => stores.reportProblem('saveFailed'));
  }, [services, stores, database]);

  useEffect(() => {
    // iOS kills a process that is suspended while it holds a lock in the shared container.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void database.close();
    });
    return () => subscription.remove();
  }, [database]);
}
