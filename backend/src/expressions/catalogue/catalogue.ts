import type { CatalogueItem } from '@keyloom/contracts/expressions';
import {
  buildKeywordIndex,
  rankDocuments,
  type EmojiKeywordIndex,
  type KeywordIndex,
} from '@keyloom/contracts/keyword-search';

import type { ImportedGif } from '../expression-repository';
import { BUILT_IN_ENTRIES } from './built-in-entries';
import { createCatalogueItem, TEXT_WEIGHTS, weighTitle, type CatalogueEntry } from './catalogue-entry';

function createImportedEntry({ id, title, tags, width, height }: ImportedGif): CatalogueEntry {
  return {
    item: createCatalogueItem('gif', { id, title, altText: title, width, height }),
    searchTexts: [weighTitle(title), { text: tags.join(' '), weight: TEXT_WEIGHTS.tags }],
  };
}

/** An immutable, searchable snapshot of the built-in entries and the imported GIFs. */
export class Catalogue {
  private readonly entries: readonly CatalogueEntry[];
  private readonly entriesById: ReadonlyMap<string, CatalogueEntry>;
  private readonly index: KeywordIndex;

  constructor(importedGifs: readonly ImportedGif[]) {
    this.entries = [...BUILT_IN_ENTRIES, ...importedGifs.map(createImportedEntry)];
    this.entriesById = new Map(this.entries.map((entry) => [entry.item.id, entry]));
    this.index = buildKeywordIndex(this.entries.map((entry) => entry.searchTexts));
  }

  findEntry(id: string): CatalogueEntry | undefined {
    return this.entriesById.get(id);
  }

  /** Returns the matches by relevance, or every item in featured order when `query` is blank. */
  searchItems(query: string, emojiKeywords?: EmojiKeywordIndex): CatalogueItem[] {
    if (query.trim() === '') return this.entries.map(({ item }) => item);
    return rankDocuments(query, this.index, emojiKeywords).map((entryIndex) => this.entries[entryIndex].item);
  }
}
