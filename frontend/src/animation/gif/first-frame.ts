// A GIF file is a header, an optional palette, blocks and a trailer. A block is an extension or an image.
const HEADER_SIZE = 13;
const HEADER_FLAGS_OFFSET = 10;
const EXTENSION_INTRODUCER = 0x21;
const EXTENSION_HEADER_SIZE = 2;
const IMAGE_DESCRIPTOR_SIZE = 10;
const LZW_CODE_SIZE_LENGTH = 1;
const TRAILER = 0x3b;

function getPaletteSize(flags: number): number {
  return flags & 0x80 ? 3 * (2 << (flags & 0x07)) : 0;
}

/** Returns the offset after the length-prefixed sub-blocks that start at `startOffset`. */
function skipSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  while (bytes[offset] > 0) offset += bytes[offset] + 1;
  return offset + 1;
}

/** Returns a GIF that ends after the first frame of `gifBytes`. */
export function extractFirstFrame(gifBytes: Uint8Array): Uint8Array {
  let offset = HEADER_SIZE + getPaletteSize(gifBytes[HEADER_FLAGS_OFFSET]);
  while (gifBytes[offset] === EXTENSION_INTRODUCER) {
    offset = skipSubBlocks(gifBytes, offset + EXTENSION_HEADER_SIZE);
  }
  offset += IMAGE_DESCRIPTOR_SIZE;
  offset = skipSubBlocks(gifBytes, offset + getPaletteSize(gifBytes[offset - 1]) + LZW_CODE_SIZE_LENGTH);
  const stillBytes = gifBytes.slice(0, offset + 1);
  stillBytes[offset] = TRAILER;
  return stillBytes;
}
