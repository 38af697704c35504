import type { Image, SKRSContext2D } from '@napi-rs/canvas';

/** A particle's state, in shares of the image size. */
interface ParticleState {
  x: number;
  y: number;
  scale: number;
  rotation: number;
}

const TURN = 2 * Math.PI;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const CONFETTI_COLORS = ['#ffe14d', '#ffffff', '#ff5d8f', '#4de1ff', '#8dff6a'];

/** Grows from 0 at birth and shrinks to 0 at the end, so a particle restarts unseen. */
function getLifeScale(age: number): number {
  return Math.min(1, 2.2 * Math.sin(Math.PI * age));
}

/** Each trajectory maps a particle's age and its lane, both in [0, 1), to its state. */
const TRAJECTORIES = {
  rise: (age, lane) => ({
    x: (lane < 0.5 ? 0.06 + 0.32 * lane : 0.6 + 0.32 * lane) + 0.025 * Math.sin(TURN * (age + lane)),
    y: 0.72 - 0.68 * age,
    scale: getLifeScale(age),
    rotation: 0.3 * Math.sin(TURN * (age + lane)),
  }),
  flutter: (age, lane) => ({
    x: lane + 0.04 * Math.sin(TURN * (age + 3 * lane)),
    y: 1.2 * age - 0.1,
    scale: 1,
    rotation: TURN * (age + 5 * lane),
  }),
  pour: (age, lane) => ({ x: lane, y: 1.2 * age - 0.1, scale: 1, rotation: 0 }),
  burst: (age, lane) => ({
    x: 0.5 + (0.22 + 0.32 * age) * Math.cos(TURN * lane),
    y: 0.4 + (0.22 + 0.26 * age) * Math.sin(TURN * lane),
    scale: getLifeScale(age),
    rotation: age * 2 - 1,
  }),
  spray: (age, lane) => {
    const direction = lane < 0.5 ? -1 : 1;
    return {
      x: 0.5 + direction * (0.2 + (0.2 + 0.2 * (lane % 0.5)) * age),
      y: 0.36 - (0.3 + 1.2 * (lane % 0.5)) * age + 0.85 * age * age,
      scale: getLifeScale(age),
      rotation: -direction * (2 - 1.8 * age),
    };
  },
  twinkle: (age, lane) => ({
    x: 0.5 + (lane < 0.5 ? -1 : 1) * (0.34 + 0.06 * Math.abs(Math.sin(TURN * lane))),
    y: 0.03 + 1.3 * (lane % 0.5),
    scale: Math.sin(Math.PI * age),
    rotation: 0.5 * age - 0.25,
  }),
  streak: (age, lane) => ({ x: 1.4 * age - 0.2, y: 0.08 + 0.62 * lane, scale: 1, rotation: 0 }),
} satisfies Record<string, (age: number, lane: number) => ParticleState>;

export interface ParticleEffect {
  trajectory: keyof typeof TRAJECTORIES;
  /** The artwork of each particle. Without it, particles are rounded bars in `colors`. */
  artwork?: string;
  colors?: readonly string[];
  count: number;
  size: number;
}

export const PARTICLE_EFFECTS = {
  confetti: { trajectory: 'flutter', colors: CONFETTI_COLORS, count: 26, size: 0.055 },
  speed: { trajectory: 'streak', colors: ['#ffffff'], count: 7, size: 0.24 },
  hearts: { trajectory: 'rise', artwork: 'red-heart', count: 8, size: 0.13 },
  sparkles: { trajectory: 'twinkle', artwork: 'sparkles', count: 6, size: 0.17 },
  stars: { trajectory: 'burst', artwork: 'star', count: 9, size: 0.11 },
  tears: { trajectory: 'spray', artwork: 'droplet', count: 8, size: 0.11 },
  rain: { trajectory: 'pour', artwork: 'droplet', count: 14, size: 0.07 },
  snow: { trajectory: 'flutter', artwork: 'snowflake', count: 12, size: 0.09 },
  petals: { trajectory: 'flutter', artwork: 'cherry-blossom', count: 9, size: 0.1 },
  money: { trajectory: 'flutter', artwork: 'dollar-banknote', count: 9, size: 0.15 },
  notes: { trajectory: 'rise', artwork: 'musical-note', count: 6, size: 0.14 },
  flames: { trajectory: 'rise', artwork: 'fire', count: 8, size: 0.15 },
  balloons: { trajectory: 'rise', artwork: 'balloon', count: 6, size: 0.19 },
  bubbles: { trajectory: 'rise', artwork: 'bubbles', count: 6, size: 0.15 },
  sleep: { trajectory: 'rise', artwork: 'zzz', count: 4, size: 0.16 },
  questions: { trajectory: 'twinkle', artwork: 'white-question-mark', count: 6, size: 0.17 },
  anger: { trajectory: 'twinkle', artwork: 'anger-symbol', count: 6, size: 0.16 },
  lightning: { trajectory: 'burst', artwork: 'high-voltage', count: 7, size: 0.15 },
} satisfies Record<string, ParticleEffect>;

export type ParticleEffectName = keyof typeof PARTICLE_EFFECTS;

/** Draws the particles into a context whose unit is the image size. `sprite` is the effect's artwork. */
export function drawParticles(
  context: SKRSContext2D,
  effect: ParticleEffect,
  sprite: Image | undefined,
  progress: number,
): void {
  for (let index = 0; index < effect.count; index += 1) {
    // Golden-ratio phases keep neighbouring lanes far apart in time.
    const age = (progress + index * GOLDEN_RATIO) % 1;
    const particle = TRAJECTORIES[effect.trajectory](age, (index + 0.5) / effect.count);
    const size = effect.size * particle.scale * (1 - 0.12 * (index % 3));
    context.save();
    context.translate(particle.x, particle.y);
    context.rotate(particle.rotation);
    if (sprite) {
      context.drawImage(sprite, -size / 2, -size / 2, size, size);
    } else if (effect.colors) {
      context.fillStyle = effect.colors[index % effect.colors.length];
      context.beginPath();
      context.roundRect(-size / 2, -0.01, size, 0.02, 0.008);
      context.fill();
    }
    context.restore();
  }
}
