import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToneRow } from '@/expressions/emoji/tone-picker';
import type { EmojiExpression } from '@/expressions/expression';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { SPACING } from '@/shared/ui/tokens';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { AppAppearanceProvider } from './app-appearance';

const SAMPLE_EMOJI: EmojiExpression = {
  type: 'emoji',
  label: '',
  text: '👋',
  baseText: '👋',
  personCount: 1,
};

/** Shows and changes the default skin tone. */
export function DefaultToneCard(): ReactElement {
  const { t } = useTranslation('expressions');
  const settingsStore = usePersistedStore(SETTINGS_STORE);
  const { skinTone } = usePersistedState(SETTINGS_STORE);
  return (
    <Card style={styles.card}>
      <AppText variant="label">{t('options.defaultTone')}</AppText>
      <AppAppearanceProvider>
        <ToneRow
          emoji={SAMPLE_EMOJI}
          selectedTone={skinTone}
          onSelect={(tone) => void settingsStore.update((settings) => ({ ...settings, skinTone: tone }))}
        />
      </AppAppearanceProvider>
      <AppText variant="small" color="secondaryText" isCentered style={styles.help}>
        {t('options.defaultToneHelp')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 0 },
  help: { paddingHorizontal: SPACING.md },
});
