import { z } from 'zod';

const countSchema = z.int().nonnegative();

const packSourceSchema = z.object({
  name: z.string(),
  license: z.string(),
  version: z.string().optional(),
  credit: z.string().optional(),
  url: z.string().optional(),
});

const packManifestEntrySchema = z.object({
  code: z.string(),
  nativeName: z.string(),
  englishName: z.string(),
  /** Rises whenever a build changes the pack's content. */
  version: z.int().positive(),
  /** The size of the gzipped file. */
  sizeBytes: countSchema,
  unpackedSizeBytes: countSchema,
  /** The hexadecimal SHA-256 digest of the gzipped file. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  wordCount: countSchema,
  bigramCount: countSchema,
  trigramCount: countSchema,
  emojiKeywordCount: countSchema,
  sources: z.array(packSourceSchema).readonly(),
});

export const MANIFEST_FORMAT_VERSION = 1;

export const packManifestSchema = z.object({
  formatVersion: z.literal(MANIFEST_FORMAT_VERSION),
  packs: z.array(packManifestEntrySchema),
});

export type PackManifestEntry = z.infer<typeof packManifestEntrySchema>;
