import type { CatalogueItem } from '@keyloom/contracts/expressions';
import {
  buildKeywordIndex,
  createEmojiKeywordLookup,
  createIndexLookup,
  getEmojiKey,
  rankDocuments,
  splitTerms,
  type EmojiKeywordTable,
  type KeywordLookup,
} from '@keyloom/contracts/keyword-search';

import type { ImportedGif } from '../expression-repository';
import { BUILT_IN_ENTRIES } from './built-in-entries';
import { createCatalogueItem, TEXT_WEIGHTS, weighTitle, type CatalogueEntry } from './catalogue-entry';

const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;

function createImportedEntry({ id, title, tags, width, height }: ImportedGif): CatalogueEntry {
  return {
    item: createCatalogueItem('gif', { id, title, altText: title, width, height }),
    searchTexts: [weighTitle(title), { text: tags.join(' '), weight: TEXT_WEIGHTS.tags }],
    emoji: tags.filter((tag) => EMOJI_PATTERN.test(tag)),
  };
}

/** An immutable, searchable snapshot of the built-in entries and the imported GIFs. */
export class Catalogue {
  private readonly entries: readonly CatalogueEntry[];
  private readonly entriesById: ReadonlyMap<string, CatalogueEntry>;
  private readonly entryIndexesByEmojiKey = new Map<string, number[]>();
  private readonly englishLookup: KeywordLookup;

  constructor(importedGifs: readonly ImportedGif[]) {
    this.entries = [...BUILT_IN_ENTRIES, ...importedGifs.map(createImportedEntry)];
    this.entriesById = new Map(this.entries.map((entry) => [entry.item.id, entry]));
    this.englishLookup = createIndexLookup(buildKeywordIndex(this.entries.map((entry) => entry.searchTexts)));
    this.entries.forEach((entry, entryIndex) => {
      for (const emojiKey of entry.emoji.map(getEmojiKey)) {
        const entryIndexes = this.entryIndexesByEmojiKey.get(emojiKey) ?? [];
        entryIndexes.push(entryIndex);
        this.entryIndexesByEmojiKey.set(emojiKey, entryIndexes);
      }
    });
  }

  findEntry(id: string): CatalogueEntry | undefined {
    return this.entriesById.get(id);
  }

  /** Returns the matches by relevance, or every item in featured order when `query` has no terms. */
  searchItems(query: string, keywordTable?: EmojiKeywordTable): CatalogueItem[] {
    if (splitTerms(query).length === 0) return this.entries.map(({ item }) => item);
    const lookups = [this.englishLookup];
    if (keywordTable) lookups.push(createEmojiKeywordLookup(keywordTable, this.entryIndexesByEmojiKey));
    return rankDocuments(query, lookups).map((entryIndex) => this.entries[entryIndex].item);
  }
}
