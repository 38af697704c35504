import type { CatalogueItem, CatalogueItemType } from '@keyloom/contracts/expressions';
import { splitTerms, type WeightedText } from '@keyloom/contracts/keyword-search';

import type { Design } from '../rendering/design';

export interface CatalogueEntry {
  item: CatalogueItem;
  searchTexts: WeightedText[];
  /** Absent for an imported GIF, whose images are stored and never rendered. */
  design?: Design;
}

/** Search weights of an entry's texts. */
export const TEXT_WEIGHTS = { tags: 10, topic: 9, artworkLabel: 8, artworkTags: 4 } as const;

export const MEDIA_FORMATS = {
  gif: {
    full: { extension: 'gif', mimeType: 'image/gif' },
    preview: { extension: 'gif', mimeType: 'image/gif' },
  },
  sticker: {
    full: { extension: 'png', mimeType: 'image/png' },
    preview: { extension: 'webp', mimeType: 'image/webp' },
  },
} as const;

/** The fewer words a title has, the better one of them describes it: "Love you" outranks "Love you, Mom". */
export function weighTitle(title: string, maximumWeight = 15): WeightedText {
  return { text: title, weight: maximumWeight + 1 - Math.min(4, splitTerms(title).length) };
}

export function createCatalogueItem(
  type: CatalogueItemType,
  properties: Pick<CatalogueItem, 'id' | 'title' | 'altText' | 'width' | 'height'>,
): CatalogueItem {
  const { full, preview } = MEDIA_FORMATS[type];
  return {
    ...properties,
    type,
    mimeType: full.mimeType,
    url: `/stickers-gifs/full/${properties.id}.${full.extension}`,
    previewUrl: `/stickers-gifs/preview/${properties.id}.${preview.extension}`,
  };
}
