/** The cost of each typing error, in nats, relative to a correct touch. */
export const ERROR_COSTS = {
  /** A letter typed without its accent, or the base key of a long-press letter. */
  missingAccent: 1.5,
  /** Another form of the same base letter, where the intended form has its own key or no accent. */
  wrongAccent: 4,
  vowelSubstitution: 6,
  substitution: 10,
  confusion: 5.5,
  transposition: 5.5,
  /** An omitted apostrophe or hyphen. */
  optionalOmission: 1.5,
  doubleOmission: 4,
  vowelOmission: 5.5,
  omission: 6,
  doubleInsertion: 5,
  /** An extra touch next to the previous touch. */
  adjacentInsertion: 7,
  vowelInsertion: 7,
  insertion: 8,
  /** Added to an omission, an insertion or a spelling error in the first letter, where they are rare. */
  firstLetter: 2,
  missedSpace: 5,
  /** Added to the touch cost of a letter that was typed instead of the space bar. */
  misHitSpace: 1.5,
};

/** Touches scatter around the key centre by a Student's t distribution, whose tails are heavy. */
export const TOUCH_SCATTER = {
  /** In key widths. */
  scaleX: 0.36,
  /** In key heights. */
  scaleY: 0.28,
  degreesOfFreedom: 12,
};

/** The cost of a touch that is `deltaX` key widths and `deltaY` key heights from the intended point. */
export function getTouchCost(deltaX: number, deltaY: number): number {
  const { scaleX, scaleY, degreesOfFreedom } = TOUCH_SCATTER;
  const squaredDistance = (deltaX * deltaX) / (scaleX * scaleX) + (deltaY * deltaY) / (scaleY * scaleY);
  return (degreesOfFreedom / 2 + 1) * Math.log(1 + squaredDistance / degreesOfFreedom);
}
