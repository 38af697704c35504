import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';

import { SPACING } from './tokens';

/** At a font scale of 1. */
const MIN_PANE_WIDTH = 290;

/** Whether `Panes` puts its two panes side by side. */
export function useHasTwoPanes(): boolean {
  const { contentWidth, isWide, fontScale } = useContentLayout('wide');
  return isWide && contentWidth >= 2 * MIN_PANE_WIDTH * fontScale;
}

type PanesProps = { start: ReactNode; end: ReactNode };

/** Two columns of a wide `Screen`, or one below the other where they do not fit. */
export function Panes({ start, end }: PanesProps): ReactElement {
  const hasTwoPanes = useHasTwoPanes();
  const paneStyle = [styles.stack, hasTwoPanes && styles.column];
  return (
    <View style={hasTwoPanes ? styles.row : styles.stack}>
      <View style={paneStyle}>{start}</View>
      <View style={paneStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
