import {
  createEmojiKeywordLookup,
  createIndexLookup,
  getEmojiKey,
  rankDocuments,
  type EmojiKeywordTable,
  type KeywordIndex,
} from '@keyloom/contracts/keyword-search';

import type { EmojiCategoryId, EmojiData, EmojiExpression, EmojiRecord } from './emoji-data';
import { removeToneModifiers } from './tone-modifiers';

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
  private readonly documentIndexesByKey = new Map<string, [number]>();

  constructor(systemVersion: number) {
    const data: EmojiData = require('./emoji.generated.json');
    this.categories = data.map(({ id, records }) => {
      const emoji = records.map((record) => createEmoji(record, systemVersion));
      this.documents.push(...emoji);
      return { id, emoji: emoji.filter((item) => item !== undefined) };
    });
    this.documents.forEach((emoji, documentIndex) => {
      if (!emoji) return;
      for (const text of [emoji.baseText, ...(emoji.pairVariants ?? [])]) {
        this.documentIndexesByKey.set(getEmojiKey(removeToneModifiers(text)), [documentIndex]);
      }
    });
  }

  /** Identifies `text` in any skin tone, and keeps that tone. */
  findEmoji(text: string): EmojiExpression | undefined {
    const documentIndexes = this.documentIndexesByKey.get(getEmojiKey(removeToneModifiers(text)));
    const emoji = documentIndexes && this.documents[documentIndexes[0]];
    return emoji && { ...emoji, text };
  }

  /** Matches English keywords, and those of `keywordTable`'s language. */
  searchEmoji(query: string, keywordTable?: EmojiKeywordTable | null): EmojiExpression[] {
    const index: KeywordIndex = require('./emoji-index.generated.json');
    const lookups = [createIndexLookup(index)];
    if (keywordTable) lookups.push(createEmojiKeywordLookup(keywordTable, this.documentIndexesByKey));
    return rankDocuments(query, lookups)
      .map((documentIndex) => this.documents[documentIndex])
      .filter((emoji) => emoji !== undefined);
  }
}
