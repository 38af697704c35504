/**
 * The cost of a candidate is the sum of its features times these weights. They are the maximum-likelihood fit
 * to recorded swipes that `npm run swipe:fit` prints; fit them again after changing a feature or the search.
 * Distances are in key widths. A miss is the distance between a key's centre and the sample aligned with it.
 */
const SWIPE_WEIGHTS = {
  /** `ContextModel.getCost` after the previous words. */
  contextCost: 1.05,
  /** The same without context. The weight is negative: what context adds counts more than frequency. */
  frequencyCost: -0.32,
  /** The cost under `KeyAutomaton`. */
  searchCost: 0.27,
  /** The miss at the touch down. */
  startMiss: 2.65,
  /** The angle error of the finger's first movement against the direction of the second key. */
  startAngleError: 1.53,
  /** How far the lift lies beyond the last key. Fingers run past it more often than they stop short. */
  endOvershoot: -0.27,
  /** The lift's distance from the line through the last two keys. */
  endSidewaysMiss: 1.07,
  /** How far the lift lies below the last key. */
  endDownwardOffset: -0.33,
  /** The logarithm of the mean squared miss, so that a careless swipe is judged by its own scatter. */
  meanMiss: 0.81,
  /** The misses times `Trace.pace`: a slow swipe is expected to be exact. */
  paceWeightedMiss: 0.54,
  /** The misses times the slowness at the letter: where the finger stops, it stops on the key. */
  slowLetterMiss: 0.32,
  /** The letters that lie on the line between their neighbours, which the shape cannot confirm. */
  straightLetterCount: 0.94,
  /** The slowness at those letters, which can: it tells "pit" from "pot". */
  straightLetterSlowness: -1.77,
  /** Over consecutive letters, the angle errors between the finger's movement and the keys' direction. */
  angleError: 2.12,
  /** Over consecutive letters, the path length beyond a straight line. */
  detour: 0.29,
  /** Over consecutive letters, the largest distance from the line between the keys. */
  deviation: 0.65,
  /** The corners of the trace between letters. */
  skippedTurns: 0.99,
  /** Over the finger's pauses, the distance to the nearer of the two letters around the pause. */
  pauseMiss: 0.5,
  keyCount: -0.56,
  /** 1 for a word on one key, which people tap rather than swipe. */
  singleKey: 2.24,
  doubleLetterCount: 0.75,
  /** The slowness at double letters, where people pause or draw a small loop. */
  doubleLetterSlowness: -0.6,
};

export type SwipeFeatures = Record<keyof typeof SWIPE_WEIGHTS, number>;

export const FEATURE_NAMES = Object.keys(SWIPE_WEIGHTS) as readonly (keyof SwipeFeatures)[];

const ZERO_FEATURES = Object.fromEntries(FEATURE_NAMES.map((name) => [name, 0])) as SwipeFeatures;

export function createFeatures(): SwipeFeatures {
  return { ...ZERO_FEATURES };
}

/** A candidate's cost in nats, up to a constant that all candidates of one swipe share. */
export function weighFeatures(features: SwipeFeatures): number {
  return FEATURE_NAMES.reduce((cost, name) => cost + SWIPE_WEIGHTS[name] * features[name], 0);
}
