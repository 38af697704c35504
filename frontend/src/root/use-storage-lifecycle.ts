import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/shared/ui/toast';

import type { AppInstance } from './app-instance';
import { startConfigurationSync } from './configuration-sync';
import { recoverStorage } from './recover-storage';

/** Keeps what the keyboard reads up to date, and tells the user about storage problems. */
export function useStorageLifecycle(instance: AppInstance): void {
  const { stores, database } = instance;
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

  useEffect(() => startConfigurationSync(instance), [instance]);

  useEffect(() => {
    recoverStorage(instance).catch(() => instance.stores.reportProblem('saveFailed'));
  }, [instance]);

  useEffect(() => {
    // iOS kills a process that is suspended while it holds a lock in the shared container.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void database.close();
    });
    return () => subscription.remove();
  }, [database]);
}
