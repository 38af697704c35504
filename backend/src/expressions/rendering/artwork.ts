import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { createCanvas, loadImage, type Image } from '@napi-rs/canvas';
import { colord } from 'colord';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string; hidden?: boolean }>;
}

const COLOR_SAMPLE_SIZE = 16;
const HUE_BUCKET_DEGREES = 30;

let iconSet: IconSet | undefined;
const images = new LRUCache<string, Image>({ max: 64 });

/** Reads the Fluent Emoji vectors on first use. The file is about 100 MB, so only render threads call this. */
export function getIconSet(): IconSet {
  const iconSetPath = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
  iconSet ??= JSON.parse(readFileSync(iconSetPath, 'utf8')) as IconSet;
  return iconSet;
}

/** Rasterises the Fluent Emoji vector `name` to a square of `size` pixels. */
export async function loadArtwork(name: string, size: number): Promise<Image> {
  const cacheKey = `${name}:${size}`;
  const cachedImage = images.get(cacheKey);
  if (cachedImage) return cachedImage;

  const { icons, width, height } = getIconSet();
  if (!icons[name]) throw new RangeError(`name must be a Fluent Emoji icon, received "${name}"`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${width} ${height}">${icons[name].body}</svg>`;
  const image = await loadImage(await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer());
  images.set(cacheKey, image);
  return image;
}

/** Returns a saturated colour of the hue that covers most of `image`. */
export function getDominantColor(image: Image): string {
  const context = createCanvas(COLOR_SAMPLE_SIZE, COLOR_SAMPLE_SIZE).getContext('2d');
  context.drawImage(image, 0, 0, COLOR_SAMPLE_SIZE, COLOR_SAMPLE_SIZE);
  const { data } = context.getImageData(0, 0, COLOR_SAMPLE_SIZE, COLOR_SAMPLE_SIZE);
  const bucketWeights = new Array<number>(360 / HUE_BUCKET_DEGREES).fill(0);
  for (let offset = 0; offset < data.length; offset += 4) {
    const { h, s } = colord({ r: data[offset], g: data[offset + 1], b: data[offset + 2] }).toHsv();
    bucketWeights[Math.floor(h / HUE_BUCKET_DEGREES) % bucketWeights.length] += s * data[offset + 3];
  }
  const bucketIndex = bucketWeights.indexOf(Math.max(...bucketWeights));
  return colord({ h: (bucketIndex + 0.5) * HUE_BUCKET_DEGREES, s: 80, l: 50 }).toHex();
}
