import { z } from 'zod';

export const THEME_NAME_MIN_LENGTH = 3;
export const THEME_NAME_MAX_LENGTH = 30;
export const THEME_IMAGE_MAX_BYTES = 2_000_000;
/** Width over height of a portrait phone keyboard with its suggestion strip. */
export const THEME_IMAGE_ASPECT_RATIO = 3 / 2;
/** In pixels: the width of the widest phone screens. */
export const THEME_IMAGE_WIDTH = 1440;
export const MAX_IMAGE_DIMMING = 80;
export const MAX_BORDER_WIDTH = 3;

export const KEY_SHAPES = ['square', 'rounded', 'circle'] as const;
export const KEY_FONTS = [
  'system',
  'inter',
  'nunito',
  'playfair',
  'jetbrainsMono',
  'caveat',
  'pacifico',
  'orbitron',
] as const;
export const DESIGN_KINDS = [
  'linear',
  'halo',
  'mesh',
  'aurora',
  'bokeh',
  'ribbons',
  'stripes',
  'dots',
  'gingham',
  'scallops',
  'honeycomb',
  'terrazzo',
  'contours',
  'facets',
  'hearts',
  'blossoms',
  'arches',
  'mountains',
  'dunes',
  'ocean',
  'forest',
  'skyline',
  'galaxy',
  'synthwave',
  'clouds',
] as const;

export const hexColorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'must have the form #RRGGBB')
  .toLowerCase();

const NAME_LENGTH_MESSAGE = `must have ${THEME_NAME_MIN_LENGTH} to ${THEME_NAME_MAX_LENGTH} characters`;
/** Control characters, zero-width spaces and bidirectional overrides. Joiners stay: emoji and Persian need them. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

export function normalizeThemeName(name: string): string {
  return name.replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, '').replace(/ +/g, ' ').trim().normalize();
}

export const themeNameSchema = z
  .string()
  .overwrite(normalizeThemeName)
  .refine((name) => {
    const codePointCount = Array.from(name).length;
    return codePointCount >= THEME_NAME_MIN_LENGTH && codePointCount <= THEME_NAME_MAX_LENGTH;
  }, NAME_LENGTH_MESSAGE);

const imageBackgroundSchema = z.object({
  type: z.literal('image'),
  /** A container-relative file name, never a path outside the container or a URI. */
  value: z
    .string()
    .max(100)
    .regex(/^([\w-]+\/)?[\w-]+\.(jpg|png)$/, 'must be a relative .jpg or .png file name'),
  /** Mean colours of the image's regions, so that contrast is computed without decoding the image. */
  sampleColors: z.array(hexColorSchema).min(1).max(12),
  /** Opacity of the black overlay, in percent. */
  dimming: z.int().min(0).max(MAX_IMAGE_DIMMING),
});

const designSchema = z.object({
  kind: z.enum(DESIGN_KINDS),
  /** Painted over `background.value`. */
  colors: z.tuple([hexColorSchema, hexColorSchema, hexColorSchema]),
  /** Selects the composition: angles, positions and scale. */
  seed: z.int().min(0).max(999_999),
});

/** The part of a theme that determines how the keyboard is drawn. */
export const themeAppearanceSchema = z.object({
  background: z.discriminatedUnion('type', [
    z.object({ type: z.literal('color'), value: hexColorSchema }),
    imageBackgroundSchema,
  ]),
  /** Ignored when the background is an image. */
  design: designSchema.optional(),
  keyColor: hexColorSchema,
  keyTextColor: hexColorSchema,
  accentColor: hexColorSchema,
  font: z.enum(KEY_FONTS),
  keyShape: z.enum(KEY_SHAPES),
  keyOpacity: z.int().min(0).max(100),
  border: z.object({ width: z.number().min(0).max(MAX_BORDER_WIDTH), color: hexColorSchema }),
});

export const themeSchema = themeAppearanceSchema.extend({
  id: z.string().min(1).max(100),
  name: themeNameSchema,
  origin: z.enum(['builtIn', 'own', 'market', 'shared']),
  remoteId: z.string().optional(),
  publishState: z.enum(['local', 'pending', 'published', 'rejected']),
  /** The moderator's words. */
  rejectionReason: z.string().optional(),
  /** The API's error code, when the upload itself was refused. */
  refusalCode: z.string().optional(),
});

export type Theme = z.infer<typeof themeSchema>;
export type ThemeAppearance = z.infer<typeof themeAppearanceSchema>;
export type ThemeDesign = z.infer<typeof designSchema>;
export type ImageBackground = z.infer<typeof imageBackgroundSchema>;
export type DesignKind = (typeof DESIGN_KINDS)[number];
export type KeyFont = (typeof KEY_FONTS)[number];
export type KeyShape = (typeof KEY_SHAPES)[number];
