import { ARRANGEMENTS } from '@keyloom/engine/layout';
import { z } from 'zod';

const customLayoutSchema = z.object({
  arrangement: z.enum(ARRANGEMENTS).nullable(),
  swaps: z.array(z.tuple([z.string(), z.string()]).readonly()).readonly(),
});

/** Keyed by language code. A language without an entry has its standard layout. */
export const customLayoutsSchema = z.record(z.string(), customLayoutSchema);

export type CustomLayouts = z.infer<typeof customLayoutsSchema>;
