import type { CataloguePage } from '@keyloom/contracts/expressions';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { setUpTestBackend, STORAGE_KINDS, type TestBackend } from '../test-support/test-backend';
import { importGif, MAXIMUM_GIF_BYTES } from './import-gif';

async function searchCatalogue({ app }: TestBackend, query: Record<string, string>): Promise<CataloguePage> {
  return (await app.inject({ url: '/stickers-gifs', query })).json();
}

function createTwoFrameGif(width: number, height: number): Promise<Buffer> {
  const pixels = Buffer.alloc(width * height * 2 * 3).fill(255, width * height * 3);
  return sharp(pixels, { raw: { width, height: height * 2, channels: 3, pageHeight: height } })
    .gif()
    .toBuffer();
}

describe('GET /stickers-gifs', () => {
  const getBackend = setUpTestBackend('memory');

  test('an empty query returns a page of featured items of each type', async () => {
    const page = await searchCatalogue(getBackend(), { q: '' });

    expect([page.gifs.length, page.stickers.length]).toEqual([24, 24]);
  });

  test('an item has addresses, a size and alt text', async () => {
    const page = await searchCatalogue(getBackend(), { q: 'on my way' });

    expect(page.gifs[0]).toEqual({
      id: 'gif-on-my-way-automobile',
      type: 'gif',
      url: '/stickers-gifs/full/gif-on-my-way-automobile.gif',
      previewUrl: '/stickers-gifs/preview/gif-on-my-way-automobile.gif',
      mimeType: 'image/gif',
      width: 360,
      height: 360,
      title: 'On my way',
      altText: '“On my way”: automobile',
    });
  });

  test.each([
    ['thanks', 'Thanks'],
    ['happy birthday', 'Happy birthday'],
    ['i love you', 'Love you'],
    ['congra', 'Congrats'],
    ['tacos', 'Taco'],
    ['brb', 'Be right back'],
    ['🍕', 'Pizza'],
  ])('the first GIF for "%s" says "%s"', async (q, expectedCaption) => {
    const page = await searchCatalogue(getBackend(), { q });

    expect(page.gifs[0].altText).toContain(expectedCaption);
  });

  test.each([
    ['es', 'gracias', 'Thank you!'],
    ['es', 'cumpleanos', 'Happy birthday'],
    ['ar', 'شكرا', 'Thank you!'],
    ['ru', 'кошка', 'Meow'],
  ])('in language %s, "%s" finds the GIF "%s"', async (language, q, expectedTitle) => {
    const page = await searchCatalogue(getBackend(), { q, language, limit: '3' });

    expect(page.gifs.map(({ title }) => title)).toContain(expectedTitle);
  });

  test('an unknown language falls back to English', async () => {
    const page = await searchCatalogue(getBackend(), { q: 'pizza', language: '../xx' });

    expect(page.gifs[0].altText).toContain('Pizza');
  });

  test.each(['qqqqqq', '...'])('the query "%s" without matches returns empty lists', async (q) => {
    const page = await searchCatalogue(getBackend(), { q });

    expect(page).toEqual({ gifs: [], stickers: [], nextCursor: null });
  });

  test('type limits the page to one kind of item', async () => {
    const page = await searchCatalogue(getBackend(), { q: 'cat', type: 'sticker' });

    expect([page.gifs.length > 0, page.stickers.length > 0]).toEqual([false, true]);
  });

  test('following nextCursor lists each of at least 300 GIFs and 1,200 stickers once', async () => {
    const pages = [await searchCatalogue(getBackend(), { limit: '60' })];
    for (let cursor = pages[0].nextCursor; cursor; cursor = pages[pages.length - 1].nextCursor) {
      pages.push(await searchCatalogue(getBackend(), { limit: '60', cursor }));
    }

    const ids = pages.flatMap((page) => [...page.gifs, ...page.stickers]).map(({ id }) => id);
    expect(pages.flatMap((page) => page.gifs).length).toBeGreaterThanOrEqual(300);
    expect(pages.flatMap((page) => page.stickers).length).toBeGreaterThanOrEqual(1200);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test.each<Record<string, string>>([{ q: 'a'.repeat(101) }, { cursor: 'nonsense' }, { limit: '1000' }])(
    'the invalid query %j is refused',
    async (query) => {
      const response = await getBackend().app.inject({ url: '/stickers-gifs', query });

      expect(response.statusCode).toBe(400);
    },
  );
});

describe('GET /stickers-gifs/{variant}/{id}.{extension}', () => {
  const getBackend = setUpTestBackend('PostgreSQL');

  test('a worker thread renders a sticker at the size that the search reported', async () => {
    const [sticker] = (await searchCatalogue(getBackend(), { q: 'sloth' })).stickers;

    const response = await getBackend().app.inject(sticker.url);

    expect(response.headers['content-type']).toBe('image/png');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      width: sticker.width,
      hasAlpha: true,
    });
  });

  test.each(['full/missing.gif', 'full/sticker-sloth.gif'])('%s is not found', async (path) => {
    const response = await getBackend().app.inject(`/stickers-gifs/${path}`);

    expect(response.statusCode).toBe(404);
  });
});

describe.each(STORAGE_KINDS)('an imported GIF on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);
  const getRepository = () => getBackend().dependencies.repositories.expressions;
  const importTestGif = async (tags = ['zorblax']) =>
    importGif(getRepository(), await createTwoFrameGif(400, 200), { title: 'Blinking light', tags });
  const findGifs = async (q: string) => (await searchCatalogue(getBackend(), { q })).gifs;

  test('is found by its tag on a running server', async () => {
    await findGifs('zorblax');

    await importTestGif();

    expect(await findGifs('zorblax')).toMatchObject([{ altText: 'Blinking light', width: 400, height: 200 }]);
  });

  test('has a small animated preview', async () => {
    await importTestGif();
    const [gif] = await findGifs('zorblax');

    const response = await getBackend().app.inject(gif.previewUrl);

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 180, height: 90, pages: 2 });
  });

  test('has a still preview for reduced motion', async () => {
    await importTestGif();
    const [gif] = await findGifs('zorblax');

    const response = await getBackend().app.inject(`${gif.previewUrl}?still=true`);

    const { width, pages = 1 } = await sharp(response.rawPayload).metadata();
    expect([width, pages]).toEqual([180, 1]);
  });

  test('is not sent again to a client that has its ETag', async () => {
    await importTestGif();
    const [{ url }] = await findGifs('zorblax');
    const { etag } = (await getBackend().app.inject(url)).headers;

    const response = await getBackend().app.inject({ url, headers: { 'if-none-match': etag } });

    expect(response.statusCode).toBe(304);
  });

  test('takes the tags of a second import', async () => {
    await importTestGif();
    await findGifs('zorblax');

    await importTestGif(['quuxle']);

    expect([(await findGifs('zorblax')).length, (await findGifs('quuxle')).length]).toEqual([0, 1]);
  });

  test('is no longer served once deleted', async () => {
    const { id } = await importTestGif();
    const [{ url }] = await findGifs('zorblax');
    await getBackend().app.inject(url);

    await getRepository().deleteImportedGif(id);

    expect((await getBackend().app.inject(url)).statusCode).toBe(404);
  });

  test.each([
    ['text', Buffer.from('not an image'), 'must be a GIF'],
    ['oversized', Buffer.alloc(MAXIMUM_GIF_BYTES + 1), 'must be at most'],
  ])('is refused when the file is %s', async (_description, content, expectedMessage) => {
    const result = importGif(getRepository(), content, { title: 'Title', tags: ['tag'] });

    await expect(result).rejects.toThrow(expectedMessage);
  });
});
