import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/shared/clamp';
import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { RADIUS } from './tokens';
import { useColors } from './use-colors';

const ANNOUNCEMENT_STEP_PERCENT = 25;

type ProgressBarProps = { label: string; /** From 0 to 1. */ progress: number };

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(100 * clamp(progress, 0, 1));
  const announcedPercentage = percentage - (percentage % ANNOUNCEMENT_STEP_PERCENT);
  useAnnouncement(announcedPercentage === 0 ? label : `${announcedPercentage}%`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, height: 6 },
});
