import { getBounce, getFraction, getPulse, getSine } from './motion';
import { applyTransform, createGroup, createShape, SCENE_SIZE, type SceneNode } from './scene';
import { drawSparkle } from './symbols';

// The fractions of multiples of an irrational number spread evenly and form no visible pattern.
const POSITION_STEP = (Math.sqrt(5) - 1) / 2;
const VARIATION_STEP = Math.SQRT2;
/** Drifting particles start and end this far outside the scene, which hides their return. */
const DRIFT_MARGIN = 18;
const CONFETTI = ['#ffdd40', '#ff5c93', '#5ef0c0', '#ffffff', '#6cc6ff'].map((color) =>
  createShape('M-6-3H6V3H-6Z', color),
);
const SPARKLE_POSITIONS = [
  [24, 30],
  [176, 132],
  [168, 26],
  [20, 120],
  [48, 172],
  [186, 76],
  [118, 12],
  [150, 182],
];

/** Draws `count` particles whose ages, from 0 to 1, are spread evenly over the loop. */
export function drawParticles(
  phase: number,
  count: number,
  drawParticle: (age: number, index: number) => SceneNode,
): SceneNode {
  return createGroup(
    Array.from({ length: count }, (_, index) => drawParticle(getFraction(phase + index / count), index)),
  );
}

type DriftOptions = { symbols: readonly SceneNode[]; count: number; direction: 'up' | 'down'; spin?: number };

/** Particles that cross the whole scene once a loop. `spin` is their rotation on the way, in degrees. */
export function drawDrift(phase: number, { symbols, count, direction, spin = 0 }: DriftOptions): SceneNode {
  return drawParticles(phase, count, (age, index) => {
    const distance = age * (SCENE_SIZE + 2 * DRIFT_MARGIN) - DRIFT_MARGIN;
    const variation = getFraction(index * VARIATION_STEP);
    const sway = getSine(age + variation);
    const transform = {
      x: getFraction(0.1 + index * POSITION_STEP) * SCENE_SIZE + 5 * sway,
      y: direction === 'down' ? distance : SCENE_SIZE - distance,
      angle: 14 * sway + spin * (age + variation),
      scale: 0.55 + 0.6 * variation,
    };
    return applyTransform(transform, symbols[index % symbols.length]);
  });
}

export function drawConfetti(phase: number): SceneNode {
  return drawDrift(phase, { symbols: CONFETTI, count: 26, direction: 'down', spin: 400 });
}

/** Sparkles that grow and fade in turn around the scene's edges. */
export function drawSparkles(phase: number, color?: string): SceneNode {
  const sparkle = drawSparkle(color);
  return drawParticles(phase, SPARKLE_POSITIONS.length, (age, index) => {
    const [x, y] = SPARKLE_POSITIONS[index];
    return applyTransform({ x, y, scale: 1.15 * getPulse(age) }, sparkle);
  });
}

type StreamOptions = {
  symbol: SceneNode;
  count: number;
  start: readonly [x: number, y: number];
  end: readonly [x: number, y: number];
  /** How far the path bends upwards at its middle. */
  arcHeight?: number;
  scale?: number;
  angle?: number;
};

/** Particles that grow at `start`, travel to `end` and shrink there. */
export function drawStream(phase: number, options: StreamOptions): SceneNode {
  const { symbol, count, start, end, arcHeight = 0, scale = 1, angle = 0 } = options;
  return drawParticles(phase, count, (age) => {
    const x = start[0] + (end[0] - start[0]) * age;
    const y = start[1] + (end[1] - start[1]) * age - arcHeight * getBounce(age);
    return applyTransform({ x, y, angle, scale: scale * getBounce(age ** 1.4) ** 0.6 }, symbol);
  });
}
