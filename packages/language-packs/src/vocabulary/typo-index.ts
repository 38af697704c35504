import { foldForSearch } from '@keyloom/engine/text';
import type { Distribution } from './distribution';

/** Long words are often misspelled in two places, and few valid words are that close to a frequent long word. */
const MINIMUM_LONG_WORD_LENGTH = 8;
const FREQUENT_WORD_PROBABILITY = 5e-6;
const FUNCTION_WORD_PROBABILITY = 1e-3;
/** The typos of rarer words are too rare to be in the sources. */
const MINIMUM_NEIGHBOR_PROBABILITY = 4e-7;

function listDeletions(key: string): string[] {
  return Array.from(key, (_, index) => key.slice(0, index) + key.slice(index + 1));
}

function listDoubleDeletions(key: string): string[] {
  return listDeletions(key).flatMap((deletion) => [deletion, ...listDeletions(deletion)]);
}

function listTranspositions(key: string): string[] {
  return Array.from(
    key.slice(1),
    (_, index) => key.slice(0, index) + key[index + 1] + key[index] + key.slice(index + 2),
  );
}

function removeMarks(key: string): string {
  return foldForSearch(key).replaceAll("'", '');
}

function countMarks(key: string): number {
  return key.normalize('NFD').replace(/[^\p{M}'\u200cæœøđħłß]/gu, '').length;
}

function raiseProbabilities(index: Distribution, forms: readonly string[], probability: number): void {
  for (const form of forms) index.set(form, Math.max(index.get(form) ?? 0, probability));
}

function getMaximumProbability(index: Distribution, forms: readonly string[]): number {
  return forms.reduce((maximum, form) => Math.max(maximum, index.get(form) ?? 0), 0);
}

/** Finds the probability of the most frequent added word that a given word could be a misspelling of. */
export class TypoIndex {
  private readonly words: Distribution = new Map();
  private readonly keysByUnmarkedForm = new Map<string, string[]>();
  private readonly probabilityByDeletion: Distribution = new Map();
  private readonly probabilityByDoubleDeletion: Distribution = new Map();

  addWord(key: string, probability: number): void {
    this.words.set(key, probability);
    if (countMarks(key) > 0) {
      const unmarkedForm = removeMarks(key);
      this.keysByUnmarkedForm.set(unmarkedForm, [...(this.keysByUnmarkedForm.get(unmarkedForm) ?? []), key]);
    }
    if (probability >= MINIMUM_NEIGHBOR_PROBABILITY) {
      raiseProbabilities(this.probabilityByDeletion, [key, ...listDeletions(key)], probability);
    }
    if (key.length >= MINIMUM_LONG_WORD_LENGTH && probability >= FREQUENT_WORD_PROBABILITY) {
      raiseProbabilities(this.probabilityByDoubleDeletion, listDoubleDeletions(key), probability);
    }
  }

  /** Among the words that are `key` with more accents or apostrophes. */
  getMarkedFormProbability(key: string): number {
    const forms = this.keysByUnmarkedForm.get(removeMarks(key)) ?? [];
    const markedForms = forms.filter((form) => countMarks(form) > countMarks(key));
    return getMaximumProbability(this.words, markedForms);
  }

  /** Among the words that are `key` with two adjacent letters swapped. */
  getTranspositionProbability(key: string): number {
    return getMaximumProbability(this.words, listTranspositions(key));
  }

  /** Among the words that equal `key` after at most one deletion from each. */
  getNeighborProbability(key: string): number {
    return getMaximumProbability(this.probabilityByDeletion, [key, ...listDeletions(key)]);
  }

  /** Among the frequent long words that equal `key` after at most two deletions from each. */
  getDistantNeighborProbability(key: string): number {
    if (key.length < MINIMUM_LONG_WORD_LENGTH) return 0;
    return getMaximumProbability(this.probabilityByDoubleDeletion, listDoubleDeletions(key));
  }

  /** Among the words that are `key` without a leading function word, as "these" is for "ofthese". */
  getRunOnProbability(key: string): number {
    const splitIndexes = [2, 3, 4].filter(
      (index) => Number(this.words.get(key.slice(0, index))) >= FUNCTION_WORD_PROBABILITY,
    );
    return getMaximumProbability(
      this.words,
      splitIndexes.map((index) => key.slice(index)),
    );
  }
}
