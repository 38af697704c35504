import { unzlibSync } from 'fflate';
import UPNG from 'upng-js';

import { unfilterRow } from './png-filters';

/** Each pixel is one 32-bit value whose bytes in memory are red, green, blue and alpha. */
export type Frame = { width: number; height: number; pixels: Int32Array };

// A PNG file is a signature followed by chunks: length, type, data and checksum. The first chunk is the header.
const SIGNATURE_SIZE = 8;
const CHUNK_TYPE_OFFSET = 4;
const CHUNK_DATA_OFFSET = 8;
const CHUNK_OVERHEAD = 12;
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colorType: 25, interlacing: 28 };
/** "IDAT" in ASCII. */
const IMAGE_DATA_TYPE = 0x49444154;
const RGBA_COLOR_TYPE = 6;
const BYTES_PER_PIXEL = 4;

function joinImageData(pngBytes: Uint8Array, view: DataView): Uint8Array {
  const data = new Uint8Array(pngBytes.length);
  let size = 0;
  for (
    let offset = SIGNATURE_SIZE;
    offset < pngBytes.length;
    offset += view.getUint32(offset) + CHUNK_OVERHEAD
  ) {
    if (view.getUint32(offset + CHUNK_TYPE_OFFSET) !== IMAGE_DATA_TYPE) continue;
    const dataOffset = offset + CHUNK_DATA_OFFSET;
    data.set(pngBytes.subarray(dataOffset, dataOffset + view.getUint32(offset)), size);
    size += view.getUint32(offset);
  }
  return data.subarray(0, size);
}

function decodeRgba8(imageData: Uint8Array, width: number, height: number): Int32Array {
  const rowSize = width * BYTES_PER_PIXEL;
  // Each row is one filter byte followed by its residuals.
  const rows = unzlibSync(imageData, { out: new Uint8Array((rowSize + 1) * height) });
  const pixels = new Int32Array(width * height);
  const pixelBytes = new Uint8Array(pixels.buffer);
  let previousRow = new Int32Array(width);
  for (let y = 0; y < height; y += 1) {
    const offset = y * (rowSize + 1);
    pixelBytes.set(rows.subarray(offset + 1, offset + 1 + rowSize), y * rowSize);
    const row = pixels.subarray(y * width, (y + 1) * width);
    unfilterRow(rows[offset], row, previousRow);
    previousRow = row;
  }
  return pixels;
}

/**
 * Decoding is the largest cost of a GIF on Hermes, so the usual format, 8-bit RGBA, is unfiltered a pixel at a
 * time. upng-js reads the other formats, such as the 16-bit images of wide-colour iPhones.
 */
export function decodePngFrame(pngBytes: Uint8Array): Frame {
  const view = new DataView(pngBytes.buffer, pngBytes.byteOffset, pngBytes.length);
  const width = view.getUint32(HEADER_OFFSETS.width);
  const height = view.getUint32(HEADER_OFFSETS.height);
  const isRgba8 =
    pngBytes[HEADER_OFFSETS.bitDepth] === 8 &&
    pngBytes[HEADER_OFFSETS.colorType] === RGBA_COLOR_TYPE &&
    pngBytes[HEADER_OFFSETS.interlacing] === 0;
  const pixels = isRgba8
    ? decodeRgba8(joinImageData(pngBytes, view), width, height)
    : new Int32Array(UPNG.toRGBA8(UPNG.decode(new Uint8Array(pngBytes).buffer))[0]);
  return { width, height, pixels };
}
