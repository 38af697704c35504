import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_THEMES } from '@/features/themes/built-in-themes';
import { ThemePreview } from '@/features/themes/theme-preview';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { RADIUS, SPACING } from '@/shared/ui/tokens';

const THEME_INDEXES = { enable: 0, switch: 1 };

export function WelcomeCard({ stepName }: { stepName: keyof typeof THEME_INDEXES }): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Card variant="hero" style={styles.card}>
      <View>
        <AppText variant="section" color="highlight" isCentered>
          {t(`welcome.${stepName}.title`)}
        </AppText>
        <AppText variant="small" color="onHeroSecondary" isCentered>
          {t(`welcome.${stepName}.message`)}
        </AppText>
      </View>
      <View style={styles.preview}>
        <ThemePreview theme={BUILT_IN_THEMES[THEME_INDEXES[stepName]]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  preview: { borderRadius: RADIUS.medium, maxWidth: 480, overflow: 'hidden', width: '100%' },
});
