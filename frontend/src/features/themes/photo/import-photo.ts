import { THEME_IMAGE_MAX_BYTES, THEME_IMAGE_WIDTH, type ImageBackground } from '@keyloom/contracts/theme';
import { colord } from 'colord';
import UPNG from 'upng-js';

import type { AppServices } from '@/services';
import type { ImageEditor, ImageRenderRequest } from '@/services/images';

import { writeThemeImage } from '../theme-images';

type PhotoRegion = Pick<ImageRenderRequest, 'uri' | 'crop'>;
type RgbaImage = { width: number; height: number; pixels: Uint8Array };

const JPEG_QUALITY = 0.85;
const SHRINK_FACTOR = 0.75;
const SAMPLE_IMAGE_WIDTH = 48;
const SAMPLE_COLUMN_COUNT = 4;
const SAMPLE_ROW_COUNT = 3;
const MAX_CHANNEL_VALUE = 255;
/** Resizing to a fractional height leaves the last row of an opaque photo slightly transparent. */
const OPAQUE_MIN_ALPHA = 200;

async function renderWithinLimit(imageEditor: ImageEditor, request: ImageRenderRequest): Promise<Uint8Array> {
  const bytes = await imageEditor.renderImage(request);
  if (bytes.length <= THEME_IMAGE_MAX_BYTES) return bytes;
  return renderWithinLimit(imageEditor, { ...request, width: Math.floor(request.width * SHRINK_FACTOR) });
}

async function renderSample(imageEditor: ImageEditor, region: PhotoRegion): Promise<RgbaImage> {
  const bytes = await imageEditor.renderImage({
    ...region,
    width: SAMPLE_IMAGE_WIDTH,
    format: 'png',
    quality: 1,
  });
  const image = UPNG.decode(new Uint8Array(bytes).buffer);
  return { width: image.width, height: image.height, pixels: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

function hasTransparency({ pixels }: RgbaImage): boolean {
  return pixels.some((value, index) => index % 4 === 3 && value < OPAQUE_MIN_ALPHA);
}

/** Returns the mean colour of each cell of a grid, with the image over white as the keyboard draws it. */
function computeSampleColors({ width, height, pixels }: RgbaImage): string[] {
  const cells = Array.from({ length: SAMPLE_COLUMN_COUNT * SAMPLE_ROW_COUNT }, () => ({
    r: 0,
    g: 0,
    b: 0,
    count: 0,
  }));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const row = Math.floor((y * SAMPLE_ROW_COUNT) / height);
      const cell = cells[row * SAMPLE_COLUMN_COUNT + Math.floor((x * SAMPLE_COLUMN_COUNT) / width)];
      const offset = (y * width + x) * 4;
      const opacity = pixels[offset + 3] / MAX_CHANNEL_VALUE;
      const whiteShare = MAX_CHANNEL_VALUE * (1 - opacity);
      cell.r += pixels[offset] * opacity + whiteShare;
      cell.g += pixels[offset + 1] * opacity + whiteShare;
      cell.b += pixels[offset + 2] * opacity + whiteShare;
      cell.count += 1;
    }
  }
  return cells
    .filter(({ count }) => count > 0)
    .map(({ r, g, b, count }) => colord({ r: r / count, g: g / count, b: b / count }).toHex());
}

/** Copies a region of a gallery photo into the app's storage, within the size limit. */
export async function importPhoto(services: AppServices, region: PhotoRegion): Promise<ImageBackground> {
  const sample = await renderSample(services.imageEditor, region);
  // The system's JPEG encoder turns transparent areas black.
  const format = hasTransparency(sample) ? 'png' : 'jpeg';
  const width = Math.min(THEME_IMAGE_WIDTH, region.crop.width);
  const bytes = await renderWithinLimit(services.imageEditor, {
    ...region,
    width,
    format,
    quality: JPEG_QUALITY,
  });
  const value = await writeThemeImage(services, bytes, format);
  return { type: 'image', value, sampleColors: computeSampleColors(sample), dimming: 0 };
}
