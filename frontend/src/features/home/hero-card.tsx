import { getDefaultTheme } from '@keyloom/contracts/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemePreview } from '@/features/themes/theme-preview';
import { selectActiveTheme, THEME_STORE } from '@/features/themes/theme-store';
import type { KeyboardStatus } from '@/services/keyboard-setup';
import { useKeyboardStatus } from '@/shared/hooks/use-keyboard-status';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { DARK_COLORS, RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors, useIsDarkMode } from '@/shared/ui/use-colors';
import { usePersistedState } from '@/storage/stores/store-hooks';

function getStatusName(status: KeyboardStatus | undefined): 'on' | 'notEnabled' | 'notSelected' {
  if (!status || status.isSelected) return 'on';
  return status.isEnabled ? 'notSelected' : 'notEnabled';
}

type HeroCardProps = {
  /** Puts the preview below the text, where there is no room beside it. */
  isStacked: boolean;
  isLarge: boolean;
};

export function HeroCard({ isStacked, isLarge }: HeroCardProps): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const colors = useColors();
  const statusName = getStatusName(useKeyboardStatus());
  const isOn = statusName === 'on';
  const statusColor = isOn ? colors.highlight : DARK_COLORS.warning;
  const activeTheme = selectActiveTheme(usePersistedState(THEME_STORE));
  const defaultTheme = getDefaultTheme(useIsDarkMode());

  return (
    <Card variant="hero" style={[!isStacked && styles.row, isLarge && styles.large]}>
      <View style={[styles.texts, !isStacked && styles.textColumn]}>
        <View style={styles.status}>
          <Icon name={isOn ? 'check-circle' : 'alert-circle'} color={statusColor} size={16} />
          <AppText variant="smallLabel" style={[styles.statusText, { color: statusColor }]}>
            {t(`hero.${statusName}`)}
          </AppText>
        </View>
        <AppText variant={isLarge ? 'title' : 'section'} color="onHero" numberOfLines={2}>
          {activeTheme?.name ?? t('hero.systemTheme')}
        </AppText>
        <Button
          label={t(isOn ? 'hero.changeTheme' : 'hero.finishSetup')}
          variant="highlight"
          isCompact
          onPress={() =>
            isOn ? navigation.navigate('Tabs', { screen: 'Themes' }) : navigation.navigate('Setup')
          }
          style={styles.button}
        />
      </View>
      <View style={[styles.preview, !isStacked && styles.previewColumn]}>
        <ThemePreview theme={activeTheme ?? defaultTheme} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  large: { padding: SPACING.xxl },
  texts: { alignItems: 'flex-start', gap: SPACING.xxs },
  textColumn: { flex: 4, minWidth: 136 },
  status: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  statusText: { flexShrink: 1 },
  button: { marginTop: SPACING.xxs },
  preview: { borderRadius: RADIUS.small, overflow: 'hidden' },
  previewColumn: { flex: 5, maxWidth: 480 },
});
