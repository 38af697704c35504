import { z } from 'zod';

import { createTextSchema, pageQuerySchema } from '../api';

export const MAXIMUM_EXPRESSION_QUERY_LENGTH = 100;

const catalogueItemTypeSchema = z.enum(['gif', 'sticker']);
export type CatalogueItemType = z.infer<typeof catalogueItemTypeSchema>;

/** A GIF or sticker. `url` and `previewUrl` are relative to the API address and never change. */
export const catalogueItemSchema = z.object({
  id: z.string(),
  type: catalogueItemTypeSchema,
  url: z.string().startsWith('/'),
  previewUrl: z.string().startsWith('/'),
  mimeType: z.enum(['image/gif', 'image/png']),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  /** The caption, or the name of what the picture shows. */
  title: z.string(),
  altText: z.string(),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

export const catalogueQuerySchema = z.object({
  q: createTextSchema(0, MAXIMUM_EXPRESSION_QUERY_LENGTH)
    .default('')
    .describe('Search text. Featured items are returned when it is empty.'),
  language: createTextSchema(0, 16).optional().describe('Code of a language to match besides English.'),
  type: catalogueItemTypeSchema.optional().describe('Returns only this type.'),
  cursor: pageQuerySchema.shape.cursor,
  limit: z.coerce.number().int().min(1).max(60).default(24).describe('Items of each type in a page.'),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const cataloguePageSchema = z.object({
  gifs: z.array(catalogueItemSchema),
  stickers: z.array(catalogueItemSchema),
  nextCursor: z.string().nullable(),
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
