import { Gunzip } from 'fflate';

import type { CommonServices } from '@/services';

import { yieldToEventLoop } from '@/shared/yield-to-event-loop';

import type { LanguageSelection } from './models/language-selection';

const BUNDLED_PACK_DIRECTORY = 'bundled-packs';
// Hermes inflates a chunk in about 2 ms. A step takes several, because on a phone each yield waits for a frame.
const INFLATE_CHUNK_BYTES = 4 * 1024;
const INFLATE_STEP_MS = 10;
const GZIP_SIZE_FIELD_BYTES = 4;
export const MAX_PACK_BYTES = 32 * 1024 * 1024;

type PackServices = Pick<CommonServices, 'files' | 'bundledPack'>;

/** Inflates a gzipped pack in steps, yielding to touches between them. */
export async function unpackPack(compressed: Uint8Array): Promise<Uint8Array> {
  const trailer = new DataView(compressed.buffer, compressed.byteOffset, compressed.length);
  const sizeBytes = trailer.getUint32(compressed.length - GZIP_SIZE_FIELD_BYTES, true);
  if (sizeBytes > MAX_PACK_BYTES) {
    throw new RangeError(`Pack declares ${sizeBytes} unpacked bytes; the limit is ${MAX_PACK_BYTES}`);
  }

  const bytes = new Uint8Array(sizeBytes);
  let writeOffset = 0;
  const gunzip = new Gunzip((chunk) => {
    bytes.set(chunk, writeOffset);
    writeOffset += chunk.length;
  });
  let stepStartTimeMs = Date.now();
  for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    gunzip.push(compressed.subarray(offset, end), end >= compressed.length);
    if (Date.now() - stepStartTimeMs < INFLATE_STEP_MS) continue;
    await yieldToEventLoop();
    stepStartTimeMs = Date.now();
  }
  return bytes;
}

function getBundledPackFileName({ bundledPack }: PackServices): string {
  return `${BUNDLED_PACK_DIRECTORY}/${bundledPack.code}-${bundledPack.contentHash}.pack`;
}

/** Unpacks the bundled pack into the shared container once per release, so that the keyboard opens it at once. */
export async function installBundledPack(services: PackServices): Promise<void> {
  if (!(await services.files.exists(getBundledPackFileName(services)))) await reinstallBundledPack(services);
}

export async function reinstallBundledPack(services: PackServices): Promise<void> {
  const { files, bundledPack } = services;
  const fileName = getBundledPackFileName(services);
  const outdatedFileNames = (await files.list(BUNDLED_PACK_DIRECTORY)).filter((name) => name !== fileName);
  // This release reads none of them. Removing them first makes room, and leaves none behind after a crash.
  await Promise.all(outdatedFileNames.map((outdatedFileName) => files.remove(outdatedFileName)));
  await files.write(fileName, await unpackPack(await bundledPack.readCompressedBytes()));
}

/** The unpacked bytes of a language's pack, or null when it has none. */
export async function readPackBytes(
  services: PackServices,
  code: string,
  installedPacks: LanguageSelection['installedPacks'],
): Promise<Uint8Array | null> {
  const { files, bundledPack } = services;
  if (code in installedPacks) return files.readBytes(installedPacks[code].fileName);
  if (code !== bundledPack.code) return null;
  // The keyboard can start before the app has run `installBundledPack` for this release.
  const installedBytes = await files.readBytes(getBundledPackFileName(services));
  return installedBytes ?? unpackPack(await bundledPack.readCompressedBytes());
}
