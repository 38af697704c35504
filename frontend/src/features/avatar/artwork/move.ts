import type { BackdropColors } from '../../../animation/scene/backdrops';
import type { SceneNode } from '../../../animation/scene/scene';
import type { Pose } from './figure';

/** One avatar animation. Phase 0 is its most telling moment, since it is the thumbnail and the first frame. */
export type Move = {
  drawBackdrop: (phase: number, colors: BackdropColors) => SceneNode;
  colors: BackdropColors;
  getPose: (phase: number) => Pose;
  /** Particles behind the avatar. */
  drawBackground?: (phase: number) => SceneNode;
  /** Particles and objects in front of it. */
  drawForeground?: (phase: number) => SceneNode;
};

/** The closed eyes of a blink, or undefined for the avatar's own eyes. */
export function getBlinkingEyes(phase: number): string | undefined {
  return phase >= 0.6 && phase < 0.7 ? 'asleep' : undefined;
}
