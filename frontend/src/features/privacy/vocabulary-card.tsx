import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import { useWordCount } from './use-word-count';

export function VocabularyCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('privacy');
  const colors = useColors();
  const count = useWordCount();
  const countText = count === undefined ? undefined : t('wordCount', { count });
  useAnnouncement(countText);
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.promise}>
        <Icon name="shield-lock" color={colors.highlight} size={18} />
        <AppText variant="smallLabel" color="highlight" style={styles.promiseText}>
          {t('onDevice')}
        </AppText>
      </View>
      <AppText variant="title" color="onHero">
        {countText ?? ' '}
      </AppText>
      <AppText variant="small" color="onHeroSecondary">
        {t('explanation')}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.xxs, padding: SPACING.lg },
  promise: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  promiseText: { flexShrink: 1 },
});
