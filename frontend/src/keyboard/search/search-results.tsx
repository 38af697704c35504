import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { PanelCard } from '../panels/panel-card';
import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon, type KeyboardIconName } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import type { SearchResult } from './saved-text-search';

const RESULT_ICONS: Record<SearchResult['kind'], KeyboardIconName> = {
  snippet: 'text-box-outline',
  shortcut: 'lightning-bolt-outline',
  word: 'alphabetical-variant',
};

/** About three screens. Each key renders them all again, and the enter key lists the rest. */
const MAX_CHIP_COUNT = 8;

type SearchResultProps = { result: SearchResult; onPress: () => void };

function SearchResultChip({ result, onPress }: SearchResultProps): ReactElement {
  const { panel } = useKeyboardStyle();
  return (
    <Pressable
      role="button"
      aria-label={result.text}
      testID="search-result"
      onPress={onPress}
      style={styles.chipTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, { backgroundColor: pressed ? panel.pressedSurface : panel.surface }]}>
          <KeyboardIcon name={RESULT_ICONS[result.kind]} color={panel.highlightText} size={17} />
          <KeyboardText numberOfLines={1} style={[styles.chipText, { color: panel.text }]}>
            {result.text}
          </KeyboardText>
        </View>
      )}
    </Pressable>
  );
}

type SearchResultRowProps = {
  results: readonly SearchResult[];
  emptyText: string;
  onSelect: (result: SearchResult) => void;
};

/** The best results, in the row above the keys. */
export function SearchResultRow({ results, emptyText, onSelect }: SearchResultRowProps): ReactElement {
  const { panel } = useKeyboardStyle();
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => void scrollView.current?.scrollTo({ x: 0, animated: false }), [results]);

  if (results.length === 0) {
    return (
      <View style={styles.emptyRow}>
        <KeyboardText numberOfLines={2} style={[styles.emptyText, { color: panel.secondaryText }]}>
          {emptyText}
        </KeyboardText>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {/* Index keys let the next query's results reuse the native views. */}
      {results.slice(0, MAX_CHIP_COUNT).map((result, index) => (
        <SearchResultChip key={index} result={result} onPress={() => onSelect(result)} />
      ))}
    </ScrollView>
  );
}

/** A result in the full list. */
export function SearchResultCard({ result, onPress }: SearchResultProps): ReactElement {
  const { t } = useTranslation('keyboard');
  return (
    <PanelCard label={result.text} testID="search-result" onPress={onPress} style={styles.card}>
      {(colors) => (
        <>
          <KeyboardIcon name={RESULT_ICONS[result.kind]} color={colors.icon} size={20} />
          <KeyboardText numberOfLines={2} style={[styles.cardText, { color: colors.text }]}>
            {result.text}
          </KeyboardText>
          <KeyboardText style={[styles.kind, { color: colors.secondaryText }]}>
            {result.trigger ?? t(`search.kinds.${result.kind}`)}
          </KeyboardText>
        </>
      )}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 8 },
  emptyRow: { flex: 1, justifyContent: 'center', paddingHorizontal: 8 },
  emptyText: { fontSize: 13, textAlign: 'center' },
  chipTarget: { justifyContent: 'center' },
  chip: {
    height: 34,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  chipText: { flexShrink: 1, fontSize: 15 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, paddingVertical: 6 },
  cardText: { flex: 1, fontSize: 15, lineHeight: 19 },
  kind: { fontSize: 12 },
});
