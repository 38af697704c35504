const FULL_TURN = 2 * Math.PI;

export function getFraction(value: number): number {
  return value - Math.floor(value);
}

/** Swings from 0 to 1, to -1 and back, `cycleCount` times a loop. */
export function getSine(phase: number, cycleCount = 1): number {
  return Math.sin(FULL_TURN * cycleCount * phase);
}

/** Rises smoothly from 0 to 1 and falls back, `cycleCount` times a loop. */
export function getPulse(phase: number, cycleCount = 1): number {
  return (1 - Math.cos(FULL_TURN * cycleCount * phase)) / 2;
}

/** The height, from 0 to 1, of a ball that bounces `cycleCount` times a loop. */
export function getBounce(phase: number, cycleCount = 1): number {
  return Math.abs(Math.sin(Math.PI * cycleCount * phase));
}

/** 0 until `startPhase`, 1 from `endPhase`, and linear between them. */
export function getProgress(phase: number, startPhase: number, endPhase: number): number {
  return Math.min(1, Math.max(0, (phase - startPhase) / (endPhase - startPhase)));
}

/** Eases from 0 to 1, and overshoots by a tenth on the way. */
function easeOutBack(progress: number): number {
  return 1 + 2.7 * (progress - 1) ** 3 + 1.7 * (progress - 1) ** 2;
}

/** Springs from 0 to 1 at `startPhase`, holds, and is back at 0 by `endPhase`. */
export function getEnvelope(phase: number, startPhase: number, endPhase: number): number {
  const attack = easeOutBack(getProgress(phase, startPhase, startPhase + 0.2));
  return attack * (1 - getProgress(phase, endPhase - 0.15, endPhase) ** 2);
}
