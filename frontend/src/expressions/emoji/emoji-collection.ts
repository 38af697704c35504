import {
  getEmojiKey,
  rankDocuments,
  type EmojiKeywordIndex,
  type KeywordIndex,
} from '@keyloom/contracts/keyword-search';

import type { EmojiCategoryId, EmojiData, EmojiExpression, EmojiRecord } from './emoji-data';

function createEmoji(record: EmojiRecord, systemVersion: number): EmojiExpression | undefined {
  const [text, label, version, toneVersion, pairVariants] = record;
  if (version > systemVersion) return undefined;
  const emoji: EmojiExpression = { type: 'emoji', label, text, baseText: text, personCount: 0 };
  if (toneVersion === undefined || toneVersion > systemVersion) return emoji;
  return { ...emoji, personCount: pairVariants ? 2 : 1, pairVariants };
}

/** The emoji up to Emoji version `systemVersion`, without skin tones. The constructor loads the data. */
export class EmojiCollection {
  readonly categories: readonly { id: EmojiCategoryId; emoji: readonly EmojiExpression[] }[];
  /** In the search index's order. An emoji that the device cannot draw is undefined. */
  private readonly documents: (EmojiExpression | undefined)[] = [];
  private readonly emojiByKey = new Map<string, EmojiExpression>();

  constructor(systemVersion: number) {
    const data: EmojiData = require('./emoji.generated.json');
    this.categories = data.map(({ id, records }) => {
      const emoji = records.map((record) => createEmoji(record, systemVersion));
      this.documents.push(...emoji);
      return { id, emoji: emoji.filter((item) => item !== undefined) };
    });
    for (const emoji of this.documents) {
      if (!emoji) continue;
      // The variants of one pair emoji have at most two sequences: for equal tones and for different ones.
      for (const text of [emoji.baseText, ...(emoji.pairVariants?.slice(0, 2) ?? [])]) {
        this.emojiByKey.set(getEmojiKey(text), emoji);
      }
    }
  }

  /** Identifies `text` in any skin tone, and keeps that tone. */
  findEmoji(text: string): EmojiExpression | undefined {
    const emoji = this.emojiByKey.get(getEmojiKey(text));
    return emoji && { ...emoji, text };
  }

  /** Matches English keywords, emoji, and `emojiKeywords`. */
  searchEmoji(query: string, emojiKeywords?: EmojiKeywordIndex): EmojiExpression[] {
    const index: KeywordIndex = require('./emoji-index.generated.json');
    return rankDocuments(query, index, emojiKeywords)
      .map((documentIndex) => this.documents[documentIndex])
      .filter((emoji) => emoji !== undefined);
  }
}
