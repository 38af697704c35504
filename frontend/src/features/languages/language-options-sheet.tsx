import { getDefaultTheme } from '@keyloom/contracts/theme';
import type { Language } from '@keyloom/engine/languages';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CUSTOM_LAYOUTS_STORE } from '@/features/typing/custom-layouts-store';
import { KeyboardPreview } from '@/keyboard/keyboard-preview';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { RADIUS } from '@/shared/ui/tokens';
import { useIsDarkMode } from '@/shared/ui/use-colors';
import { useConfirm } from '@/shared/ui/use-confirm';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { LANGUAGES_STORE } from './languages-store';
import { usePackManager } from './pack-manager-context';
import { useLanguageActions } from './use-language-actions';
import { useLanguageName } from './use-language-name';
import { useLanguagePack } from './use-language-pack';

type LanguageOptionsSheetProps = { language: Language; onClose: () => void };

export function LanguageOptionsSheet({ language, onClose }: LanguageOptionsSheetProps): ReactElement {
  const { t } = useTranslation('languages');
  const packManager = usePackManager();
  const { requestConfirmation, confirmationContent } = useConfirm();
  const { install, enable, disable, moveTo } = useLanguageActions(language);
  const { status, isInstalled, isActive, isBundled, wordCount } = useLanguagePack(language.code, undefined);
  const { activeLanguages } = usePersistedState(LANGUAGES_STORE);
  const customLayout = usePersistedState(CUSTOM_LAYOUTS_STORE)[language.code];
  const layoutOptions = useMemo(() => ({ language, customLayout }), [language, customLayout]);
  const name = useLanguageName()(language.code);
  const theme = getDefaultTheme(useIsDarkMode());
  const { isShort } = useContentLayout();
  const index = activeLanguages.indexOf(language.code);

  function runAndClose(action: () => void): () => void {
    return () => {
      action();
      onClose();
    };
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await packManager.removePack(language.code);
  }

  const canDisable = isActive && activeLanguages.length > 1;
  const canDownload = !isInstalled && status !== 'downloading';
  const canEnable = isInstalled && !isActive;
  const canRemove = isInstalled && !isBundled;
  const hasOptions = canEnable || canDisable || canRemove;
  return (
    <Sheet isVisible title={name} onClose={onClose} replacement={confirmationContent}>
      {!isShort && <KeyboardPreview theme={theme} layoutOptions={layoutOptions} style={styles.preview} />}
      <AppText variant="small" color="secondaryText" isCentered>
        {t('options.wordCount', { count: wordCount })}
      </AppText>
      {canDownload && (
        <Button label={t('options.download')} icon="tray-arrow-down" onPress={runAndClose(install)} />
      )}
      {hasOptions && (
        <ListGroup>
          {canEnable && (
            <ListRow title={t('options.enable')} icon="plus" trailing={null} onPress={runAndClose(enable)} />
          )}
          {index > 0 && (
            <ListRow
              title={t('options.moveUp')}
              icon="arrow-up"
              trailing={null}
              onPress={runAndClose(() => moveTo(index - 1))}
            />
          )}
          {isActive && index < activeLanguages.length - 1 && (
            <ListRow
              title={t('options.moveDown')}
              icon="arrow-down"
              trailing={null}
              onPress={runAndClose(() => moveTo(index + 1))}
            />
          )}
          {canDisable && (
            <ListRow
              title={t('options.disable')}
              icon="keyboard-off-outline"
              tint="amber"
              trailing={null}
              onPress={runAndClose(disable)}
            />
          )}
          {canRemove && (
            <ListRow
              title={t('options.remove')}
              icon="trash-can-outline"
              isDestructive
              trailing={null}
              onPress={confirmRemoval}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.medium },
});
