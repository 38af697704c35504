import { THEME_IMAGE_MAX_BYTES, THEME_IMAGE_WIDTH, type ImageBackground } from '@keyloom/contracts/theme';
import { colord } from 'colord';
import UPNG from 'upng-js';

import type { AppServices } from '@/services';
import type { ImageEditor, ImageRenderRequest } from '@/services/images';

import { writeThemeImage } from '../theme-images';

type PhotoRegion = Pick<ImageRenderRequest, 'uri' | 'crop'>;

const JPEG_QUALITY = 0.85;
const SHRINK_FACTOR = 0.75;
const SAMPLE_IMAGE_WIDTH = 48;
const SAMPLE_COLUMN_COUNT = 4;
const SAMPLE_ROW_COUNT = 3;

async function renderJpegWithinLimit(
  imageEditor: ImageEditor,
  region: PhotoRegion,
  width: number,
): Promise<Uint8Array> {
  const bytes = await imageEditor.renderImage({ ...region, width, format: 'jpeg', quality: JPEG_QUALITY });
  if (bytes.length <= THEME_IMAGE_MAX_BYTES) return bytes;
  return renderJpegWithinLimit(imageEditor, region, Math.floor(width * SHRINK_FACTOR));
}

/** Returns the mean colour of each cell of a grid. Transparency counts as black, as it does in the JPEG. */
function computeSampleColors(pngBytes: Uint8Array): string[] {
  const image = UPNG.decode(new Uint8Array(pngBytes).buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const cells = Array.from({ length: SAMPLE_COLUMN_COUNT * SAMPLE_ROW_COUNT }, () => ({
    r: 0,
    g: 0,
    b: 0,
    count: 0,
  }));
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const row = Math.floor((y * SAMPLE_ROW_COUNT) / image.height);
      const cell = cells[row * SAMPLE_COLUMN_COUNT + Math.floor((x * SAMPLE_COLUMN_COUNT) / image.width)];
      const offset = (y * image.width + x) * 4;
      const opacity = pixels[offset + 3] / 255;
      cell.r += pixels[offset] * opacity;
      cell.g += pixels[offset + 1] * opacity;
      cell.b += pixels[offset + 2] * opacity;
      cell.count += 1;
    }
  }
  return cells
    .filter(({ count }) => count > 0)
    .map(({ r, g, b, count }) => colord({ r: r / count, g: g / count, b: b / count }).toHex());
}

/** Copies a region of a gallery photo into the app's storage, as a JPEG within the size limit. */
export async function importPhoto(services: AppServices, region: PhotoRegion): Promise<ImageBackground> {
  const { imageEditor } = services;
  const sampleBytes = await imageEditor.renderImage({
    ...region,
    width: SAMPLE_IMAGE_WIDTH,
    format: 'png',
    quality: 1,
  });
  const sampleColors = computeSampleColors(sampleBytes);
  const jpegBytes = await renderJpegWithinLimit(
    imageEditor,
    region,
    Math.min(THEME_IMAGE_WIDTH, region.crop.width),
  );
  return { type: 'image', value: await writeThemeImage(services, jpegBytes), sampleColors, dimming: 0 };
}
