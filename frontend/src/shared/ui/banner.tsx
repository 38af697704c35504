import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline message. Screen readers announce every tone but `primary`, which is for hints. */
export function Banner({ message, tone = 'primary', icon, action }: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(tone === 'primary' ? undefined : message);
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={colors[tone]} size={20} />
      <View style={styles.content}>
        <AppText variant="small">{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.medium, flexDirection: 'row', gap: 10, padding: 14 },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 11,
  },
});
