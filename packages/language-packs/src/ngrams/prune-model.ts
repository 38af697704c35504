import { SENTENCE_START } from '@keyloom/engine/pack';
import type { Distribution } from '../vocabulary/distribution';
import { isTrigramHistory, shortenHistory, type BackoffModel } from './backoff-model';

export type NgramLimits = { readonly bigramLimit: number; readonly trigramLimit: number };

/** One word in about ten starts a sentence. */
const SENTENCE_START_PROBABILITY = 0.1;

function getHistoryProbability(model: BackoffModel, history: string): number {
  const [first, second] = history.split(' ');
  const firstProbability =
    first === SENTENCE_START ? SENTENCE_START_PROBABILITY : model.getProbability('', first);
  return firstProbability * (second === undefined ? 1 : model.getProbability(first, second));
}

/** The relative entropy that the model loses when each successor of `history` backs off instead. */
function measureLosses(model: BackoffModel, history: string): Distribution {
  const { successors = [], backoffWeight = 1 } = model.contexts.get(history) ?? {};
  const historyProbability = getHistoryProbability(model, history);
  const shorterHistory = shortenHistory(history);
  const losses: Distribution = new Map();
  for (const [word, probability] of successors) {
    const backoffProbability = backoffWeight * model.getProbability(shorterHistory, word);
    const divergence =
      probability * Math.log(probability / backoffProbability) - probability + backoffProbability;
    losses.set(word, historyProbability * divergence);
  }
  return losses;
}

function selectNgrams(
  model: BackoffModel,
  histories: readonly string[],
  limit: number,
): [string, Distribution][] {
  const lossesByHistory = histories.map((history) => [history, measureLosses(model, history)] as const);
  const sortedLosses = Float64Array.from(
    lossesByHistory.flatMap(([, losses]) => [...losses.values()]),
  ).sort();
  const threshold = sortedLosses.at(-limit - 1) ?? -Infinity;
  return lossesByHistory
    .map(([history, losses]): [string, Distribution] => {
      const words = [...losses].filter(([, loss]) => loss > threshold);
      return [history, new Map(words.map(([word]) => [word, model.getProbability(history, word)]))];
    })
    .filter(([, successors]) => successors.size > 0);
}

/** Returns P(word | history) by history for the n-grams whose removal would change the model most. */
export function pruneModel(model: BackoffModel, limits: NgramLimits): Map<string, Distribution> {
  const histories = [...model.contexts.keys()];
  const bigramHistories = histories.filter((history) => !isTrigramHistory(history));
  return new Map([
    ...selectNgrams(model, bigramHistories, limits.bigramLimit),
    ...selectNgrams(model, histories.filter(isTrigramHistory), limits.trigramLimit),
  ]);
}
