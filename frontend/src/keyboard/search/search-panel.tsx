import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { PanelHeader } from '../panels/panel-header';
import { PanelMessage } from '../panels/panel-message';
import type { PanelProps } from '../panels/panel-props';
import { useKeyboardRuntime } from '../runtime/runtime-context';
import { useReadingDirectionStyle } from '../ui/layout-direction';
import { QueryField } from './query-field';
import { QueryKeyboard } from './query-keyboard';
import type { SearchResult } from './saved-text-search';
import { SearchResultCard, SearchResultRow } from './search-results';
import { useSearchResults } from './use-search-results';

/** Keyboard Search. Results follow the query in one row, and the enter key lists them all. */
export function SearchPanel(size: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const directionStyle = useReadingDirectionStyle();
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(true);
  const results = useSearchResults(query);
  const emptyTitle = t(query.trim() ? 'search.noMatches' : 'search.prompt');

  function insertResult({ text }: SearchResult): void {
    runtime.insertText(text);
    runtime.closePanel();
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
        renderResults={() => (
          <SearchResultRow results={results} emptyText={emptyTitle} onSelect={insertResult} />
        )}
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
          contentContainerStyle={[styles.list, directionStyle]}
          renderItem={({ item }) => <SearchResultCard result={item} onPress={() => insertResult(item)} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: 8, paddingTop: 2, paddingBottom: 8 },
});
