import { SENTENCE_START } from '@keyloom/engine/pack';
import { addWeight, mapWeights, sumWeights, type Distribution } from '../vocabulary/distribution';
import type { Sentences } from '../vocabulary/evidence';
import { BackoffModel, shortenHistory } from './backoff-model';

/** Subtracted from every n-gram count (absolute discounting). */
const DISCOUNT = 0.7;
const NO_WORDS: Distribution = new Map();

/** Discounted relative frequencies by history. What they leave of 1 belongs to the shorter history. */
function estimateConditionals(sentences: Sentences, unigrams: Distribution): Map<string, Distribution> {
  const counts = new Map<string, Distribution>();
  for (const sentence of sentences) {
    let previousWords = [SENTENCE_START];
    for (const word of sentence) {
      const isKnown = unigrams.has(word);
      for (let index = 0; isKnown && index < previousWords.length; index += 1) {
        const history = previousWords.slice(index).join(' ');
        const successors = counts.get(history) ?? new Map<string, number>();
        addWeight(successors, word, 1);
        counts.set(history, successors);
      }
      previousWords = isKnown ? [...previousWords.slice(-1), word] : [];
    }
  }
  for (const [history, successors] of counts) {
    const total = sumWeights(successors);
    counts.set(
      history,
      mapWeights(successors, (count) => (count - DISCOUNT) / total),
    );
  }
  return counts;
}

/**
 * Interpolates `model` with a trigram model of `sentences` (keys), which has the share `weight` and backs off to
 * `model`. Predictions after a word that the sentences lack are therefore unchanged.
 */
export function adaptModel(model: BackoffModel, sentences: Sentences, weight: number): BackoffModel {
  if (sentences.length === 0) return model;
  const textConditionals = estimateConditionals(sentences, model.unigrams);
  const textSums = new Map([...textConditionals].map(([history, words]) => [history, sumWeights(words)]));

  const conditionals = new Map<string, Distribution>();
  for (const history of new Set([...model.contexts.keys(), ...textConditionals.keys()])) {
    const shorterHistory = shortenHistory(history);
    const ownWords = textConditionals.get(history) ?? NO_WORDS;
    const shorterWords = textConditionals.get(shorterHistory) ?? NO_WORDS;
    const shorterShare = 1 - (textSums.get(history) ?? 0);
    const baseShare = 1 - weight + weight * shorterShare * (1 - (textSums.get(shorterHistory) ?? 0));

    const successors: Distribution = new Map();
    for (const word of [...(model.contexts.get(history)?.successors.keys() ?? []), ...ownWords.keys()]) {
      const textProbability = (ownWords.get(word) ?? 0) + shorterShare * (shorterWords.get(word) ?? 0);
      successors.set(word, weight * textProbability + baseShare * model.getProbability(history, word));
    }
    conditionals.set(history, successors);
  }
  return new BackoffModel(model.unigrams, conditionals);
}
