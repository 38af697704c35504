import { useEffect, useMemo, useState } from 'react';

import { listWords } from '@/storage/database/word-list-repository';

import { useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import { indexSavedTexts, searchSavedTexts, type SearchResult } from './saved-text-search';

const MAX_WORD_COUNT = 30;

/** Snippets and shortcuts, then learned words. An empty query lists the saved texts only. */
export function useSearchResults(query: string): SearchResult[] {
  const runtime = useKeyboardRuntime();
  const configuration = useKeyboardState((state) => state.configuration);
  const index = useMemo(() => indexSavedTexts(configuration), [configuration]);
  const [words, setWords] = useState<SearchResult[]>([]);
  const search = query.trim();

  useEffect(() => {
    let isCurrent = true;
    void runtime.storage.runDatabaseTask(async (database) => {
      const rows = search ? await listWords(database, { search, limit: MAX_WORD_COUNT }) : [];
      if (isCurrent) setWords(rows.map(({ word }) => ({ id: `word-${word}`, kind: 'word', text: word })));
    });
    return () => {
      isCurrent = false;
    };
  }, [runtime, search]);

  return useMemo(() => [...searchSavedTexts(index, search), ...words], [index, search, words]);
}
