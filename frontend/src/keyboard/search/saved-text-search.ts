import { foldForSearch } from '@keyloom/engine/text';

import type { SavedTexts } from '@/storage/models/saved-texts';

export type SearchResult = {
  readonly id: string;
  readonly kind: 'snippet' | 'shortcut' | 'word';
  /** What a tap inserts. */
  readonly text: string;
  readonly trigger?: string;
};

export type SavedTextIndex = readonly { readonly result: SearchResult; readonly searchKey: string }[];

export function indexSavedTexts({
  shortcuts,
  snippets,
}: Pick<SavedTexts, 'shortcuts' | 'snippets'>): SavedTextIndex {
  const results: SearchResult[] = [
    ...snippets.map(({ id, text }) => ({ id: `snippet-${id}`, kind: 'snippet' as const, text })),
    ...shortcuts.map(({ id, trigger, expansion }) => ({
      id: `shortcut-${id}`,
      kind: 'shortcut' as const,
      text: expansion,
      trigger,
    })),
  ];
  return results.map((result) => ({
    result,
    searchKey: foldForSearch(`${result.trigger ?? ''} ${result.text}`.trim()),
  }));
}

/** Texts that contain every word of `query`, ignoring case and accents. Those that start with it come first. */
export function searchSavedTexts(index: SavedTextIndex, query: string): SearchResult[] {
  const foldedQuery = foldForSearch(query.trim());
  const terms = foldedQuery.split(/\s+/);
  const matches = index.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)));
  return [
    ...matches.filter(({ searchKey }) => searchKey.startsWith(foldedQuery)),
    ...matches.filter(({ searchKey }) => !searchKey.startsWith(foldedQuery)),
  ].map(({ result }) => result);
}
