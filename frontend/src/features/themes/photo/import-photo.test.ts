import { THEME_IMAGE_MAX_BYTES } from '@keyloom/contracts/theme';

import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { createImageEditor } from '../test-support/image-editor';
import { importPhoto } from './import-photo';

const REGION = { uri: 'file:///gallery/photo.heic', crop: { x: 0, y: 0, width: 6000, height: 4000 } };

async function createServices(pixel: number[], bytesPerPixel?: number) {
  return createTestAppServices(await createTestDevice(), {
    imageEditor: createImageEditor(pixel, bytesPerPixel),
  });
}

test('a photo that encodes above the limit is shrunk until it fits', async () => {
  const services = await createServices([0, 0, 0, 255], 4);

  const background = await importPhoto(services, REGION);

  expect((await services.files.readBytes(background.value))?.length).toBeLessThanOrEqual(
    THEME_IMAGE_MAX_BYTES,
  );
});

test("the background records the photo's colours", async () => {
  const background = await importPhoto(await createServices([51, 102, 204, 255]), REGION);

  expect(background.sampleColors).toEqual(Array(12).fill('#3366cc'));
});

test('transparent areas count as white', async () => {
  const background = await importPhoto(await createServices([0, 0, 0, 0]), REGION);

  expect(background.sampleColors).toEqual(Array(12).fill('#ffffff'));
});

test.each([
  [255, /\.jpg$/],
  [0, /\.png$/],
])('a photo with alpha %d is stored as %s', async (alpha, expectedName) => {
  const background = await importPhoto(await createServices([51, 102, 204, alpha]), REGION);

  expect(background.value).toMatch(expectedName);
});
