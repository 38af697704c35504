import type { LetterMap } from '../correction';
import type { Point } from '../geometry';

/** The key index of a character that people leave out on purpose, like an apostrophe. */
export const OPTIONAL_KEY = -1;
/** The key index of a character that no letter key gives. */
export const MISSING_KEY = -2;

/** In key widths: the proportions of a phone's keys, at which fingers miss equally in both directions. */
const ROW_HEIGHT = 1.55;
/** In rows: swipes run this far below the key centres on average. */
const VERTICAL_BIAS = 0.08;
/** Swipes stop short of the outer columns, which this stretch around the keyboard's middle undoes. */
const HORIZONTAL_GAIN = 1.03;

/** The keys that a swipe of one word visits. Consecutive letters on the same key are one visit. */
export type WordPath = {
  readonly centers: readonly Point[];
  /** An index into `centers` for each letter that repeats the previous letter's key. */
  readonly repeatedIndexes: readonly number[];
};

/** The letter keys of a layout in the swipe decoder's plane, whose unit is one key width on both axes. */
export class SwipeKeys {
  readonly centers: readonly Point[];
  private readonly indexByLetter = new Map<string, number>();

  constructor(private readonly letterMap: LetterMap) {
    this.centers = letterMap.geometry.keys.map((key) => {
      const { x, y } = letterMap.toKeyUnits(key);
      return { x, y: y * ROW_HEIGHT };
    });
  }

  /** The position in the plane that a touch, in the coordinates of `LetterGeometry`, aims at. */
  projectTouch({ x, y }: Point): Point {
    const { keyWidth, keyHeight } = this.letterMap.geometry;
    return {
      x: (0.5 + (x - 0.5) * HORIZONTAL_GAIN) / keyWidth,
      y: (y / keyHeight - VERTICAL_BIAS) * ROW_HEIGHT,
    };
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

  /** @param word in lower case. Its characters without a key are skipped. */
  getWordPath(word: string): WordPath {
    const centers: Point[] = [];
    const repeatedIndexes: number[] = [];
    for (let index = 0; index < word.length; index += 1) {
      const keyIndex = this.getKeyIndex(word[index]);
      if (keyIndex < 0) continue;
      if (this.centers[keyIndex] === centers[centers.length - 1]) repeatedIndexes.push(centers.length - 1);
      else centers.push(this.centers[keyIndex]);
    }
    return { centers, repeatedIndexes };
  }
}
