import type { LetterGeometry, LetterKey, Point } from '../geometry';
import type { SpellingRules } from '../pack';

/** The space bar spans about this part of the keyboard's width, directly below the letter rows. */
export const SPACE_BAR = { left: 0.3, right: 0.72 };

export type LetterInfo = {
  readonly letter: string;
  /** Equal for letters that differ only by an accent or that the language lists as equivalent. */
  readonly baseLetter: string;
  /** The key that gives the letter or its base letter. Undefined for letters that the layout lacks. */
  readonly key: LetterKey | undefined;
  /** The centre of `key`, in key widths and key heights. */
  readonly position: Point | undefined;
  /** Whether a plain tap on `key` gives this letter. */
  readonly hasOwnKey: boolean;
  readonly isVowel: boolean;
  /** Whether people omit it on purpose, like an apostrophe. */
  readonly isOptional: boolean;
};

/** Relates the letters of a language to the keys of a layout. */
export class LetterMap {
  /** The letters whose keys border on the space bar. */
  readonly spaceBarLetters: readonly string[];
  private readonly infoByLetter = new Map<string, LetterInfo>();

  constructor(
    readonly geometry: LetterGeometry,
    readonly spelling: SpellingRules,
  ) {
    const { keys, keyWidth, keyHeight } = geometry;
    this.spaceBarLetters = keys
      .filter(
        ({ x, y }) => y > 1 - keyHeight && x > SPACE_BAR.left - keyWidth && x < SPACE_BAR.right + keyWidth,
      )
      .map(({ letter }) => letter);
  }

  /** Converts a point of the geometry to key widths and key heights. */
  toKeyUnits({ x, y }: Point): Point {
    return { x: x / this.geometry.keyWidth, y: y / this.geometry.keyHeight };
  }

  /** @param letter one lower-case letter */
  getInfo(letter: string): LetterInfo {
    const info = this.infoByLetter.get(letter) ?? this.createInfo(letter);
    this.infoByLetter.set(letter, info);
    return info;
  }

  /** Whether `key` is `typedKey` with more long-press accents or optional characters, and no other change. */
  addsOnlyMarks(typedKey: string, key: string): boolean {
    let typedIndex = 0;
    for (let index = 0; index < key.length; index += 1) {
      const isMatch =
        key[index] === typedKey[typedIndex] || this.isAccentedForm(key[index], typedKey[typedIndex]);
      if (isMatch) typedIndex += 1;
      else if (!this.getInfo(key[index]).isOptional) return false;
    }
    return typedIndex === typedKey.length && key !== typedKey;
  }

  /** The number of letters that no plain tap gives, such as long-press accents. */
  countDeliberateLetters(key: string): number {
    let count = 0;
    for (let index = 0; index < key.length; index += 1) {
      const { hasOwnKey, isOptional } = this.getInfo(key[index]);
      if (!hasOwnKey && !isOptional) count += 1;
    }
    return count;
  }

  private isAccentedForm(letter: string, typedLetter: string | undefined): boolean {
    if (typedLetter === undefined) return false;
    const intended = this.getInfo(letter);
    const typed = this.getInfo(typedLetter);
    return typed.baseLetter === intended.baseLetter && typed.hasOwnKey && !intended.hasOwnKey;
  }

  private getBaseLetter(letter: string): string {
    const unaccentedLetter = letter.normalize('NFD').charAt(0);
    const group = this.spelling.letterEquivalences.find(
      (letters) => letters.includes(letter) || letters.includes(unaccentedLetter),
    );
    return group ? group.normalize('NFD').charAt(0) : unaccentedLetter;
  }

  private createInfo(letter: string): LetterInfo {
    const { keys } = this.geometry;
    const { vowels, optionalCharacters } = this.spelling;
    const baseLetter = this.getBaseLetter(letter);
    const key =
      keys.find((candidate) => candidate.letter === letter) ??
      keys.find((candidate) => candidate.alternates.includes(letter)) ??
      keys.find((candidate) => this.getBaseLetter(candidate.letter) === baseLetter);
    return {
      letter,
      baseLetter,
      key,
      position: key && this.toKeyUnits(key),
      hasOwnKey: key?.letter === letter,
      isVowel: vowels.includes(letter) || vowels.includes(baseLetter),
      isOptional: optionalCharacters.includes(letter),
    };
  }
}
