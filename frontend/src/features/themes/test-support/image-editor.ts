import UPNG from 'upng-js';

import type { ImageEditor } from '@/services/images';

/** Renders PNGs of one RGBA `pixel` throughout, and JPEGs of `bytesPerPixel`. */
export function createImageEditor(pixel: number[], bytesPerPixel = 0.1): ImageEditor {
  const pixels = Uint8Array.from({ length: 48 * 32 * 4 }, (_, index) => pixel[index % 4]);
  return {
    renderImage: async ({ format, width }) =>
      format === 'png'
        ? new Uint8Array(UPNG.encode([pixels.buffer], 48, 32, 0))
        : new Uint8Array(Math.round(((width * width) / 1.5) * bytesPerPixel)),
  };
}
