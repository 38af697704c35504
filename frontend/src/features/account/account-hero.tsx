import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { Icon, type IconName } from '@/shared/ui/icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

/** At a font scale of 1. With less room, the text moves below the emblem. */
const TEXT_MIN_WIDTH = 140;

type AccountHeroProps = { icon: IconName; title: string; message: string; children?: ReactNode };

export function AccountHero({ icon, title, message, children }: AccountHeroProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const colors = useColors();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.emblem, { backgroundColor: colors.highlight }]}>
          <Icon name={icon} color={colors.onHighlight} size={28} />
        </View>
        <View style={[styles.texts, { minWidth: TEXT_MIN_WIDTH * fontScale }]}>
          <AppText role="heading" variant="section" color="onHero">
            {title}
          </AppText>
          <AppText variant="small" color="onHeroSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  emblem: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
  texts: { flex: 1, gap: 2 },
});
