import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** `isRow` puts the icon beside the text, for a tile as wide as the screen. */
export function HomeTile({
  title,
  summary,
  icon,
  tint,
  onPress,
  isRow,
}: HomeTileProps & { isRow: boolean }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={[styles.card, isRow && styles.row]}>
        <TintedIcon name={icon} tint={tint} size={36} />
        <View style={styles.texts}>
          <AppText variant="smallLabel" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    minHeight: 124,
    paddingEnd: SPACING.xs,
    paddingStart: 11,
    paddingVertical: SPACING.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: 0 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { flexGrow: 1 },
});
