import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from './tokens';
import { useColors } from './use-colors';

type ProgressBarProps = { label: string; /** From 0 to 1. */ progress: number };

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(100 * Math.min(1, Math.max(0, progress)));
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
