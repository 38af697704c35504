import type { CatalogueItem, CatalogueItemType, CataloguePage } from '@keyloom/contracts/expressions';

export function createTestItem(type: CatalogueItemType, title: string): CatalogueItem {
  const id = `${type}-${title.replace(/\W+/g, '-')}`;
  return {
    id,
    type,
    url: `/full/${id}`,
    previewUrl: `/preview/${id}`,
    mimeType: type === 'gif' ? 'image/gif' : 'image/png',
    width: 360,
    height: 360,
    title,
    altText: `${title} ${type}`,
  };
}

/** Answers a search with one GIF and one sticker named after its query, and any other path with three bytes. */
export async function fetchTestCatalogue(url: string): Promise<Response> {
  const { pathname, searchParams } = new URL(url);
  if (pathname !== '/stickers-gifs') return new Response(new Uint8Array([1, 2, 3]));
  const title = searchParams.get('q') || 'featured';
  const listItems = (type: CatalogueItemType) =>
    (searchParams.get('type') ?? type) === type ? [createTestItem(type, title)] : [];
  const page: CataloguePage = { gifs: listItems('gif'), stickers: listItems('sticker'), nextCursor: null };
  return new Response(JSON.stringify(page));
}
