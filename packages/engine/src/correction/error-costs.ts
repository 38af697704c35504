/** The cost of each typing error, in nats, relative to a correct touch. */
export const ERROR_COSTS = {
  /** A letter typed without its accent, or the base key of a long-press letter. */
  missingAccent: 1.5,
  /** Another form of the same base letter, where the intended form has its own key or no accent. */
  wrongAccent: 4,
  vowelSubstitution: 6,
  substitution: 10.5,
  confusion: 5.5,
  transposition: 5,
  /** Two letters swapped across a third, as in "revelant". */
  distantTransposition: 9,
  /** An omitted apostrophe or hyphen. */
  optionalOmission: 1.5,
  doubleOmission: 3.5,
  vowelOmission: 4.25,
  omission: 5.25,
  doubleInsertion: 5,
  /** An extra touch next to the previous touch. */
  adjacentInsertion: 7,
  vowelInsertion: 7.5,
  insertion: 8,
  /** Added to an omission, an insertion or a spelling error in the first letter, where they are rare. */
  firstLetter: 2,
  missedSpace: 6.5,
  /** Added to a split into two words that neither the pack nor the user has paired. */
  unattestedPair: 2.5,
  /** Added to the touch cost of a letter that was typed instead of the space bar. */
  misHitSpace: 3,
  /** A space inside a word, as an extra touch or instead of a letter above the space bar. */
  straySpace: 7,
};

/** Touches scatter around the key centre by a Student's t distribution, whose tails are heavy. */
const TOUCH_SCATTER = {
  /** In key widths. */
  scaleX: 0.3,
  /** In key heights. */
  scaleY: 0.22,
  degreesOfFreedom: 12,
};

/** The cost of a touch that is `deltaX` key widths and `deltaY` key heights from the intended point. */
export function getTouchCost(deltaX: number, deltaY: number): number {
  const { scaleX, scaleY, degreesOfFreedom } = TOUCH_SCATTER;
  const squaredDistance = (deltaX * deltaX) / (scaleX * scaleX) + (deltaY * deltaY) / (scaleY * scaleY);
  return (degreesOfFreedom / 2 + 1) * Math.log(1 + squaredDistance / degreesOfFreedom);
}
