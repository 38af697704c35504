import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';

type PageIndicatorProps = { pageCount: number; pageIndex: number; centerY: number };

const MARK_HEIGHT = 3;

/** Marks in the gap under the fifth row, which show that the row pages sideways. */
export function PageIndicator({ pageCount, pageIndex, centerY }: PageIndicatorProps): ReactElement {
  const { strip } = useKeyboardStyle();
  return (
    <View style={[styles.row, { top: centerY - MARK_HEIGHT / 2 }]}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.mark, { backgroundColor: strip.text }, index === pageIndex && styles.currentMark]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  mark: { width: 5, height: MARK_HEIGHT, borderRadius: MARK_HEIGHT / 2, opacity: 0.3 },
  currentMark: { width: 14, opacity: 0.65 },
});
