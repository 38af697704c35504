import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { RADIUS, SPACING, type Tone } from './tokens';
import { useColors } from './use-colors';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} color={colors[tone]} size={14} />}
      <AppText variant="smallLabel" color={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.xxs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
