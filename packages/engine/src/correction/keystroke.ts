import type { Point } from '../geometry';
import { ERROR_COSTS, getTouchCost } from './error-costs';
import { SPACE_BAR, type LetterInfo, type LetterMap } from './letter-map';

/** In key sizes: the farthest that two touches of one slipping finger lie apart. */
const MAX_ADJACENT_DISTANCE = 1.3;
/** In nats. */
const MAX_STRAY_DISCOUNT = 3;
const DIGITS = '1234567890';

/** One typed letter, with the evidence about which letter was meant. */
export type Keystroke = {
  readonly typed: LetterInfo;
  /** The touch in key widths and heights. Undefined for deliberate input such as a long-press letter. */
  readonly position: Point | undefined;
  /** The touch cost of the typed key, to which the costs of the other keys are relative. */
  readonly typedKeyCost: number;
};

/** Digits lie in a row above the letters, on the fifth row or as long-presses of the top row. */
function getDigitPosition(letterMap: LetterMap, letter: string): Point | undefined {
  const index = DIGITS.indexOf(letter);
  return index < 0 ? undefined : letterMap.toKeyUnits({ x: (index + 0.5) / DIGITS.length, y: 0 });
}

/**
 * @param point the touch in the geometry's coordinates; without one, the key's centre is assumed
 * @param touchOffset the person's usual offset on this key, in key widths and heights
 */
export function createKeystroke(
  letterMap: LetterMap,
  letter: string,
  point: Point | undefined,
  touchOffset: Point,
): Keystroke {
  const typed = letterMap.getInfo(letter);
  const keyCentre = typed.hasOwnKey ? typed.position : undefined;
  if (!keyCentre || !point) {
    return { typed, position: keyCentre ?? getDigitPosition(letterMap, letter), typedKeyCost: 0 };
  }
  const touch = letterMap.toKeyUnits(point);
  const position = { x: touch.x - touchOffset.x, y: touch.y - touchOffset.y };
  return { typed, position, typedKeyCost: getTouchCost(position.x - keyCentre.x, position.y - keyCentre.y) };
}

export function isSameKeystroke(first: Keystroke, second: Keystroke): boolean {
  return (
    first.typed === second.typed &&
    first.position?.x === second.position?.x &&
    first.position?.y === second.position?.y
  );
}

function getSpellingCost(typed: LetterInfo, intended: LetterInfo, isFirst: boolean): number {
  if (typed.baseLetter === intended.baseLetter) {
    return typed.hasOwnKey && !intended.hasOwnKey ? ERROR_COSTS.missingAccent : ERROR_COSTS.wrongAccent;
  }
  const cost = typed.isVowel && intended.isVowel ? ERROR_COSTS.vowelSubstitution : ERROR_COSTS.substitution;
  return isFirst ? cost + ERROR_COSTS.firstLetter : cost;
}

/** The cost of this keystroke if `intended` was meant: a touch error or a spelling error, whichever is lower. */
export function getSubstitutionCost(keystroke: Keystroke, intended: LetterInfo, isFirst: boolean): number {
  const { typed, position, typedKeyCost } = keystroke;
  if (typed.letter === intended.letter) return 0;
  const spellingCost = getSpellingCost(typed, intended, isFirst);
  if (!position || !intended.position) return spellingCost;
  const touchCost =
    getTouchCost(position.x - intended.position.x, position.y - intended.position.y) - typedKeyCost;
  return Math.min(spellingCost, intended.hasOwnKey ? touchCost : touchCost + ERROR_COSTS.missingAccent);
}

function isAdjacent({ position: first }: Keystroke, { position: second }: Keystroke): boolean {
  return !!first && !!second && Math.hypot(first.x - second.x, first.y - second.y) <= MAX_ADJACENT_DISTANCE;
}

function getExtraLetterCost(keystroke: Keystroke, previous: Keystroke | undefined): number {
  const cost = keystroke.typed.isVowel ? ERROR_COSTS.vowelInsertion : ERROR_COSTS.insertion;
  if (!previous) return cost + ERROR_COSTS.firstLetter;
  if (previous.typed === keystroke.typed || keystroke.typed.isOptional) return ERROR_COSTS.doubleInsertion;
  return isAdjacent(keystroke, previous) ? ERROR_COSTS.adjacentInsertion : cost;
}

/** The cost of this keystroke if no letter was meant. A touch far from its key's centre is more often a stray. */
export function getInsertionCost(keystroke: Keystroke, previous: Keystroke | undefined): number {
  return getExtraLetterCost(keystroke, previous) - Math.min(MAX_STRAY_DISCOUNT, keystroke.typedKeyCost / 2);
}

export function getOmissionCost({ isOptional, isVowel }: LetterInfo): number {
  if (isOptional) return ERROR_COSTS.optionalOmission;
  return isVowel ? ERROR_COSTS.vowelOmission : ERROR_COSTS.omission;
}

/** The cost of this keystroke if the space bar was meant. */
export function getMisHitSpaceCost({ position, typedKeyCost }: Keystroke, letterMap: LetterMap): number {
  if (!position) return Infinity;
  const topLeft = letterMap.toKeyUnits({ x: SPACE_BAR.left, y: 1 });
  const topRight = letterMap.toKeyUnits({ x: SPACE_BAR.right, y: 1 });
  const deltaX = Math.max(0, topLeft.x - position.x, position.x - topRight.x);
  // A thumb that misses the space bar aimed at its upper half.
  const deltaY = topLeft.y + 0.25 - position.y;
  return ERROR_COSTS.misHitSpace + Math.max(0, getTouchCost(deltaX, deltaY) - typedKeyCost);
}
