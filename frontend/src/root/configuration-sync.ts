import { AppState } from 'react-native';

import { AVATAR_GIFS_STORE } from '@/features/avatar/avatar-gifs-store';
import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { SAVED_TEXTS_STORE } from '@/features/shortcuts/saved-texts-store';
import { selectActiveTheme, THEME_STORE } from '@/features/themes/theme-store';
import { CUSTOM_LAYOUTS_STORE } from '@/features/typing/custom-layouts-store';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { writeKeyboardConfiguration } from '@/storage/keyboard-configuration';
import { OPERATIONS_STORE } from '@/storage/stores/operations-store';
import { TaskQueue } from '@/storage/task-queue';

import type { AppInstance } from './app-instance';

/** Writes the keyboard's configuration now and after every change to its sources. Returns the stop function. */
export function startConfigurationSync({
  services,
  stores,
}: Pick<AppInstance, 'services' | 'stores'>): () => void {
  const sources = {
    settings: stores.getStore(SETTINGS_STORE),
    themes: stores.getStore(THEME_STORE),
    languages: stores.getStore(LANGUAGES_STORE),
    savedTexts: stores.getStore(SAVED_TEXTS_STORE),
    customLayouts: stores.getStore(CUSTOM_LAYOUTS_STORE),
    avatarGifs: stores.getStore(AVATAR_GIFS_STORE),
    operations: stores.getStore(OPERATIONS_STORE),
  };
  const writeQueue = new TaskQueue();
  let revision = 0;
  let isWritePending = false;
  let hasWriteFailed = false;

  async function writeConfiguration(): Promise<void> {
    isWritePending = false;
    hasWriteFailed = false;
    // Taken from the clock, so that it keeps rising across launches without being stored.
    revision = Math.max(Date.now(), revision + 1);
    await writeKeyboardConfiguration(services.files, {
      formatVersion: 1,
      revision,
      settings: sources.settings.getState(),
      theme: selectActiveTheme(sources.themes.getState()),
      ...sources.languages.getState(),
      ...sources.savedTexts.getState(),
      customLayouts: sources.customLayouts.getState(),
      avatarGifs: sources.avatarGifs.getState(),
      operations: sources.operations.getState(),
    });
    services.changeNotifier.notify();
  }

  function scheduleWrite(): void {
    if (isWritePending) return;
    isWritePending = true;
    writeQueue.run(writeConfiguration).catch(() => {
      hasWriteFailed = true;
      stores.reportProblem('saveFailed');
    });
  }

  scheduleWrite();
  const unsubscribeFunctions = Object.values(sources).map((store) => store.subscribe(scheduleWrite));
  // The user frees up storage in another app.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && hasWriteFailed) scheduleWrite();
  });
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    subscription.remove();
  };
}
