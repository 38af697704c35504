import type { CatalogueItemType, CataloguePage, CatalogueQuery } from '@keyloom/contracts/expressions';
import { z } from 'zod';

import { decodeCursor, encodeCursor } from '../http/pagination';
import { Catalogue } from './catalogue/catalogue';
import type { ExpressionRepository } from './expression-repository';
import { findEmojiKeywords } from './emoji-keywords';

const offsetSchema = z.number().int().nonnegative();

export class CatalogueService {
  private snapshot?: { revision: string; catalogue: Catalogue };

  constructor(private readonly repository: ExpressionRepository) {}

  /** Rebuilds the catalogue when GIFs were imported or deleted since the last call, by any process. */
  async getCatalogue(): Promise<Catalogue> {
    const revision = await this.repository.getImportRevision();
    if (this.snapshot?.revision !== revision) {
      const importedGifs = await this.repository.listImportedGifs();
      this.snapshot = { revision, catalogue: new Catalogue(importedGifs) };
    }
    return this.snapshot.catalogue;
  }

  async searchPage({ q, language, type, cursor, limit }: CatalogueQuery): Promise<CataloguePage> {
    const offset = decodeCursor(cursor, offsetSchema) ?? 0;
    const emojiKeywords = q && language ? findEmojiKeywords(language) : undefined;
    const matches = (await this.getCatalogue()).searchItems(q, emojiKeywords);
    const filterMatches = (itemType: CatalogueItemType) =>
      (type ?? itemType) === itemType ? matches.filter((item) => item.type === itemType) : [];
    const gifs = filterMatches('gif');
    const stickers = filterMatches('sticker');
    const nextOffset = offset + limit;
    return {
      gifs: gifs.slice(offset, nextOffset),
      stickers: stickers.slice(offset, nextOffset),
      nextCursor: Math.max(gifs.length, stickers.length) > nextOffset ? encodeCursor(nextOffset) : null,
    };
  }
}
