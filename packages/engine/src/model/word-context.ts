import { SENTENCE_START } from '../pack';
import type { Lexicon } from './lexicon';

/** The text before the word that is being typed or predicted. */
export type WordContext = {
  /** The preceding words of the same sentence as the field has them, oldest first. The last two are used. */
  readonly previousWords: readonly string[];
  /** Whether the sentence starts directly before `previousWords[0]`, or before this word if there is none. */
  readonly startsSentence: boolean;
};

export function isFirstWord({ previousWords, startsSentence }: WordContext): boolean {
  return startsSentence && previousWords.length === 0;
}

export function appendWord({ previousWords, startsSentence }: WordContext, word: string): WordContext {
  return { previousWords: [...previousWords, word], startsSentence };
}

/** The key of the word `distance` words back, `SENTENCE_START`, or undefined if it is not known. */
export function getPreviousKey(lexicon: Lexicon, context: WordContext, distance: 1 | 2): string | undefined {
  const index = context.previousWords.length - distance;
  if (index >= 0) return lexicon.toKey(context.previousWords[index]);
  return index === -1 && context.startsSentence ? SENTENCE_START : undefined;
}
