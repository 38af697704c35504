import { getLanguage } from '@keyloom/engine/languages';
import {
  type Arrangement,
  type CustomLayout,
  getArrangements,
  getLetterRows,
  type KeyFrame,
  STANDARD_LAYOUT,
  swapKeys,
} from '@keyloom/engine/layout';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TestField } from '@/features/home/test-field';
import { LanguageChips } from '@/features/languages/language-chips';
import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { PreviewKey, type PreviewKeyProps } from '@/keyboard/keyboard-preview';
import { useAppServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ChipGroup } from '@/shared/ui/chip-group';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useShowToast } from '@/shared/ui/toast';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { CUSTOM_LAYOUTS_STORE } from '../custom-layouts-store';
import { FramedPreview } from '../framed-preview';
import { DraggableKey } from './draggable-key';

const ARRANGEMENT_NAMES: Record<Arrangement, string> = {
  qwerty: 'QWERTY',
  azerty: 'AZERTY',
  qwertz: 'QWERTZ',
  dvorak: 'Dvorak',
  colemak: 'Colemak',
};

export function LayoutDesignerScreen(): ReactElement {
  const { t } = useTranslation(['typing', 'common']);
  const { haptics } = useAppServices();
  const showToast = useShowToast();
  const store = usePersistedStore(CUSTOM_LAYOUTS_STORE);
  const [languageCode, setLanguageCode] = useState(usePersistedState(LANGUAGES_STORE).activeLanguages[0]);
  const [selectedKeyId, setSelectedKeyId] = useState<string | null>(null);
  const [frames] = useState(() => new Map<string, KeyFrame>());
  const language = getLanguage(languageCode);
  const customLayout = usePersistedState(CUSTOM_LAYOUTS_STORE)[languageCode] ?? STANDARD_LAYOUT;
  const layoutOptions = useMemo(() => ({ language, customLayout }), [language, customLayout]);
  const letterKeyIds = getLetterRows(language, customLayout).flat();
  const arrangements = getArrangements(language);

  function saveLayout(layout: CustomLayout): void {
    setSelectedKeyId(null);
    void store.update((layouts) => ({ ...layouts, [languageCode]: layout }));
  }

  /** An arrangement starts without swaps, so the user can get theirs back. */
  function selectArrangement(arrangement: Arrangement | null): void {
    saveLayout({ arrangement, swaps: [] });
    if (customLayout.swaps.length === 0) return;
    showToast({
      message: t('layout.swapsCleared'),
      action: { label: t('common:undo'), onPress: () => saveLayout(customLayout) },
    });
  }

  function swapTwoKeys(firstKeyId: string, secondKeyId: string): void {
    haptics.playSelection();
    saveLayout(swapKeys(language, customLayout, [firstKeyId, secondKeyId]));
  }

  function renderKey(keyProps: PreviewKeyProps): ReactElement {
    const keyId = keyProps.frame.key.id;
    if (!letterKeyIds.includes(keyId)) return <PreviewKey {...keyProps} />;
    return (
      <DraggableKey
        {...keyProps}
        frames={frames}
        isSelected={keyId === selectedKeyId}
        onPress={() => (selectedKeyId ? swapTwoKeys(selectedKeyId, keyId) : setSelectedKeyId(keyId))}
        onDragOver={setSelectedKeyId}
        onDrop={(targetKeyId) => swapTwoKeys(keyId, targetKeyId)}
      />
    );
  }

  const preview = (
    <>
      <LanguageChips
        value={languageCode}
        onChange={(code) => {
          setSelectedKeyId(null);
          setLanguageCode(code);
        }}
      />
      <FramedPreview layoutOptions={layoutOptions} renderKey={renderKey} />
    </>
  );
  const controls = (
    <>
      <Banner icon="swap-horizontal" message={t('layout.instructions')} />
      {arrangements.length > 0 && (
        <ChipGroup
          label={t('layout.arrangement')}
          options={[
            { value: null, label: t('layout.standard') },
            ...arrangements.map((value) => ({ value, label: ARRANGEMENT_NAMES[value] })),
          ]}
          value={customLayout.arrangement}
          onChange={selectArrangement}
        />
      )}
      <TestField />
      <Button
        label={t('layout.reset')}
        icon="restore"
        variant="secondary"
        isDisabled={customLayout.arrangement === null && customLayout.swaps.length === 0}
        onPress={() => selectArrangement(null)}
      />
    </>
  );
  return (
    <Screen width="wide" header={<StackHeader title={t('layout.title')} />}>
      <Panes start={preview} end={controls} />
    </Screen>
  );
}
