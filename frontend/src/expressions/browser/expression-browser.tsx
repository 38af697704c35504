import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExpressionAppearance } from '../appearance';
import type { CellHandlers } from '../grid/expression-cell';
import { ExpressionGrid, type GridHandle } from '../grid/expression-grid';
import type { GridSize } from '../grid/grid-layout';
import { CategoryBar } from './category-bar';
import type { BrowserContent } from './use-browser-content';

type ExpressionBrowserProps = CellHandlers & {
  content: BrowserContent;
  barHeight: number;
  /** The grid's size where the host knows it, which saves waiting a frame for the layout. */
  initialGridSize?: GridSize;
  /** Controls before and after the categories, in the same row. */
  barStart?: ReactNode;
  barEnd?: ReactNode;
  /** The id of the expression that is being sent. */
  busyId?: string | null;
  isScrollEnabled?: boolean;
};

/** A category bar above a grid of expressions, for the keyboard's panel and the app's screen. */
export function ExpressionBrowser(props: ExpressionBrowserProps): ReactElement {
  const {
    content,
    barHeight,
    initialGridSize,
    barStart,
    barEnd,
    busyId = null,
    isScrollEnabled = true,
    ...handlers
  } = props;
  const { StateMessage } = useExpressionAppearance();
  const { key, sections, state, categories, topics, onEndReached } = content;
  const gridRef = useRef<GridHandle>(null);
  const [gridSize, setGridSize] = useState(initialGridSize);
  const [visibleSectionId, setVisibleSectionId] = useState<string>();

  function showSection(sectionId: string): void {
    gridRef.current?.scrollToSection(sectionId);
    setVisibleSectionId(sectionId);
  }

  function updateGridSize({ width, height }: GridSize): void {
    if (width !== gridSize?.width || height !== gridSize.height) setGridSize({ width, height });
  }

  const selection = topics ?? { selectedId: visibleSectionId, onSelect: showSection };
  const hasCategories = categories.length > 0;
  return (
    <View style={styles.fill}>
      {(hasCategories || barStart) && (
        <View style={[styles.bar, { height: barHeight }]}>
          {barStart}
          {hasCategories && (
            <CategoryBar key={topics ? 'topics' : key} categories={categories} {...selection} />
          )}
          {barEnd}
        </View>
      )}
      <View
        testID="expression-content"
        style={styles.fill}
        onLayout={({ nativeEvent }) => updateGridSize(nativeEvent.layout)}
      >
        {state && <StateMessage {...state} />}
        {!state && gridSize && gridSize.width > 0 && (
          <ExpressionGrid
            key={key}
            ref={gridRef}
            sections={sections}
            size={gridSize}
            busyId={busyId}
            isScrollEnabled={isScrollEnabled}
            onSectionChange={setVisibleSectionId}
            onEndReached={onEndReached}
            {...handlers}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row' },
});
