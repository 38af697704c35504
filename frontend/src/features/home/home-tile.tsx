import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import type { IconName } from '@/shared/ui/icon';
import { TintedIcon } from '@/shared/ui/tinted-icon';
import { SPACING, type Tint } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';

export type HomeTileProps = {
  title: string;
  summary: string;
  icon: IconName;
  tint: Tint;
  onPress: () => void;
};

export function HomeTile({ title, summary, icon, tint, onPress }: HomeTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <TintedIcon name={icon} tint={tint} size={36} />
        <AppText variant="smallLabel" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 2,
    minHeight: 124,
    paddingEnd: SPACING.xs,
    paddingStart: 11,
    paddingVertical: SPACING.sm,
  },
  title: { flexGrow: 1, marginTop: 6 },
});
