import { rankDocuments, type EmojiKeywordIndex, type KeywordIndex } from '@keyloom/contracts/keyword-search';

import type { ArtExpression } from '../expression';
import type { ArtCategoryId, ArtData } from './art-data';

/** Pictures, text faces and symbols. Pictures that need more than Emoji `systemVersion` are left out. */
export class ArtCollection {
  readonly categories: readonly { id: ArtCategoryId; pieces: readonly ArtExpression[] }[];
  /** In the search index's order. A picture that the device cannot draw is undefined. */
  private readonly documents: (ArtExpression | undefined)[] = [];

  constructor(systemVersion: number) {
    const data: ArtData = require('./art.generated.json');
    this.categories = data.map(({ id, kind, records }) => {
      const pieces = records.map(
        ([text, label, emoji, version = 0, columnCount]): ArtExpression | undefined =>
          version <= systemVersion ? { type: 'art', label, text, kind, emoji, columnCount } : undefined,
      );
      this.documents.push(...pieces);
      return { id, pieces: pieces.filter((piece) => piece !== undefined) };
    });
  }

  findArt(text: string): ArtExpression | undefined {
    return this.documents.find((piece) => piece?.text === text);
  }

  searchArt(query: string, emojiKeywords?: EmojiKeywordIndex): ArtExpression[] {
    const index: KeywordIndex = require('./art-index.generated.json');
    return rankDocuments(query, index, emojiKeywords)
      .map((documentIndex) => this.documents[documentIndex])
      .filter((piece) => piece !== undefined);
  }
}
