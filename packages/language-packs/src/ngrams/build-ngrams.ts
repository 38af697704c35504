import type { PackNgramContext } from '@keyloom/engine/pack';
import type { LanguageInputs } from '../builder/language-inputs';
import type { Vocabulary } from '../vocabulary/build-vocabulary';
import { sortByWeight } from '../vocabulary/distribution';
import type { Evidence, Sentences, WordPair } from '../vocabulary/evidence';
import { adaptModel } from './adapt-model';
import { createPairModel } from './pair-model';
import { pruneModel, type NgramLimits } from './prune-model';
import { createSpeechModel } from './speech-model';

/** The largest model that keeps the bundled English pack under 5 MB. */
const SPEECH_LIMITS: NgramLimits = { bigramLimit: 750_000, trigramLimit: 500_000 };
const DEFAULT_LIMITS: NgramLimits = { bigramLimit: 300_000, trigramLimit: 60_000 };
/** Interpolation weights. The speech model is far larger than our texts, so they refine it only slightly. */
const SPEECH_WEIGHTS = { reference: 0.01, operator: 0.4, messages: 0.15 };
const DEFAULT_WEIGHTS = { reference: 0.25, operator: 0.8, messages: 0.5 };

export function buildNgrams(
  inputs: LanguageInputs,
  evidence: Evidence,
  vocabulary: Vocabulary,
): PackNgramContext[] {
  const { tokenizer } = evidence;
  const { speechModel } = inputs;
  const unigrams = new Map([...vocabulary].map(([key, { probability }]) => [key, probability]));
  const weights = speechModel ? SPEECH_WEIGHTS : DEFAULT_WEIGHTS;

  function convertToKeys(sentences: Sentences): Sentences {
    return sentences.map((words) => words.map((word) => tokenizer.getKey(word)));
  }

  function getText(key: string): string {
    return vocabulary.get(key)?.text ?? key;
  }

  let model = speechModel
    ? createSpeechModel(speechModel, unigrams)
    : createPairModel(convertToKeys(evidence.wordPairs) as readonly WordPair[], unigrams);
  model = adaptModel(model, convertToKeys(evidence.referenceSentences), weights.reference);
  model = adaptModel(model, convertToKeys(evidence.operatorSentences), weights.operator);
  model = adaptModel(model, convertToKeys(evidence.messageSentences), weights.messages);

  return [...pruneModel(model, speechModel ? SPEECH_LIMITS : DEFAULT_LIMITS)].map(([history, successors]) => {
    const [first, second] = history.split(' ').map(getText);
    return {
      history: second === undefined ? [first] : [first, second],
      successors: sortByWeight(successors).map(([key, probability]) => [getText(key), probability]),
    };
  });
}
