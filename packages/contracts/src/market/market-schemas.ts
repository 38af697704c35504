import { z } from 'zod';

import { createPageSchema, createSingleLineSchema, createTextSchema, pageQuerySchema } from '../api';
import { THEME_IMAGE_MAX_BYTES, themeAppearanceSchema, themeNameSchema } from '../theme';
import { THEME_COLORS, THEME_STYLES } from './theme-facets';

export const SEARCH_QUERY_MAX_LENGTH = 60;
export const REASON_MIN_LENGTH = 3;
export const REASON_MAX_LENGTH = 300;
export const REPORT_REASONS = ['offensive', 'copyright', 'personal', 'unreadable', 'other'] as const;
export const THEME_FILE_VERSION = 1;

export const remoteIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const starsSchema = z.int().min(1).max(5);

export const marketQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['top', 'new']).default('top'),
  q: createSingleLineSchema(0, SEARCH_QUERY_MAX_LENGTH).optional(),
  color: z.enum(THEME_COLORS).optional(),
  style: z.enum(THEME_STYLES).optional(),
});

export const marketThemeSchema = z.object({
  remoteId: remoteIdSchema,
  name: z.string(),
  /** Empty for a theme that was shared by link. */
  creatorName: z.string(),
  previewUrl: z.string(),
  /** Zero while `ratingCount` is zero. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  downloads: z.int(),
  createdAt: z.iso.datetime(),
});

export const marketPageSchema = createPageSchema(marketThemeSchema);

/** `unlisted` themes were shared by link: anyone who has the id can read them, and no list shows them. */
const themeStatusSchema = z.enum(['pending', 'published', 'rejected', 'unlisted']);

/** A theme as it is downloaded. */
export const themeFileSchema = z.object({
  version: z.literal(THEME_FILE_VERSION),
  remoteId: remoteIdSchema,
  name: themeNameSchema,
  ...themeAppearanceSchema.shape,
  imageUrl: z.string().nullable(),
});

export const themeDetailSchema = marketThemeSchema.extend({
  status: themeStatusSchema,
  appearance: themeAppearanceSchema,
  imageUrl: z.string().nullable(),
  /** The signed-in user's rating. */
  ownStars: starsSchema.nullable(),
});

/** The body of a publish or a share. */
export const themeUploadSchema = z
  .object({
    name: themeNameSchema,
    ...themeAppearanceSchema.shape,
    imageBase64: z
      .string()
      .max(Math.ceil(THEME_IMAGE_MAX_BYTES / 3) * 4, `must encode at most ${THEME_IMAGE_MAX_BYTES} bytes`)
      .optional(),
  })
  .refine((upload) => (upload.background.type === 'image') === (upload.imageBase64 !== undefined), {
    path: ['imageBase64'],
    message: 'must be present if and only if background.type is "image"',
  });

export const submissionSchema = z.object({
  remoteId: remoteIdSchema,
  name: z.string(),
  status: themeStatusSchema,
  rejectionReason: z.string().nullable(),
});

export const submissionListSchema = z.object({ items: z.array(submissionSchema) });

export const shareLinkSchema = z.object({ remoteId: remoteIdSchema, url: z.url(), revokeToken: z.string() });

export const ratingRequestSchema = z.object({ stars: starsSchema });

export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS).default('other'),
  details: createTextSchema(0, REASON_MAX_LENGTH).default(''),
});

export const rejectionRequestSchema = z.object({
  reason: createTextSchema(REASON_MIN_LENGTH, REASON_MAX_LENGTH),
});

const moderationItemSchema = marketThemeSchema.extend({
  status: themeStatusSchema,
  /** The background photo without keys over it. */
  imageUrl: z.string().nullable(),
  reports: z.array(z.object({ reason: z.enum(REPORT_REASONS), details: z.string() })),
});

export const moderationListSchema = createPageSchema(moderationItemSchema);

export type MarketQuery = z.infer<typeof marketQuerySchema>;
export type MarketTheme = z.infer<typeof marketThemeSchema>;
export type ThemeStatus = z.infer<typeof themeStatusSchema>;
export type ThemeFile = z.infer<typeof themeFileSchema>;
export type ThemeDetail = z.infer<typeof themeDetailSchema>;
export type ThemeUpload = z.infer<typeof themeUploadSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type ThemeReport = z.infer<typeof reportRequestSchema>;
export type ModerationItem = z.infer<typeof moderationItemSchema>;
