import { createPosting, type KeywordLookup } from './keyword-index';

const VARIATION_SELECTOR = /\ufe0f/g;
const FIRST_EMOJI_WEIGHT = 13;
const LAST_EMOJI_WEIGHT = 7;
const MAXIMUM_KEYWORD_COUNT = 400;

/** A language pack's keyword-to-emoji table. Each keyword lists its emoji best first. */
export interface EmojiKeywordTable {
  findEmojiKeywords(prefix: string, limit: number): readonly { keyword: string; emoji: readonly string[] }[];
}

/** Data sources disagree on U+FE0F, so emoji are compared without it. */
export function getEmojiKey(emoji: string): string {
  return emoji.replace(VARIATION_SELECTOR, '');
}

/** Matches the keywords of `table` to the documents that show their emoji. */
export function createEmojiKeywordLookup(
  table: EmojiKeywordTable,
  documentIndexesByEmojiKey: ReadonlyMap<string, readonly number[]>,
): KeywordLookup {
  return (prefix) =>
    table.findEmojiKeywords(prefix, MAXIMUM_KEYWORD_COUNT).map(({ keyword, emoji }) => ({
      keyword,
      postings: emoji.flatMap((character, rank) => {
        const weight = Math.max(LAST_EMOJI_WEIGHT, FIRST_EMOJI_WEIGHT - rank);
        const documentIndexes = documentIndexesByEmojiKey.get(getEmojiKey(character)) ?? [];
        return documentIndexes.map((documentIndex) => createPosting(documentIndex, weight));
      }),
    }));
}
