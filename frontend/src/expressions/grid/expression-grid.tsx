import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { clamp } from '@/shared/clamp';

import type { CellHandlers } from './expression-cell';
import { findRowIndex, layOutGrid, type GridRow, type GridSection, type GridSize } from './grid-layout';
import { GridRowView } from './grid-row-view';

/** Rows within this share of the grid's height above and below it stay mounted: two screens in all. */
const OVERSCAN = 0.4;

export type GridHandle = { scrollToSection(sectionId: string): void };

type ExpressionGridProps = CellHandlers & {
  ref: Ref<GridHandle>;
  sections: readonly GridSection[];
  size: GridSize;
  busyId: string | null;
  isScrollEnabled: boolean;
  onSectionChange: (sectionId: string) => void;
  onEndReached?: () => void;
};

function findSectionTop(rows: readonly GridRow[], sectionId: string): number | undefined {
  return rows.find((row) => row.sectionId === sectionId)?.top;
}

/**
 * A virtualised grid. Every row's position is known, so a jump mounts its target rows at once, whereas
 * `FlatList` fills them in batches and keeps its first screen mounted.
 */
export function ExpressionGrid(props: ExpressionGridProps): ReactElement {
  const {
    ref,
    sections,
    size,
    busyId,
    isScrollEnabled,
    onSectionChange,
    onEndReached,
    onPress,
    onLongPress,
  } = props;
  const rows = useMemo(() => layOutGrid(sections, size), [sections, size]);
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorRef = useRef({ sectionId: sections[0].id, sectionTop: 0, offset: 0 });
  // The top of the first visible row: it changes once a row, not on every scroll event.
  const [windowTop, setWindowTop] = useState(0);
  // The first frame has only the visible rows.
  const overscan = useDeferredValue(OVERSCAN, 0);

  const lastRow = rows[rows.length - 1];
  const topRow = rows[findRowIndex(rows, windowTop)];
  const firstIndex = findRowIndex(rows, windowTop - overscan * size.height);
  const lastIndex = findRowIndex(rows, windowTop + topRow.height + (1 + overscan) * size.height - 1);

  function trackOffset(offset: number): void {
    // One point of tolerance: a scroll position is rounded to device pixels.
    const { sectionId, top } = rows[findRowIndex(rows, offset + 1)];
    anchorRef.current = { sectionId, sectionTop: findSectionTop(rows, sectionId) ?? 0, offset };
    setWindowTop(top);
  }

  function scrollToOffset(offset: number): void {
    const reachableOffset = clamp(offset, 0, lastRow.top + lastRow.height - size.height);
    scrollViewRef.current?.scrollTo({ y: reachableOffset, animated: false });
    trackOffset(reachableOffset);
  }

  const reportLongPress = useCallback<CellHandlers['onLongPress']>(
    (expression, frame, touchX) =>
      onLongPress(expression, { ...frame, top: frame.top - anchorRef.current.offset }, touchX),
    [onLongPress],
  );

  useImperativeHandle(ref, () => ({
    scrollToSection: (sectionId) => scrollToOffset(findSectionTop(rows, sectionId) ?? 0),
  }));

  // When rows are added above, as by a new recent, the visible cells stay under the user's finger.
  const keepAnchorInView = useEffectEvent(() => {
    const { sectionId, sectionTop, offset } = anchorRef.current;
    const newSectionTop = findSectionTop(rows, sectionId) ?? sectionTop;
    if (newSectionTop !== sectionTop) scrollToOffset(offset + newSectionTop - sectionTop);
  });
  useLayoutEffect(() => keepAnchorInView(), [rows]);

  useEffect(() => onSectionChange(topRow.sectionId), [onSectionChange, topRow.sectionId]);

  const isEndMounted = lastIndex === rows.length - 1;
  useEffect(() => {
    if (isEndMounted) onEndReached?.();
  }, [isEndMounted, onEndReached]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="expression-grid"
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ height: lastRow.top + lastRow.height }}
      onScroll={(event) => trackOffset(event.nativeEvent.contentOffset.y)}
    >
      {rows.slice(firstIndex, lastIndex + 1).map((row) => (
        <View key={row.key} style={[styles.row, { top: row.top, height: row.height }]}>
          <GridRowView row={row} busyId={busyId} onPress={onPress} onLongPress={reportLongPress} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', width: '100%' },
});
