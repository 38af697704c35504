import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { EXPRESSION_TABS, type ExpressionTab } from '@/expressions/browser/tabs';
import type { SearchResults } from '@/expressions/browser/use-search-results';
import { getExpressionId, type Expression } from '@/expressions/expression';
import { ExpressionCell, type CellHandlers } from '@/expressions/grid/expression-cell';
import { getCellKind } from '@/expressions/grid/grid-layout';
import { useExpressionLabels } from '@/expressions/use-expression-labels';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';

const GLYPH_CELL_SIZE = 44;
const FACE_CELL_WIDTH = 112;
/** A narrower row, as beside the field of a short keyboard, has room for one group only. */
const MULTIPLE_GROUPS_MINIMUM_WIDTH = 240;
const GROUP_TYPES: readonly ExpressionTab[] = ['emoji', 'gif', 'sticker'];

type ResultRowProps = CellHandlers & {
  query: string;
  results: SearchResults;
  /** The tab that the search started from. Its matches come first and get the most room. */
  firstTab: ExpressionTab;
  height: number;
  busyId: string | null;
  onShowAll: () => void;
};

function getCellSize(expression: Expression, rowHeight: number): { width: number; height: number } {
  const kind = getCellKind(expression);
  if (kind === 'face') return { width: FACE_CELL_WIDTH, height: Math.min(GLYPH_CELL_SIZE, rowHeight) };
  const size = kind === 'emoji' || kind === 'symbol' ? Math.min(GLYPH_CELL_SIZE, rowHeight) : rowHeight;
  return { width: size, height: size };
}

/** Art and avatar GIFs are listed only when the search started from their tab, or nothing else matches. */
function listMatchedTypes(matches: SearchResults['matches'], firstTab: ExpressionTab): ExpressionTab[] {
  const hasMatches = (type: ExpressionTab) => matches[type].length > 0;
  const types = [...new Set([firstTab, ...GROUP_TYPES])].filter(hasMatches);
  return types.length > 0 ? types : EXPRESSION_TABS.filter(hasMatches);
}

/** The matches above the keys while a search is typed: one group for each type, each scrolling by itself. */
export function ResultRow(props: ResultRowProps): ReactElement {
  const { query, results, firstTab, height, busyId, onShowAll, ...handlers } = props;
  const { t } = useTranslation(['expressions', 'common']);
  const { panel } = useKeyboardStyle();
  const { getLabel } = useExpressionLabels();
  const { matches, catalogue } = results;
  const hasQuery = query.trim() !== '';
  const [width, setWidth] = useState(Infinity);
  const isNarrow = width < MULTIPLE_GROUPS_MINIMUM_WIDTH;
  const types = hasQuery ? listMatchedTypes(matches, firstTab).slice(0, isNarrow ? 1 : undefined) : [];
  const showsStatus = hasQuery && catalogue.status !== 'ready' && !(isNarrow && types.length > 0);
  const measureRow = (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width);

  if (types.length === 0 && !showsStatus) {
    return (
      <View style={styles.row} onLayout={measureRow}>
        <KeyboardText numberOfLines={2} style={[styles.hint, { color: panel.secondaryText }]}>
          {hasQuery ? t('search.emptyTitle', { query: query.trim() }) : t('search.hint')}
        </KeyboardText>
      </View>
    );
  }
  return (
    <View testID="expression-results" style={styles.row} onLayout={measureRow}>
      <View style={styles.groups}>
        {types.map((type, index) => (
          <FlatList
            key={`${type}:${query}`}
            horizontal
            role="group"
            aria-label={t(`types.${type}`)}
            showsHorizontalScrollIndicator={false}
            initialNumToRender={6}
            windowSize={3}
            data={matches[type]}
            keyExtractor={getExpressionId}
            extraData={busyId}
            style={[
              styles.group,
              { maxWidth: matches[type].reduce((sum, item) => sum + getCellSize(item, height).width, 1) },
              index === 0 ? styles.firstGroup : { borderLeftColor: panel.divider, borderLeftWidth: 1 },
            ]}
            contentContainerStyle={styles.groupContent}
            renderItem={({ item }) => (
              <ExpressionCell
                expression={item}
                label={getLabel(item)}
                left={0}
                top={0}
                {...getCellSize(item, height)}
                isBusy={busyId === getExpressionId(item)}
                {...handlers}
              />
            )}
          />
        ))}
        {showsStatus && (
          <View style={[styles.status, types.length === 0 && styles.loneStatus]}>
            {catalogue.status === 'loading' ? (
              <ActivityIndicator aria-label={t('common:loading')} color={panel.secondaryText} />
            ) : (
              <>
                <KeyboardIcon name="cloud-off-outline" color={panel.secondaryText} size={17} />
                <KeyboardText numberOfLines={2} style={[styles.statusText, { color: panel.secondaryText }]}>
                  {t(catalogue.status === 'offline' ? 'offline.title' : 'failed.title')}
                </KeyboardText>
              </>
            )}
          </View>
        )}
      </View>
      <KeyboardIconButton icon="chevron-down" label={t('search.showAllResults')} onPress={onShowAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flex: 1, flexDirection: 'row', paddingLeft: 4 },
  groups: { alignSelf: 'stretch', flex: 1, flexDirection: 'row' },
  group: { flexBasis: 0, flexGrow: 1 },
  firstGroup: { flexGrow: 1.3 },
  groupContent: { alignItems: 'center' },
  hint: { flex: 1, fontSize: 13, textAlign: 'center' },
  status: { alignItems: 'center', flexDirection: 'row', gap: 5, justifyContent: 'center', paddingLeft: 10 },
  loneStatus: { flex: 1 },
  statusText: { fontSize: 12, maxWidth: 64 },
});
