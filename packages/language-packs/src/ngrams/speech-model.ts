import { SENTENCE_START } from '@keyloom/engine/pack';
import type { SphinxModel } from '../sources/sphinx';
import type { Distribution } from '../vocabulary/distribution';
import { BackoffModel } from './backoff-model';

const SENTENCE_END = '</s>';
/** Transcribed hesitations, which people say but do not type. */
const FILLERS = new Set(['uh', 'um', 'uhm', 'er', 'mm', 'mhm', 'hm', 'huh']);
/** Speakers repeat words ("I I think") far more often than writers do. */
const REPETITION_FACTOR = 0.1;

/** Converts the Sphinx model to typed text: a word always follows, and nobody hesitates or stammers. */
export function createSpeechModel(sphinxModel: SphinxModel, unigrams: Distribution): BackoffModel {
  const conditionals = new Map<string, Distribution>();
  for (const [history, spokenSuccessors] of sphinxModel.conditionals) {
    const historyWords = history.split(' ');
    if (!historyWords.every((word) => word === SENTENCE_START || unigrams.has(word))) continue;

    const successors: Distribution = new Map();
    let removedProbability = 0;
    for (const [word, probability] of spokenSuccessors) {
      const isTyped = word !== SENTENCE_END && !FILLERS.has(word) && unigrams.has(word);
      const typedProbability = probability * (word === historyWords.at(-1) ? REPETITION_FACTOR : 1);
      if (isTyped) successors.set(word, typedProbability);
      removedProbability += probability - (isTyped ? typedProbability : 0);
    }
    for (const [word, probability] of successors)
      successors.set(word, probability / (1 - removedProbability));
    if (successors.size > 0) conditionals.set(history, successors);
  }
  return new BackoffModel(unigrams, conditionals);
}
