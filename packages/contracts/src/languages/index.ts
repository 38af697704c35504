import { z } from 'zod';

import { createPageSchema } from '../api';

/** A downloadable language pack. */
const packListingSchema = z.object({
  code: z.string(),
  /** The language's name in English. */
  name: z.string(),
  nativeName: z.string(),
  version: z.int().positive(),
  /** The size of the gzipped download. */
  sizeBytes: z.int().positive(),
  unpackedSizeBytes: z.int().positive(),
  /** The hexadecimal SHA-256 digest of the gzipped download. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  wordCount: z.int().nonnegative(),
});
export type PackListing = z.infer<typeof packListingSchema>;

/** Always one page. */
export const packListingPageSchema = createPageSchema(packListingSchema);
