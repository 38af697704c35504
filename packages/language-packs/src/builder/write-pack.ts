import { getLanguage } from '@keyloom/engine/languages';
import type { PackContent } from '@keyloom/engine/pack';
import { encodePack } from '@keyloom/engine/pack-encoder';
import { gzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { MANIFEST_FORMAT_VERSION, packManifestSchema, type PackManifestEntry } from '../catalog/manifest';
import { getManifestPath, getPackPath, readPackManifest } from '../catalog/pack-files';

export type UnversionedPackContent = Omit<PackContent, 'version'>;
type EncodedPack = { readonly file: Uint8Array; readonly entry: PackManifestEntry };

function countNgrams({ ngrams }: PackContent, historyLength: number): number {
  const contexts = ngrams.filter(({ history }) => history.length === historyLength);
  return contexts.reduce((sum, { successors }) => sum + successors.length, 0);
}

function compressPack(content: PackContent): EncodedPack {
  const { code, nativeName, englishName } = getLanguage(content.language);
  const bytes = encodePack(content);
  // fflate's output, unlike zlib's, is the same on every Node version and processor.
  const file = gzipSync(bytes, { level: 9, mem: 12, mtime: 0 });
  const entry = {
    code,
    nativeName,
    englishName,
    version: content.version,
    sizeBytes: file.length,
    unpackedSizeBytes: bytes.length,
    sha256: createHash('sha256').update(file).digest('hex'),
    wordCount: content.words.length,
    bigramCount: countNgrams(content, 1),
    trigramCount: countNgrams(content, 2),
    emojiKeywordCount: content.emojiByKeyword.size,
    sources: content.attribution,
  };
  return { file, entry };
}

function writeFileAtomically(path: string, data: string | Uint8Array): void {
  writeFileSync(`${path}.tmp`, data);
  renameSync(`${path}.tmp`, path);
}

/** Writes the pack and its manifest entry. The version rises only if the pack differs from the listed one. */
export function writePack(content: UnversionedPackContent, outputDirectory: string): PackManifestEntry {
  const entries = existsSync(getManifestPath(outputDirectory)) ? readPackManifest(outputDirectory) : [];
  const previousEntry = entries.find(({ code }) => code === content.language);
  let pack = compressPack({ ...content, version: previousEntry?.version ?? 1 });
  if (previousEntry && previousEntry.sha256 !== pack.entry.sha256) {
    pack = compressPack({ ...content, version: previousEntry.version + 1 });
  }

  const packs = [...entries.filter((entry) => entry !== previousEntry), pack.entry];
  packs.sort((first, second) => (first.code < second.code ? -1 : 1));
  // Parsing puts every entry's keys in the schema's order, so the file does not depend on which pack was built last.
  const manifest = packManifestSchema.parse({ formatVersion: MANIFEST_FORMAT_VERSION, packs });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileAtomically(getPackPath(content.language, outputDirectory), pack.file);
  writeFileAtomically(getManifestPath(outputDirectory), `${JSON.stringify(manifest, null, 2)}\n`);
  return pack.entry;
}
