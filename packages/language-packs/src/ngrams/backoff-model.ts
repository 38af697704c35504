import { sumWeights, type Distribution } from '../vocabulary/distribution';

type Context = { readonly successors: Distribution; readonly backoffWeight: number };

/** Every context leaves at least this probability to the words that it does not list. */
const MINIMUM_REMAINING_PROBABILITY = 0.01;

/** Drops the oldest word of a history. A history is zero, one or two keys joined by a space. */
export function shortenHistory(history: string): string {
  return isTrigramHistory(history) ? history.slice(history.indexOf(' ') + 1) : '';
}

export function isTrigramHistory(history: string): boolean {
  return history.includes(' ');
}

/** A trigram model that backs off to the shorter history for the words that a context does not list. */
export class BackoffModel {
  readonly contexts = new Map<string, Context>();

  /** `conditionals` holds P(word | history) by history. The model takes ownership of its distributions. */
  constructor(
    readonly unigrams: Distribution,
    conditionals: ReadonlyMap<string, Distribution> = new Map(),
  ) {
    for (const isTrigramPass of [false, true]) {
      for (const [history, successors] of conditionals) {
        if (isTrigramHistory(history) === isTrigramPass) this.addContext(history, successors);
      }
    }
  }

  getProbability(history: string, word: string): number {
    if (history === '') return this.unigrams.get(word) ?? 0;
    const context = this.contexts.get(history);
    return (
      context?.successors.get(word) ??
      (context?.backoffWeight ?? 1) * this.getProbability(shortenHistory(history), word)
    );
  }

  private addContext(history: string, successors: Distribution): void {
    const sum = sumWeights(successors);
    const scale = Math.min(1, (1 - MINIMUM_REMAINING_PROBABILITY) / sum);
    const shorterHistory = shortenHistory(history);
    let shorterSum = 0;
    for (const [word, probability] of successors) {
      successors.set(word, scale * probability);
      shorterSum += this.getProbability(shorterHistory, word);
    }
    const backoffWeight = (1 - scale * sum) / Math.max(1 - shorterSum, MINIMUM_REMAINING_PROBABILITY);
    this.contexts.set(history, { successors, backoffWeight });
  }
}
