import { applyPalette, GIFEncoder, quantize, type Palette } from 'gifenc';

import type { Frame } from './png-frame';

/** Colours are grouped into bins by their top 5, 6 and 5 bits, as in gifenc. */
const BIN_COUNT = 1 << 16;
/** The palette is chosen from every nth pixel. A prime keeps the samples from lining up in columns. */
const SAMPLE_STRIDE = 101;
const TRANSPARENT_INDEX = 255;
/** The GIF disposal method that leaves a frame in place beneath the next one. */
const DISPOSAL_KEEP = 1;

function toBytes(colors: readonly number[]): Uint8Array {
  return new Uint8Array(Int32Array.from(colors).buffer);
}

/**
 * Returns the frame's palette indexes and updates `canvas`. A pixel that `canvas` has already is transparent,
 * unless its own index continues the current run, which compresses better.
 */
function diffFrame(bins: Uint16Array, indexByBin: Uint8Array, canvas: Uint8Array): Uint8Array {
  const pixelCount = bins.length;
  const indexes = new Uint8Array(pixelCount);
  let runIndex = TRANSPARENT_INDEX;
  for (let offset = 0; offset < pixelCount; offset += 1) {
    const index = indexByBin[bins[offset]];
    if (index !== runIndex) runIndex = index === canvas[offset] ? TRANSPARENT_INDEX : index;
    canvas[offset] = index;
    indexes[offset] = runIndex;
  }
  return indexes;
}

/**
 * Builds a looping GIF from opaque frames. All frames share one palette, so each colour is matched once and
 * flat areas do not flicker, and each frame stores only the pixels that changed.
 */
export class GifBuilder {
  private readonly binsByFrame: Uint16Array[] = [];
  private readonly colorByBin = new Map<number, number>();
  private readonly sampleColors: number[] = [];
  private width = 0;
  private height = 0;

  constructor(private readonly frameDelayMs: number) {}

  addFrame({ width, height, pixels }: Frame): void {
    if (this.binsByFrame.length > 0 && (width !== this.width || height !== this.height)) {
      throw new RangeError(`frame size must be ${this.width}x${this.height}, received ${width}x${height}`);
    }
    this.width = width;
    this.height = height;
    const firstSampleOffset = this.binsByFrame.length % SAMPLE_STRIDE;
    for (let offset = firstSampleOffset; offset < pixels.length; offset += SAMPLE_STRIDE) {
      this.sampleColors.push(pixels[offset]);
    }
    this.binsByFrame.push(this.assignBins(pixels));
  }

  /** Yields the fraction done after each frame, so that the caller can pause or stop, and returns the file. */
  *encode(): Generator<number, Uint8Array> {
    const { width, height, binsByFrame } = this;
    const palette = quantize(toBytes(this.sampleColors), TRANSPARENT_INDEX);
    const indexByBin = this.matchBins(palette);
    while (palette.length <= TRANSPARENT_INDEX) palette.push([0, 0, 0]);

    const encoder = GIFEncoder();
    const canvas = new Uint8Array(width * height).fill(TRANSPARENT_INDEX);
    for (const [frameIndex, bins] of binsByFrame.entries()) {
      yield frameIndex / binsByFrame.length;
      encoder.writeFrame(diffFrame(bins, indexByBin, canvas), width, height, {
        palette: frameIndex === 0 ? palette : undefined,
        delay: this.frameDelayMs,
        transparent: frameIndex > 0,
        transparentIndex: TRANSPARENT_INDEX,
        dispose: DISPOSAL_KEEP,
      });
    }
    encoder.finish();
    return encoder.bytes();
  }

  /** Drawings consist of runs of one colour, so a bin is computed only where the colour changes. */
  private assignBins(pixels: Int32Array): Uint16Array {
    const pixelCount = pixels.length;
    const bins = new Uint16Array(pixelCount);
    let runColor = NaN;
    let bin = 0;
    for (let offset = 0; offset < pixelCount; offset += 1) {
      const color = pixels[offset];
      if (color !== runColor) {
        runColor = color;
        bin = ((color & 0xf8) << 8) | ((color >> 5) & 0x7e0) | ((color >> 19) & 0x1f);
        this.colorByBin.set(bin, color);
      }
      bins[offset] = bin;
    }
    return bins;
  }

  private matchBins(palette: Palette): Uint8Array {
    const indexes = applyPalette(toBytes([...this.colorByBin.values()]), palette);
    const indexByBin = new Uint8Array(BIN_COUNT);
    [...this.colorByBin.keys()].forEach((bin, position) => (indexByBin[bin] = indexes[position]));
    return indexByBin;
  }
}
