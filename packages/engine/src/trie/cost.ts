/**
 * A cost is a negative natural logarithm of a probability, in nats. Tables store it in one byte, as a
 * multiple of `COST_STEP`.
 */
export const COST_STEP = 0.125;

/** The stored cost of something that does not exist. */
export const NO_COST = 255;

export function quantizeProbability(probability: number): number {
  return Math.max(0, Math.min(NO_COST - 1, Math.round(-Math.log(probability) / COST_STEP)));
}

export function dequantizeProbability(storedCost: number): number {
  return Math.exp(-storedCost * COST_STEP);
}
