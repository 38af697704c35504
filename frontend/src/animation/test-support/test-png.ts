import { deflateSync } from 'node:zlib';

function createChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  return chunk;
}

/** An RGBA PNG whose image data spans two chunks. Each row is its filter type followed by its residuals. */
export function createPng(rows: number[][], bitDepth = 8): Uint8Array {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, bitDepth, 6, 0, 0, 0]);
  header.writeUInt32BE((rows[0].length - 1) / (bitDepth / 2));
  header.writeUInt32BE(rows.length, 4);
  const imageData = deflateSync(Buffer.from(rows.flat()));
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createChunk('IHDR', header),
    createChunk('IDAT', imageData.subarray(0, 5)),
    createChunk('IDAT', imageData.subarray(5)),
    createChunk('IEND', new Uint8Array()),
  ]);
}
