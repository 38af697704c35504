import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PanelHeader } from '../panels/panel-header';
import { PanelMessage } from '../panels/panel-message';
import type { PanelProps } from '../panels/panel-props';
import { useKeyboardRuntime, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { QueryField } from './query-field';
import { QueryKeyboard } from './query-keyboard';
import type { SearchResult } from './saved-text-search';
import { SearchResultCard, SearchResultChip } from './search-result-card';
import { useSearchResults } from './use-search-results';

/** Keyboard Search. Results follow the query in one row, and the enter key lists them all. */
export function SearchPanel(size: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(true);
  const results = useSearchResults(query);
  const emptyTitle = t(query.trim() ? 'search.noMatches' : 'search.prompt');

  function insertResult({ text }: SearchResult): void {
    runtime.insertText(text);
    runtime.closePanel();
  }

  function renderResultRow(): ReactElement {
    if (results.length === 0) {
      return (
        <View style={styles.emptyRow}>
          <KeyboardText numberOfLines={2} style={[styles.emptyText, { color: panel.secondaryText }]}>
            {emptyTitle}
          </KeyboardText>
        </View>
      );
    }
    return (
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={results}
        contentContainerStyle={styles.row}
        renderItem={({ item }) => <SearchResultChip result={item} onPress={() => insertResult(item)} />}
      />
    );
  }

  if (isEditing) {
    return (
      <QueryKeyboard
        {...size}
        initialQuery={query}
        placeholder={t('search.placeholder')}
        onChangeQuery={setQuery}
        onSubmit={() => setIsEditing(false)}
        onBack={() => runtime.closePanel()}
        renderResults={renderResultRow}
      />
    );
  }
  return (
    <>
      <PanelHeader>
        <QueryField query={query} placeholder={t('search.placeholder')} onPress={() => setIsEditing(true)} />
      </PanelHeader>
      {results.length === 0 ? (
        <PanelMessage
          icon="text-search"
          title={emptyTitle}
          message={t('search.emptyMessage')}
          action={{ label: t('search.addSnippet'), onPress: () => void runtime.openApp('shortcuts') }}
        />
      ) : (
        <FlatList
          data={results}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <SearchResultCard result={item} onPress={() => insertResult(item)} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 8, alignItems: 'center' },
  emptyRow: { flex: 1, justifyContent: 'center', paddingHorizontal: 8 },
  emptyText: { fontSize: 13, textAlign: 'center' },
  list: { gap: 6, paddingHorizontal: 8, paddingTop: 2, paddingBottom: 8 },
});
