import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { TintedIcon } from './tinted-icon';
import { SPACING, type Tint } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

// Where the window's width divided by the font scale is less, the text needs the icon's space.
const ICON_MIN_WINDOW_WIDTH = 250;

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: Tint;
  /** Replaces the tinted icon. */
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can hold controls. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Truncates the title and the subtitle, for texts that users wrote. */
  maxLineCount?: number;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tint = 'blue',
  leading,
  trailing,
  onPress,
  isDestructive = false,
  maxLineCount,
  testID,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isIconVisible = icon && width / fontScale >= ICON_MIN_WINDOW_WIDTH;
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row} testID={testID}>
      <Container style={styles.content} onPress={onPress}>
        {leading ?? (isIconVisible && <TintedIcon name={icon} tint={isDestructive ? 'pink' : tint} />)}
        <View style={styles.texts}>
          <AppText variant="label" color={isDestructive ? 'danger' : 'text'} numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="secondaryText" numberOfLines={maxLineCount}>
              {subtitle}
            </AppText>
          )}
        </View>
        {onPress && trailing === undefined && <Icon name="chevron-right" color={colors.control} />}
      </Container>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 1 },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xxs },
});
