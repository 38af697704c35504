import { BOUNDARY_SYMBOL } from '../trie';

/** Symbols are ordered by frequency. The last class holds all rarer letters and unknown characters. */
export const LETTER_CLASS_COUNT = 32;

/** The index in `letterCosts` of each letter trigram of `key`, the word boundaries included. */
export function getLetterTrigrams(key: string, symbolByLetter: ReadonlyMap<string, number>): number[] {
  const lastClass = LETTER_CLASS_COUNT - 1;
  const trigrams: number[] = [];
  let history = 0;
  for (let index = 0; index <= key.length; index += 1) {
    const symbol = index === key.length ? BOUNDARY_SYMBOL : (symbolByLetter.get(key[index]) ?? lastClass);
    const trigram = history * LETTER_CLASS_COUNT + Math.min(symbol, lastClass);
    trigrams.push(trigram);
    history = trigram % LETTER_CLASS_COUNT ** 2;
  }
  return trigrams;
}
