import { type LanguagePack, openPack } from '@keyloom/engine/pack';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import type { AppServices } from '@/services';
import type { PersonalTextSource } from '@/services/personal-text';
import { useAppServices } from '@/services/services-context';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { saveVocabularyChanges } from '@/storage/database/vocabulary-repository';
import type { LanguageSelection } from '@/storage/models/language-selection';
import { readPackBytes } from '@/storage/pack-files';
import { requestOperation } from '@/storage/stores/operations-store';
import { usePersistedState, useStoreRegistry } from '@/storage/stores/store-hooks';

import { LEARNING_SOURCES_STORE, VOCABULARY_QUERY_KEY } from './learning-sources-store';
import { readSource } from './source-reader';

const REMOVAL_OPERATIONS = { contacts: 'removeContactWords', sms: 'removeSmsWords' } as const;

type LearningSource = {
  isEnabled: boolean;
  isDenied: boolean;
  hasFailed: boolean;
  /** From 0 to 1 while the source is being read, otherwise null. */
  progress: number | null;
  /** Asks for the permission, then reads the source. Reading it again replaces its words. */
  enable: () => void;
  /** Deletes the source's words. */
  disable: () => void;
};

async function openActivePacks(services: AppServices, selection: LanguageSelection): Promise<LanguagePack[]> {
  const packBytes = await Promise.all(
    selection.activeLanguages.map((code) => readPackBytes(services, code, selection.installedPacks)),
  );
  return packBytes.flatMap((bytes) => (bytes ? openPack(bytes) : []));
}

export function useLearningSource(source: PersonalTextSource): LearningSource {
  const services = useAppServices();
  const stores = useStoreRegistry();
  const database = useKeyboardDatabase();
  const queryClient = useQueryClient();
  const store = stores.getStore(LEARNING_SOURCES_STORE);
  const isEnabled = usePersistedState(LEARNING_SOURCES_STORE)[source];
  const [progress, setProgress] = useState(0);
  const [isDenied, setIsDenied] = useState(false);

  const isCancelled = (): boolean => !store.getState()[source];
  const saveIsEnabled = (value: boolean): Promise<boolean> =>
    store.update((state) => ({ ...state, [source]: value }));
  const removeWords = (): Promise<void> => requestOperation(stores, database, REMOVAL_OPERATIONS[source]);
  const refreshWords = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [VOCABULARY_QUERY_KEY] });

  async function importWords(): Promise<void> {
    setProgress(0);
    const packs =
      source === 'sms' ? await openActivePacks(services, stores.getStore(LANGUAGES_STORE).getState()) : [];
    const changesByLanguage = await readSource(services.personalText, source, {
      packs,
      onProgress: setProgress,
      isCancelled,
    });
    await removeWords();
    for (const [language, changes] of changesByLanguage) {
      if (!isCancelled()) await saveVocabularyChanges(database, language, changes, source);
    }
  }

  // An import outlives its screen. The scope runs a source's imports one at a time.
  const mutationKey = ['import', source];
  const importMutation = useMutation({
    mutationKey,
    scope: { id: source },
    mutationFn: importWords,
    onSettled: refreshWords,
  });
  const isImporting = useIsMutating({ mutationKey }) > 0;

  async function disable(): Promise<void> {
    // The removal is requested first, and a failure turns the switch back on, so no words stay behind an off switch.
    try {
      await Promise.all([removeWords(), saveIsEnabled(false)]);
    } catch {
      stores.reportProblem('saveFailed');
      await saveIsEnabled(true);
    }
    await refreshWords();
  }

  async function enable(): Promise<void> {
    const isGranted = await services.permissions.request(source);
    setIsDenied(!isGranted);
    if (isGranted && (await saveIsEnabled(true))) importMutation.mutate();
    if (!isGranted && isEnabled) await disable();
  }

  return {
    isEnabled,
    isDenied,
    hasFailed: isEnabled && importMutation.isError,
    progress: isEnabled && isImporting ? progress : null,
    enable: () => void enable(),
    disable: () => void disable(),
  };
}
