import { foldForSearch } from '@keyloom/engine/text';
import type { Distribution } from './distribution';

function listDeletions(key: string): string[] {
  return Array.from(key, (_, index) => key.slice(0, index) + key.slice(index + 1));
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

/** Finds the probability of the most frequent word that a given word could be a misspelling of. */
export class TypoIndex {
  private readonly keysByUnmarkedForm = new Map<string, string[]>();
  private readonly probabilityByDeletion: Distribution = new Map();

  /** `words` holds the probabilities of the correctly spelled words. */
  constructor(private readonly words: Distribution) {
    for (const [key, probability] of words) {
      const unmarkedForm = removeMarks(key);
      this.keysByUnmarkedForm.set(unmarkedForm, [...(this.keysByUnmarkedForm.get(unmarkedForm) ?? []), key]);
      for (const deletion of [key, ...listDeletions(key)]) {
        const previousProbability = this.probabilityByDeletion.get(deletion) ?? 0;
        this.probabilityByDeletion.set(deletion, Math.max(previousProbability, probability));
      }
    }
  }

  /** Among the words that are `key` with more accents or apostrophes. */
  getMarkedFormProbability(key: string): number {
    const forms = this.keysByUnmarkedForm.get(removeMarks(key)) ?? [];
    const markedForms = forms.filter((form) => countMarks(form) > countMarks(key));
    return Math.max(0, ...markedForms.map((form) => this.words.get(form) ?? 0));
  }

  /** Among the words that are `key` with two adjacent letters swapped. */
  getTranspositionProbability(key: string): number {
    return Math.max(0, ...listTranspositions(key).map((form) => this.words.get(form) ?? 0));
  }

  /** Among the words that equal `key` after at most one deletion from each. */
  getNeighborProbability(key: string): number {
    return Math.max(
      0,
      ...[key, ...listDeletions(key)].map((form) => this.probabilityByDeletion.get(form) ?? 0),
    );
  }
}
