import type { LanguageInputs } from '../builder/language-inputs';
import {
  countWords,
  filterWords,
  mapWeights,
  mixDistributions,
  normalizeWeights,
  type Distribution,
  type WeightedDistribution,
} from './distribution';
import type { Evidence, Sentences } from './evidence';
import { estimateLexiconPrior } from './lexicon-prior';
import { restoreElisions, restoreFoldedSpellings } from './restore-spellings';

/** Relative mixture weights. Those of the sources that a language has are normalised to sum to 1. */
const WEIGHTS = {
  frequencies: 1,
  speech: 1,
  ranks: 0.4,
  messages: 0.25,
  operator: 1,
  reference: 0.03,
  wordPairs: 0.01,
  related: 0.03,
  lexicon: 0.02,
  emoji: 0.002,
};
/** Without a frequency list, the weak sources have to rank most of the vocabulary. */
const SPARSE_WEIGHTS = {
  ...WEIGHTS,
  messages: 0.35,
  reference: 0.08,
  related: 0.08,
  lexicon: 0.15,
  emoji: 0.02,
};
/** A text of this many words gets half of its weight. */
const HALF_WEIGHT_WORD_COUNT = 1500;
/** The Zipf-Mandelbrot law, P = SCALE / (rank + OFFSET), for a vocabulary of about 100,000 words. */
const ZIPF_SCALE = 0.1;
const ZIPF_OFFSET = 2.7;
/** About the probability of the 15,000th most frequent word. */
const ADDED_WORD_PROBABILITY = 2e-6;
const MAXIMUM_COGNATE_PROBABILITY = 1e-4;
const MAXIMUM_JARGON_PROBABILITY = 4e-4;
const MAXIMUM_FUNCTION_WORD_LENGTH = 3;
const SINGLE_LETTER_PROBABILITY = 1e-5;

function estimateFromRanks(lists: LanguageInputs['rankedLists'], { tokenizer }: Evidence): Distribution {
  const probabilities: Distribution = new Map();
  for (const list of lists) {
    list.forEach((word, index) => {
      const key = tokenizer.getKey(tokenizer.normalizeText(word.trim()));
      probabilities.set(key, Math.max(probabilities.get(key) ?? 0, ZIPF_SCALE / (index + 1 + ZIPF_OFFSET)));
    });
  }
  return probabilities;
}

function estimateFromWords(words: readonly string[], { tokenizer }: Evidence): Distribution {
  return normalizeWeights(countWords(words.map((word) => tokenizer.getKey(word))));
}

/** A word that a frequency list lacks is rarer than the list's last word. */
function getMinimumWeight(frequencies: Distribution): number {
  return [...frequencies.values()].reduce((minimum, weight) => Math.min(minimum, weight), Infinity);
}

/** Frequency lists count initials and the parts of abbreviations as one-letter words. */
function limitSingleLetters(mixture: Distribution, evidence: Evidence): void {
  const sentences = [...evidence.messageSentences, ...evidence.referenceSentences];
  const textCounts = countWords(sentences.flat().filter((word) => word.length === 1));
  for (const [key, probability] of mixture) {
    const isWord = key.length > 1 || evidence.trustedKeys.has(key) || Number(textCounts.get(key)) > 2;
    if (!isWord) mixture.set(key, Math.min(probability, SINGLE_LETTER_PROBABILITY));
  }
}

/** Words that the lexicon shares with a related language. The limit keeps that language's function words rare. */
function selectCognates(frequencies: Distribution, { lexiconForms }: Evidence): Distribution {
  const cognates = filterWords(frequencies, (key) => lexiconForms.has(key));
  return mapWeights(cognates, (frequency) => Math.min(frequency, MAXIMUM_COGNATE_PROBABILITY));
}

function weighText(sentences: Sentences, weight: number, evidence: Evidence): WeightedDistribution {
  const words = sentences.flat();
  return [
    estimateFromWords(words, evidence),
    (weight * words.length) / (words.length + HALF_WEIGHT_WORD_COUNT),
  ];
}

/** The reference texts are about maps and human rights, so their frequent long words are jargon. */
function limitJargon([distribution, weight]: WeightedDistribution): WeightedDistribution {
  const limited = mapWeights(distribution, (probability, key) =>
    key.length > MAXIMUM_FUNCTION_WORD_LENGTH
      ? Math.min(probability, MAXIMUM_JARGON_PROBABILITY)
      : probability,
  );
  return [limited, weight];
}

/** Mixes every source into one probability per key. Typos and foreign words are still present. */
export function estimateUnigrams(inputs: LanguageInputs, evidence: Evidence): Distribution {
  const { tokenizer, lexiconForms } = evidence;
  const weights = inputs.frequencies.size > 0 ? WEIGHTS : SPARSE_WEIGHTS;
  const ranks = estimateFromRanks([...inputs.rankedLists, [...new Set(inputs.commonWords)]], evidence);
  const priorLimit = getMinimumWeight(inputs.frequencies) / weights.lexicon;
  const unfoldedSources: WeightedDistribution[] = [
    weighText(evidence.messageSentences, weights.messages, evidence),
    weighText(evidence.operatorSentences, weights.operator, evidence),
    limitJargon(weighText(evidence.referenceSentences, weights.reference, evidence)),
    [estimateFromWords(evidence.wordPairs.flat(), evidence), weights.wordPairs],
    [estimateFromWords(evidence.emojiWords, evidence), weights.emoji],
    [mapWeights(estimateLexiconPrior(lexiconForms), (prior) => Math.min(prior, priorLimit)), weights.lexicon],
  ];
  const spellingReference = mixDistributions([...unfoldedSources, [ranks, weights.ranks]]);
  const frequencies = restoreFoldedSpellings(evidence.frequencies, spellingReference);

  const mixture = mixDistributions([
    ...unfoldedSources,
    [restoreElisions(frequencies, tokenizer), weights.frequencies],
    [restoreElisions(ranks, tokenizer), weights.ranks],
    [inputs.speechModel?.unigrams ?? new Map(), weights.speech],
    [selectCognates(inputs.relatedFrequencies, evidence), weights.related],
  ]);
  for (const key of inputs.addedWords.map((word) => tokenizer.getKey(tokenizer.normalizeText(word)))) {
    mixture.set(key, Math.max(mixture.get(key) ?? 0, ADDED_WORD_PROBABILITY));
  }
  limitSingleLetters(mixture, evidence);
  return normalizeWeights(filterWords(mixture, (key) => tokenizer.isInScript(key)));
}
