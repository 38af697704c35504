import type { MotionName } from './motions';
import type { ParticleEffectName } from './particles';

/** Raise this when a change to the drawing code should replace cached images. */
export const RENDERER_VERSION = 1;

export const MEDIA_VARIANTS = ['preview', 'full'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** Width and height in pixels. Previews are small because a keyboard has little memory. */
export const IMAGE_SIZES = {
  gif: { full: 360, preview: 180 },
  sticker: { full: 512, preview: 192 },
} as const;

export interface GifDesign {
  type: 'gif';
  caption: string;
  /** Fluent Emoji names. With more than one, the expression changes during the loop. */
  artworks: string[];
  motion: MotionName;
  effect: ParticleEffectName;
}

export interface StickerDesign {
  type: 'sticker';
  caption?: string;
  artworks: [string];
}

export type Design = GifDesign | StickerDesign;

export interface RenderTask {
  design: Design;
  variant: MediaVariant;
}
