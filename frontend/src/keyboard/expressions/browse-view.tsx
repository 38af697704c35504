import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpressionBrowser } from '@/expressions/browser/expression-browser';
import type { BrowserView, ExpressionTab } from '@/expressions/browser/tabs';
import type { BrowserContent } from '@/expressions/browser/use-browser-content';
import type { CellHandlers } from '@/expressions/grid/expression-cell';

import { PanelBackspaceButton } from '../panels/panel-backspace-button';
import type { PanelProps } from '../panels/panel-props';
import { useKeyboardStyle } from '../runtime/runtime-context';
import { QueryField } from '../search/query-field';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { getPanelLayout, PANEL_PADDING } from './panel-layout';
import { PanelTabs } from './panel-tabs';

const SEARCH_BUTTON_WIDTH = 100;

type BrowseViewProps = CellHandlers & {
  size: PanelProps;
  content: BrowserContent;
  view: BrowserView;
  query: string;
  busyId: string | null;
  isScrollEnabled: boolean;
  onSelectTab: (tab: ExpressionTab) => void;
  onEditQuery: () => void;
  onClearQuery: () => void;
  onOpenComposer: () => void;
};

function ComposerButton({ showsLabel, onPress }: { showsLabel: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation('animation');
  const buttonProps = { icon: 'creation', label: t('title'), onPress } as const;
  if (!showsLabel) return <KeyboardIconButton {...buttonProps} />;
  return (
    <View style={styles.composerButton}>
      <KeyboardButton variant="secondary" {...buttonProps} />
    </View>
  );
}

/** The panel while its keys are hidden: search field, categories, grid and tabs. */
export function BrowseView(props: BrowseViewProps): ReactElement {
  const { size, content, view, query, onSelectTab, onEditQuery, onClearQuery, onOpenComposer, onLongPress } =
    props;
  const { t } = useTranslation('expressions');
  const { panel } = useKeyboardStyle();
  const { isCompact, hasSearchRow, hasSingleBar, barHeight } = getPanelLayout(size);
  const hasCategories = content.categories.length > 0;
  const gridTop = hasSearchRow && hasCategories ? 2 * barHeight : barHeight;
  const gridHeight = size.height - gridTop - (hasSingleBar ? 0 : barHeight);

  const reportLongPress = useCallback<CellHandlers['onLongPress']>(
    (expression, frame, touchX) =>
      onLongPress(
        expression,
        { ...frame, left: frame.left + PANEL_PADDING, top: frame.top + gridTop },
        touchX,
      ),
    [onLongPress, gridTop],
  );

  function renderSearch(): ReactElement {
    const isFullWidth = hasSearchRow || !hasCategories;
    if (!isFullWidth && isCompact) {
      return (
        <KeyboardIconButton
          icon="magnify"
          label={t('search.short')}
          onPress={onEditQuery}
          testID="query-field"
        />
      );
    }
    return (
      <View style={[styles.search, isFullWidth ? styles.fill : { width: SEARCH_BUTTON_WIDTH }]}>
        <QueryField
          query={query}
          placeholder={t(isFullWidth && view !== 'avatar' ? 'search.placeholder' : 'search.short')}
          onPress={onEditQuery}
          onClear={onClearQuery}
        />
      </View>
    );
  }

  const composerButton = (view === 'avatar' || view === 'gif') && (
    <ComposerButton showsLabel={view === 'avatar' && !isCompact} onPress={onOpenComposer} />
  );
  const tabs = (
    <PanelTabs view={view} showsIcons={isCompact} isStretched={!hasSingleBar} onSelect={onSelectTab} />
  );
  return (
    <View style={styles.container}>
      {hasSearchRow && (
        <View style={[styles.bar, { height: barHeight }]}>
          {renderSearch()}
          {composerButton}
        </View>
      )}
      <ExpressionBrowser
        content={content}
        barHeight={barHeight}
        initialGridSize={{ width: size.width - 2 * PANEL_PADDING, height: gridHeight }}
        barStart={
          !hasSearchRow && (
            <>
              {hasSingleBar && tabs}
              {hasSingleBar && <View style={[styles.divider, { backgroundColor: panel.divider }]} />}
              {renderSearch()}
              {composerButton}
            </>
          )
        }
        barEnd={hasSingleBar && <PanelBackspaceButton />}
        busyId={props.busyId}
        isScrollEnabled={props.isScrollEnabled}
        onPress={props.onPress}
        onLongPress={reportLongPress}
      />
      {!hasSingleBar && (
        <View style={[styles.bar, { height: barHeight }]}>
          {tabs}
          <PanelBackspaceButton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, paddingHorizontal: PANEL_PADDING },
  bar: { alignItems: 'center', flexDirection: 'row' },
  search: { alignSelf: 'stretch', flexDirection: 'row', marginHorizontal: 3 },
  composerButton: { marginHorizontal: 3 },
  divider: { height: 20, marginLeft: 10, marginRight: 4, width: 1 },
});
