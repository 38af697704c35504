import type { LetterMap } from '../correction';
import type { Point } from '../geometry';

/** The key index of a character that people leave out on purpose, like an apostrophe. */
export const OPTIONAL_KEY = -1;
/** The key index of a character that no letter key gives. */
export const MISSING_KEY = -2;

/** A row is this many key widths high, so that fingers miss by as much vertically as horizontally. */
const ROW_HEIGHT = 1.3;

/** The letter keys of a layout in the swipe decoder's plane, whose unit is one key width. */
export class SwipeKeys {
  readonly centers: readonly Point[];
  private readonly indexByLetter = new Map<string, number>();

  constructor(readonly letterMap: LetterMap) {
    this.centers = letterMap.geometry.keys.map((key) => this.toPlane(key));
  }

  toPlane({ x, y }: Point): Point {
    const { keyWidth, keyHeight } = this.letterMap.geometry;
    return { x: x / keyWidth, y: (y / keyHeight) * ROW_HEIGHT };
  }

  /** An index into `centers`, `OPTIONAL_KEY` or `MISSING_KEY`. */
  getKeyIndex(letter: string): number {
    const cachedIndex = this.indexByLetter.get(letter);
    if (cachedIndex !== undefined) return cachedIndex;
    const { key, isOptional } = this.letterMap.getInfo(letter);
    const keylessIndex = isOptional ? OPTIONAL_KEY : MISSING_KEY;
    const index = key ? this.letterMap.geometry.keys.indexOf(key) : keylessIndex;
    this.indexByLetter.set(letter, index);
    return index;
  }

  /** The keys that a swipe of `word` visits. Consecutive letters on one key are one visit. */
  getWordPath(word: string): WordPath {
    const centers: Point[] = [];
    const repeatedIndexes: number[] = [];
    let missingCount = 0;
    for (let index = 0; index < word.length; index += 1) {
      const keyIndex = this.getKeyIndex(word[index]);
      if (keyIndex === MISSING_KEY) missingCount += 1;
      if (keyIndex < 0) continue;
      if (this.centers[keyIndex] === centers[centers.length - 1]) repeatedIndexes.push(centers.length - 1);
      else centers.push(this.centers[keyIndex]);
    }
    return { centers, repeatedIndexes, missingCount };
  }
}

export type WordPath = {
  readonly centers: readonly Point[];
  /** An index into `centers` for each letter that repeats the previous letter's key. */
  readonly repeatedIndexes: readonly number[];
  /** The letters with `MISSING_KEY`. */
  readonly missingCount: number;
};
