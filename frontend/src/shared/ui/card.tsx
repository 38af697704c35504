import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

type CardProps = ViewProps & { variant?: 'surface' | 'hero' };

export function Card({ variant = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const appearance =
    variant === 'hero'
      ? [styles.hero, { backgroundColor: colors.hero }]
      : [styles.surface, { backgroundColor: colors.surface, borderColor: colors.border }];
  return <View style={[styles.card, appearance, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  surface: { borderRadius: RADIUS.medium, borderWidth: 1 },
  hero: { borderRadius: RADIUS.large },
});
