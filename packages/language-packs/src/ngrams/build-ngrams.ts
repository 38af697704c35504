import type { PackNgramContext } from '@keyloom/engine/pack';
import type { LanguageInputs } from '../builder/language-inputs';
import type { Vocabulary } from '../vocabulary/build-vocabulary';
import { countWords, normalizeWeights, sortByWeight, type Distribution } from '../vocabulary/distribution';
import type { Evidence, Sentences } from '../vocabulary/evidence';
import { adaptModel } from './adapt-model';
import type { BackoffModel } from './backoff-model';
import { createPairModel } from './pair-model';
import { pruneModel, type NgramLimits } from './prune-model';
import { createSpeechModel } from './speech-model';

/** Interpolation weights. The speech model is far larger than our texts, so they refine it only slightly. */
const SPEECH_WEIGHTS = { reference: 0.01, operator: 0.4, messages: 0.15 };
const DEFAULT_WEIGHTS = { reference: 0.2, operator: 0.8, messages: 0.7 };

/** A word is jargon when a text uses it this many times more often than the language does. */
const JARGON_RATIO = 10;
/** Single uses in a small text say nothing about its subject. */
const MINIMUM_JARGON_PROBABILITY = 4e-4;

/** Replaces the text's jargon with an unknown word, so that it is not predicted. */
function maskJargon(sentences: Sentences, unigrams: Distribution): Sentences {
  const textProbabilities = normalizeWeights(countWords(sentences.flat()));

  function isJargon(key: string): boolean {
    const threshold = Math.max(MINIMUM_JARGON_PROBABILITY, JARGON_RATIO * (unigrams.get(key) ?? 0));
    return Number(textProbabilities.get(key)) > threshold;
  }

  return sentences.map((keys) => keys.map((key) => (isJargon(key) ? '' : key)));
}

/** Starts from the speech model or the word pairs, and adapts it to each text, the most conversational last. */
export function buildNgramModel(
  inputs: LanguageInputs,
  evidence: Evidence,
  vocabulary: Vocabulary,
): BackoffModel {
  const { tokenizer } = evidence;
  const { speechModel } = inputs;
  const unigrams = new Map([...vocabulary].map(([key, { probability }]) => [key, probability]));
  const weights = speechModel ? SPEECH_WEIGHTS : DEFAULT_WEIGHTS;

  function convertToKeys(sentences: Sentences): Sentences {
    return sentences.map((words) => words.map((word) => tokenizer.getKey(word)));
  }

  let model = speechModel
    ? createSpeechModel(speechModel, unigrams)
    : createPairModel(convertToKeys(evidence.wordPairs), unigrams);
  model = adaptModel(
    model,
    maskJargon(convertToKeys(evidence.referenceSentences), unigrams),
    weights.reference,
  );
  model = adaptModel(model, convertToKeys(evidence.operatorSentences), weights.operator);
  return adaptModel(model, convertToKeys(evidence.messageSentences), weights.messages);
}

export function listPackNgrams(
  model: BackoffModel,
  vocabulary: Vocabulary,
  limits: NgramLimits,
): PackNgramContext[] {
  function getText(key: string): string {
    return vocabulary.get(key)?.text ?? key;
  }

  return [...pruneModel(model, limits)].map(([history, successors]) => {
    const [first, second] = history.split(' ').map(getText);
    return {
      history: second === undefined ? [first] : [first, second],
      successors: sortByWeight(successors).map(([key, probability]) => [getText(key), probability]),
    };
  });
}
