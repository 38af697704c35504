import { foldTerm } from './terms';

/** A language pack's keywords, which are words and two-word phrases. Each lists its emoji best first. */
export interface EmojiKeywordTable {
  listEmojiKeywords(): readonly string[];
  getEmoji(keyword: string): readonly string[];
}

export interface EmojiKeywordIndex {
  /** Folded, and sorted by UTF-16 code unit. Keywords that differ only in accents are repeated. */
  keywords: readonly string[];
  /** The spelling in `table` of each of `keywords`. */
  spellings: readonly string[];
  table: EmojiKeywordTable;
}

/** Sorts before letters and the space, so that "si" precedes "sin" in a list of `folded + SEPARATOR + original`. */
const SEPARATOR = '\t';

/** Makes `table` searchable without accents. The emoji stay in `table` until a keyword matches. */
export function indexEmojiKeywords(table: EmojiKeywordTable): EmojiKeywordIndex {
  const entries = table
    .listEmojiKeywords()
    .map((keyword) => foldTerm(keyword.replace("'", '')) + SEPARATOR + keyword)
    .sort();
  return {
    keywords: entries.map((entry) => entry.slice(0, entry.indexOf(SEPARATOR))),
    spellings: entries.map((entry) => entry.slice(entry.indexOf(SEPARATOR) + 1)),
    table,
  };
}
