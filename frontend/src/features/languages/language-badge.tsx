import type { Language } from '@keyloom/engine/languages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { RADIUS } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type LanguageBadgeProps = { language: Language; isActive: boolean };

export function LanguageBadge({ language, isActive }: LanguageBadgeProps): ReactElement {
  const colors = useColors();
  const label = language.code.split('-')[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: isActive ? colors.hero : colors.primarySoft }]}
    >
      <AppText variant="smallLabel" color={isActive ? 'highlight' : 'primary'} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.small,
    height: 38,
    justifyContent: 'center',
    width: 38,
  },
});
