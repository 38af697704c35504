import type { Language } from '@keyloom/engine/languages';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/services/services-context';
import { useShowToast } from '@/shared/ui/toast';
import { MAX_ACTIVE_LANGUAGES } from '@/storage/models/language-selection';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { canEnableAnother, disableLanguage, enableLanguage, moveLanguage } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';
import { usePackManager } from './pack-manager-context';
import { useLanguageName } from './use-language-name';

type LanguageActions = {
  install: () => void;
  enable: () => void;
  disable: () => void;
  moveTo: (index: number) => void;
};

export function useLanguageActions({ code }: Language): LanguageActions {
  const { t } = useTranslation('languages');
  const showToast = useShowToast();
  const store = usePersistedStore(LANGUAGES_STORE);
  const bundledCode = useAppServices().bundledPack.code;
  const packManager = usePackManager();
  const name = useLanguageName()(code);

  /** A new language's row moves to the top of the list, often out of view, so a toast says where it went. */
  async function installPack(): Promise<void> {
    const wasInstalled = code in store.getState().installedPacks;
    await packManager.installPack(code);
    const { activeLanguages, installedPacks } = store.getState();
    if (wasInstalled || !(code in installedPacks)) return;
    showToast({
      message: t(activeLanguages.includes(code) ? 'installed.active' : 'installed.inactive', { name }),
    });
  }

  return {
    install: () => void installPack(),
    enable() {
      if (canEnableAnother(store.getState()))
        void store.update((state) => enableLanguage(state, code, bundledCode));
      else showToast({ message: t('limitReached', { limit: MAX_ACTIVE_LANGUAGES }), isError: true });
    },
    disable: () => void store.update((state) => disableLanguage(state, code, bundledCode)),
    moveTo: (index) => void store.update((state) => moveLanguage(state, code, index)),
  };
}
