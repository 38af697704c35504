import type { Theme } from '@keyloom/contracts/theme';
import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/services/services-context';
import { useIsDarkMode } from '@/shared/ui/use-colors';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { usePublishing } from '../publishing/use-publishing';
import { createOwnTheme, createUniqueName, isEditableInPlace } from '../theme-copies';
import { getImageName, removeUnusedImage } from '../theme-images';
import { findTheme, THEME_STORE, upsertTheme } from '../theme-store';
import { createStarterAppearance } from './design-choices';

type ThemeDraft = {
  draft: Theme;
  hasChanges: boolean;
  changeDraft(changes: Partial<Theme>): void;
  /** Stores the draft and applies it to the keyboard. Resolves to false when the write failed. */
  saveDraft(): Promise<boolean>;
};

/** Edits the theme with `themeId`, a copy of it if it is not editable in place, or else a new theme. */
export function useThemeDraft(themeId: string | undefined): ThemeDraft {
  const { t } = useTranslation('themes');
  const { files, crypto } = useAppServices();
  const store = usePersistedStore(THEME_STORE);
  const { getStatus } = usePublishing();
  const isDarkMode = useIsDarkMode();

  const [initialDraft] = useState(() => {
    const { themes } = store.getState();
    const source = findTheme(store.getState(), themeId);
    if (source && isEditableInPlace(source, getStatus(source))) return source;
    const name = source
      ? createUniqueName(source.name, [source, ...themes])
      : createUniqueName(t('editor.defaultName'), themes);
    return createOwnTheme(source ?? createStarterAppearance(isDarkMode), crypto.createUuid(), name);
  });
  const [draft, changeDraft] = useReducer(
    (current: Theme, changes: Partial<Theme>) => ({ ...current, ...changes }),
    initialDraft,
  );
  const [usedImageNames] = useState(() => new Set<string | undefined>());
  const imageName = getImageName(draft);

  useEffect(() => void usedImageNames.add(imageName), [usedImageNames, imageName]);
  // Closing the editor removes the photos that were replaced or discarded.
  useEffect(
    () => () => usedImageNames.forEach((name) => void removeUnusedImage(files, store.getState(), name)),
    [usedImageNames, files, store],
  );

  return {
    draft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    changeDraft,
    saveDraft: () => store.update((state) => ({ ...upsertTheme(state, draft), themeId: draft.id })),
  };
}
