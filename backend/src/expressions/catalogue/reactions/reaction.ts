import type { MotionName } from '../../rendering/motions';
import type { ParticleEffectName } from '../../rendering/particles';

/**
 * One captioned GIF. `artworks` holds Fluent Emoji names separated by spaces: with several, the expression
 * changes during the loop. `tags` are English search words that the caption and the artwork do not supply.
 */
export type Reaction = readonly [
  caption: string,
  artworks: string,
  motion: MotionName,
  effect: ParticleEffectName,
  tags: string,
];

/** Reactions that all match the words of `tags`, most widely used first. */
export interface ReactionGroup {
  tags: string;
  /** Seasonal reactions are found by search, but featured last. */
  isSeasonal?: boolean;
  reactions: readonly Reaction[];
}
