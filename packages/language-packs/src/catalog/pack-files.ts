import { getLanguage } from '@keyloom/engine/languages';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { packManifestSchema, type PackManifestEntry } from './manifest';

/** The directory of the committed packs. */
export const PACK_DIRECTORY = fileURLToPath(new URL('../../packs', import.meta.url));

export function getManifestPath(packDirectory = PACK_DIRECTORY): string {
  return join(packDirectory, 'manifest.generated.json');
}

/** Throws for a `languageCode` that is not in the language list, so it cannot name another file. */
export function getPackPath(languageCode: string, packDirectory = PACK_DIRECTORY): string {
  return join(packDirectory, `${getLanguage(languageCode).code}.pack.gz`);
}

/** The built packs, in the order of their language codes. */
export function readPackManifest(packDirectory = PACK_DIRECTORY): PackManifestEntry[] {
  return packManifestSchema.parse(JSON.parse(readFileSync(getManifestPath(packDirectory), 'utf8'))).packs;
}

/** The gzipped file, as it is downloaded. */
export function readCompressedPack(languageCode: string, packDirectory = PACK_DIRECTORY): Buffer {
  return readFileSync(getPackPath(languageCode, packDirectory));
}

/** The unpacked bytes, in a buffer of their own, for `openPack`. */
export function readPackBytes(languageCode: string, packDirectory = PACK_DIRECTORY): Uint8Array {
  return new Uint8Array(gunzipSync(readCompressedPack(languageCode, packDirectory)));
}
