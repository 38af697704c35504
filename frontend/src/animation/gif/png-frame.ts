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
const CHANNEL_COUNT = 4;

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

/** Packs the high byte of each 16-bit channel. A pixel of `wideRow` is two values, of two channels each. */
function packHighBytes(wideRow: Int32Array, row: Int32Array): void {
  for (let x = 0; x < row.length; x += 1) {
    const redGreen = wideRow[2 * x];
    const blueAlpha = wideRow[2 * x + 1];
    if ((redGreen | blueAlpha) === 0) continue;
    row[x] =
      (redGreen & 0xff) | ((redGreen >> 8) & 0xff00) | ((blueAlpha & 0xff) << 16) | ((blueAlpha >> 16) << 24);
  }
}

/** The filters treat each byte of a pixel separately, so the low bytes of a 16-bit image are dropped first. */
function decodeRgba(imageData: Uint8Array, width: number, height: number, bitDepth: number): Int32Array {
  const rowSize = (width * CHANNEL_COUNT * bitDepth) / 8;
  // Each row is one filter byte followed by its residuals.
  const rows = unzlibSync(imageData, { out: new Uint8Array((rowSize + 1) * height) });
  const pixels = new Int32Array(width * height);
  const residualBytes = new Uint8Array(rowSize);
  const residuals = new Int32Array(residualBytes.buffer);
  let previousRow = new Int32Array(width);
  for (let y = 0; y < height; y += 1) {
    const offset = y * (rowSize + 1);
    residualBytes.set(rows.subarray(offset + 1, offset + 1 + rowSize));
    const row = pixels.subarray(y * width, (y + 1) * width);
    if (bitDepth === 16) packHighBytes(residuals, row);
    else row.set(residuals);
    unfilterRow(rows[offset], row, previousRow);
    previousRow = row;
  }
  return pixels;
}

/**
 * Decoding is the largest cost of a GIF on Hermes, so RGBA, which has 16 bits a channel on wide-colour iPhones, is
 * unfiltered a pixel at a time. upng-js reads any other format.
 */
export function decodePngFrame(pngBytes: Uint8Array): Frame {
  const view = new DataView(pngBytes.buffer, pngBytes.byteOffset, pngBytes.length);
  const width = view.getUint32(HEADER_OFFSETS.width);
  const height = view.getUint32(HEADER_OFFSETS.height);
  const isRgba =
    pngBytes[HEADER_OFFSETS.colorType] === RGBA_COLOR_TYPE && pngBytes[HEADER_OFFSETS.interlacing] === 0;
  const pixels = isRgba
    ? decodeRgba(joinImageData(pngBytes, view), width, height, pngBytes[HEADER_OFFSETS.bitDepth])
    : new Int32Array(UPNG.toRGBA8(UPNG.decode(new Uint8Array(pngBytes).buffer))[0]);
  return { width, height, pixels };
}
