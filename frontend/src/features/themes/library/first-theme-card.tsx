import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { SPACING } from '@/shared/ui/tokens';

/** The empty state of the user's own themes. */
export function FirstThemeCard(): ReactElement {
  const { t } = useTranslation('themes');
  const navigation = useNavigation();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="heading" color="onHero">
          {t('library.emptyTitle')}
        </AppText>
        <AppText color="onHeroSecondary">{t('library.emptyMessage')}</AppText>
      </View>
      <Button
        label={t('library.emptyAction')}
        icon="palette-outline"
        variant="highlight"
        isCompact
        onPress={() => navigation.navigate('ThemeEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', marginBottom: SPACING.xs, padding: SPACING.lg },
  texts: { gap: SPACING.xxs },
});
