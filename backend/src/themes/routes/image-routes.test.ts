import { THEME_IMAGE_MAX_BYTES } from '@keyloom/contracts/theme';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { setUpTestBackend } from '../../test-support/test-backend';
import {
  createImage,
  createPhotoUpload,
  createUpload,
  publishTheme,
  sendRequest,
  shareTheme,
} from '../test-support/theme-requests';

async function readPixel(image: Buffer, left: number, top: number): Promise<number[]> {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe('theme images', () => {
  const getBackend = setUpTestBackend('memory');

  async function uploadAndDownload(image: Buffer): Promise<Buffer> {
    const { remoteId } = await shareTheme(getBackend(), createPhotoUpload(image));
    return (await getBackend().app.inject(`/themes/${remoteId}/image`)).rawPayload;
  }

  async function readPreview(name: string): Promise<Buffer> {
    const { remoteId } = await shareTheme(getBackend(), createUpload({ name }));
    return (await getBackend().app.inject(`/p/${remoteId}.png`)).rawPayload;
  }

  test('a published preview is an immutable PNG', async () => {
    const response = await getBackend().app.inject(`/p/${await publishTheme(getBackend())}.png`);

    expect(response.headers['cache-control']).toContain('immutable');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'png',
      width: 720,
      height: 432,
    });
  });

  test("a preview draws the theme's background, keys and accent", async () => {
    const preview = await readPreview('Dusk');

    expect(await readPixel(preview, 2, 2)).toEqual([0xe4, 0xea, 0xf8]);
    expect(await readPixel(preview, 44, 24)).toEqual([0xff, 0xff, 0xff]);
    expect(await readPixel(preview, 660, 338)).toEqual([0x3f, 0x5c, 0xf0]);
  });

  test('markup in a name changes only the space bar of the preview', async () => {
    const previews = [await readPreview('Dusk'), await readPreview('</text><rect width="999"/>')];

    const [plainRows, markupRows] = await Promise.all(
      previews.map((preview) =>
        sharp(preview).extract({ left: 0, top: 0, width: 720, height: 325 }).raw().toBuffer(),
      ),
    );

    expect(markupRows.equals(plainRows)).toBe(true);
    expect(previews[0].equals(previews[1])).toBe(false);
  });

  test('an upload loses its EXIF metadata', async () => {
    const photo = await createImage()
      .withExif({ IFD0: { Artist: 'Private' } })
      .jpeg()
      .toBuffer();

    expect((await sharp(await uploadAndDownload(photo)).metadata()).exif).toBeUndefined();
  });

  test('an upload is turned upright by its EXIF orientation', async () => {
    const leftHalf = await createImage(100, 300, '#000000').png().toBuffer();
    const sidewaysPhoto = await createImage(200, 300, '#ffffff')
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const image = await uploadAndDownload(sidewaysPhoto);

    expect(await readPixel(image, 1400, 10)).toEqual([0, 0, 0]);
    expect(await readPixel(image, 10, 950)).toEqual([255, 255, 255]);
  });

  test('a transparent upload gets a white background', async () => {
    const image = await uploadAndDownload(await createImage(300, 200, '#00000000').png().toBuffer());

    expect(await readPixel(image, 10, 10)).toEqual([255, 255, 255]);
  });

  test.each([
    ['text', async () => Buffer.from('not an image'), 'complete JPEG'],
    ['an empty file', async () => Buffer.alloc(0), 'empty'],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 600).jpeg().toBuffer()).subarray(0, 900),
      'complete JPEG',
    ],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'received svg',
    ],
    ['too many pixels', () => createImage(4100, 4100).jpeg().toBuffer(), '4100 × 4100'],
    ['too many bytes', async () => Buffer.alloc(THEME_IMAGE_MAX_BYTES + 3), '2000000 bytes'],
  ])('an upload of %s is refused with the cause', async (_description, createBytes, expectedCause) => {
    const response = await sendRequest(
      getBackend(),
      null,
      'POST',
      '/shares',
      createPhotoUpload(await createBytes()),
    );

    expect(response.statusCode).toBeOneOf([400, 422]);
    expect(response.json().message).toContain(expectedCause);
  });
});
