import type { PackWord } from '@keyloom/engine/pack';
import type { LanguageInputs } from '../builder/language-inputs';
import { CasingModel } from './casing';
import { sortByWeight } from './distribution';
import type { Evidence } from './evidence';
import { createOffensiveMatcher } from './offensive-words';
import { estimateUnigrams } from './unigrams';
import { WordClassifier } from './word-classifier';

/** Pack words by key. */
export type Vocabulary = ReadonlyMap<string, PackWord>;

/** Messages mention people by first name more often than published text does. */
const FIRST_NAME_FACTOR = 3;
/** More frequent entries of the name list, such as "June" and "America", are rarely people. */
const MAXIMUM_FIRST_NAME_PROBABILITY = 5e-5;

export function buildVocabulary(inputs: LanguageInputs, evidence: Evidence): Vocabulary {
  const casingModel = new CasingModel(inputs, evidence);
  const classifier = new WordClassifier(inputs, evidence);
  const isOffensive = createOffensiveMatcher(inputs, evidence);
  const firstNames = new Set(inputs.firstNames);

  const words = new Map<string, PackWord>();
  for (const [key, probability] of sortByWeight(estimateUnigrams(inputs, evidence))) {
    if (words.size === inputs.recipe.wordLimit) break;
    const casing = casingModel.chooseCasing(key);
    const status = classifier.classifyWord({ key, probability, ...casing });
    if (status === 'rejected') continue;

    const isFirstName =
      firstNames.has(key) && casing.text !== key && probability < MAXIMUM_FIRST_NAME_PROBABILITY;
    words.set(key, {
      text: casing.text,
      caseVariants: casing.caseVariants,
      probability: isFirstName ? FIRST_NAME_FACTOR * probability : probability,
      isOffensive: isOffensive(key, probability),
      isCompletionOnly: status === 'completionOnly',
    });
  }

  const totalProbability = [...words.values()].reduce((sum, { probability }) => sum + probability, 0);
  return new Map(
    [...words].map(([key, word]) => [key, { ...word, probability: word.probability / totalProbability }]),
  );
}
