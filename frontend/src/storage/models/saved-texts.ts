import { z } from 'zod';

const shortcutSchema = z.object({
  id: z.int(),
  trigger: z.string(),
  expansion: z.string(),
  createdAt: z.iso.datetime(),
});

const snippetSchema = z.object({ id: z.int(), text: z.string(), createdAt: z.iso.datetime() });

const customKeySchema = z.object({
  id: z.int(),
  label: z.string(),
  output: z.string(),
  slot: z.enum(['fifthRow', 'longPress']),
  /** The key's order among the keys of its slot. */
  position: z.int(),
  /** The id of the layout key whose long-press shows this key; null in the fifth row. */
  keyId: z.string().nullable(),
});

export const savedTextsSchema = z.object({
  shortcuts: z.array(shortcutSchema),
  snippets: z.array(snippetSchema),
  customKeys: z.array(customKeySchema),
});

export type SavedTexts = z.infer<typeof savedTextsSchema>;

export const NO_SAVED_TEXTS: SavedTexts = { shortcuts: [], snippets: [], customKeys: [] };
