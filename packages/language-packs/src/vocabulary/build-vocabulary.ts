import type { PackWord } from '@keyloom/engine/pack';
import type { LanguageInputs } from '../builder/language-inputs';
import { CasingModel } from './casing';
import { sortByWeight } from './distribution';
import type { Evidence } from './evidence';
import { createOffensiveMatcher } from './offensive-words';
import { estimateUnigrams } from './unigrams';
import { WordClassifier, type Candidate } from './word-classifier';

/** Pack words by key, most frequent first. */
export type Vocabulary = ReadonlyMap<string, PackWord>;

/** Candidates that are spell-checked for each word of the limit. */
const CANDIDATE_RATIO = 2;

export function buildVocabulary(inputs: LanguageInputs, evidence: Evidence): Vocabulary {
  const { wordLimit } = inputs.recipe;
  const casingModel = new CasingModel(inputs, evidence);
  const candidates = sortByWeight(estimateUnigrams(inputs, evidence))
    .slice(0, CANDIDATE_RATIO * wordLimit)
    .map(([key, probability]): Candidate => ({ key, probability, ...casingModel.chooseCasing(key) }));

  const classifier = new WordClassifier(inputs, evidence, candidates);
  const accepted = candidates
    .map((candidate) => ({ ...candidate, status: classifier.classifyWord(candidate) }))
    .filter(({ status }) => status !== 'rejected')
    .slice(0, wordLimit);

  const totalProbability = accepted.reduce((sum, { probability }) => sum + probability, 0);
  const isOffensive = createOffensiveMatcher(inputs, evidence);
  return new Map(
    accepted.map(({ key, text, caseVariants, probability, status }) => [
      key,
      {
        text,
        caseVariants,
        probability: probability / totalProbability,
        isOffensive: isOffensive(key),
        isCompletionOnly: status === 'completionOnly',
      },
    ]),
  );
}
