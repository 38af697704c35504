import { createFifthRowPages, type FieldType, type LayoutOptions } from '@keyloom/engine/layout';
import { useMemo } from 'react';

import { getActiveLanguages, selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardState } from '../runtime/runtime-context';

type CurrentLayout = { options: LayoutOptions; pageCount: number; pageIndex: number };

/** The layout that the language, the field and the user's settings ask for. `pageCount` is 0 without a fifth row. */
export function useLayoutOptions(
  fieldType: FieldType,
  allowsFifthRow: boolean,
  isWide: boolean,
): CurrentLayout {
  const language = useKeyboardState(selectLanguage);
  const configuration = useKeyboardState((state) => state.configuration);
  const needsGlobeKey = useKeyboardState((state) => state.environment.needsGlobeKey);
  const savedPageIndex = useKeyboardState((state) => state.preferences.fifthRowPageIndex);
  const hasFifthRow = allowsFifthRow && configuration.settings.fifthRow;
  const recentEmoji = useKeyboardState((state) => (hasFifthRow ? state.recentEmoji : null));

  return useMemo(() => {
    const customKeys = [...configuration.customKeys].sort((a, b) => a.position - b.position);
    const pages = recentEmoji
      ? createFifthRowPages({
          language,
          recentEmoji: fieldType === 'password' ? [] : recentEmoji,
          customKeys: customKeys.filter(({ slot }) => slot === 'fifthRow'),
        })
      : [];
    const pageCount = pages.length;
    const pageIndex = savedPageIndex < pageCount ? savedPageIndex : 0;
    const options: LayoutOptions = {
      language,
      fieldType,
      hasGlobeKey: needsGlobeKey || getActiveLanguages(configuration).length > 1,
      isWide,
      fifthRow: pages[pageIndex],
      customLayout: configuration.customLayouts[language.code],
      longPressKeys: customKeys.flatMap(({ keyId, label, output }) =>
        keyId ? { keyId, label, output } : [],
      ),
    };
    return { options, pageCount, pageIndex };
  }, [configuration, fieldType, isWide, language, needsGlobeKey, savedPageIndex, recentEmoji]);
}
