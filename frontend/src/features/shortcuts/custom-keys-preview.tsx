import { getLanguage } from '@keyloom/engine/languages';
import { createFifthRowPages, isLetterKey, type LayoutOptions } from '@keyloom/engine/layout';
import type { ReactElement } from 'react';

import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { CUSTOM_LAYOUTS_STORE } from '@/features/typing/custom-layouts-store';
import { FramedPreview } from '@/features/typing/framed-preview';
import { SelectableKey } from '@/features/typing/selectable-key';
import { PreviewKey, type PreviewKeyProps } from '@/keyboard/keyboard-preview';
import { usePersistedState } from '@/storage/stores/store-hooks';

import type { CustomKeyDraft } from './saved-text-rules';

type CustomKeysPreviewProps = {
  customKeys: readonly CustomKeyDraft[];
  /** Defaults to the first active language. */
  languageCode?: string;
  /** Lets the user pick a letter key. */
  selection?: { keyId: string | null; onSelect: (keyId: string) => void };
};

export function CustomKeysPreview({
  customKeys,
  languageCode,
  selection,
}: CustomKeysPreviewProps): ReactElement {
  const [firstLanguageCode] = usePersistedState(LANGUAGES_STORE).activeLanguages;
  const language = getLanguage(languageCode ?? firstLanguageCode);
  const fifthRowKeys = customKeys.filter(({ slot }) => slot === 'fifthRow');
  const pages = createFifthRowPages({ language, recentEmoji: [], customKeys: fifthRowKeys });
  const layoutOptions: LayoutOptions = {
    language,
    customLayout: usePersistedState(CUSTOM_LAYOUTS_STORE)[language.code],
    fifthRow: fifthRowKeys.length > 0 ? pages[pages.length - 1] : undefined,
    longPressKeys: customKeys.flatMap(({ slot, keyId, label, output }) =>
      slot === 'longPress' && keyId ? { keyId, label, output } : [],
    ),
  };

  function renderKey(keyProps: PreviewKeyProps): ReactElement {
    const { key } = keyProps.frame;
    if (!selection || !isLetterKey(key) || key.id.startsWith('fifth-')) return <PreviewKey {...keyProps} />;
    return (
      <SelectableKey
        {...keyProps}
        isSelected={key.id === selection.keyId}
        onPress={() => selection.onSelect(key.id)}
      />
    );
  }

  return <FramedPreview layoutOptions={layoutOptions} showsHints renderKey={selection && renderKey} />;
}
