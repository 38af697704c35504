import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToneRow } from '@/expressions/emoji/tone-picker';
import type { EmojiExpression } from '@/expressions/expression';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useKeyboardDatabase } from '@/storage/database/database-context';
import { requestOperation } from '@/storage/stores/operations-store';
import { usePersistedState, usePersistedStore, useStoreRegistry } from '@/storage/stores/store-hooks';

const SAMPLE_EMOJI: EmojiExpression = {
  type: 'emoji',
  label: '',
  text: '👋',
  baseText: '👋',
  personCount: 1,
};

type OptionsSheetProps = { onRecentsCleared: () => Promise<void>; onClose: () => void };

export function OptionsSheet({ onRecentsCleared, onClose }: OptionsSheetProps): ReactElement {
  const { t } = useTranslation('expressions');
  const stores = useStoreRegistry();
  const database = useKeyboardDatabase();
  const settingsStore = usePersistedStore(SETTINGS_STORE);
  const { skinTone } = usePersistedState(SETTINGS_STORE);
  const showToast = useShowToast();
  const { requestConfirmation, confirmationSheet } = useConfirm();

  async function clearRecents(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('options.clearTitle'),
      message: t('options.clearMessage'),
      confirmLabel: t('options.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    try {
      await requestOperation(stores, database, 'clearRecents');
      await onRecentsCleared();
      showToast({ message: t('options.cleared') });
    } catch {
      stores.reportProblem('saveFailed');
    }
  }

  return (
    <Sheet isVisible title={t('options.title')} onClose={onClose}>
      <Card style={styles.toneCard}>
        <AppText variant="label">{t('options.defaultTone')}</AppText>
        <ToneRow
          emoji={SAMPLE_EMOJI}
          selectedTone={skinTone}
          onSelect={(tone) => void settingsStore.update((settings) => ({ ...settings, skinTone: tone }))}
        />
        <AppText variant="small" color="secondaryText" isCentered style={styles.help}>
          {t('options.defaultToneHelp')}
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="clock-remove-outline"
          title={t('options.clearRecents')}
          subtitle={t('options.clearRecentsHelp')}
          isDestructive
          onPress={() => void clearRecents()}
        />
      </ListGroup>
      {confirmationSheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toneCard: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 0 },
  help: { paddingHorizontal: SPACING.md },
});
