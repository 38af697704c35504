import { NO_WORD_ID, SENTENCE_START, SENTENCE_START_ID, type PackNgramContext } from '../pack';
import { BLOCK_BITS, getContextKey, MAX_NGRAM_WORD_COUNT } from '../pack/ngram-table';
import type { PackSections } from '../pack/pack-format';
import { COST_STEP, NO_COST, quantizeProbability } from '../trie';
import type { EncodedWord } from './encode-words';

/** Keeps a back-off weight finite when the listed successors take all of the mass. */
const MIN_REMAINING_MASS = 0.01;

type Context = {
  readonly olderId: number;
  readonly newerId: number;
  /** Probability by word id, in ascending order of id. */
  readonly successors: ReadonlyMap<number, number>;
};

type NgramSections = Pick<
  PackSections,
  | 'ngramWordNodes'
  | 'contextKeys'
  | 'contextStarts'
  | 'backoffCosts'
  | 'successorIds'
  | 'successorCosts'
  | 'blockCosts'
>;

/** The words that n-grams use, in the trie's order. Beyond the 16-bit limit, the rarest are left out. */
function selectNgramWords(ngrams: readonly PackNgramContext[], words: readonly EncodedWord[]): EncodedWord[] {
  const wordByText = new Map(words.map((word) => [word.text, word]));
  const usedWords = new Set<EncodedWord>();
  for (const { history, successors } of ngrams) {
    const historyTexts = history.filter((text) => text !== SENTENCE_START);
    for (const text of [...historyTexts, ...successors.map(([successor]) => successor)]) {
      const word = wordByText.get(text);
      if (!word) throw new RangeError(`ngrams uses "${text}", which is not the text of any of words`);
      usedWords.add(word);
    }
  }
  return [...usedWords]
    .sort((first, second) => second.probability - first.probability || first.node - second.node)
    .slice(0, MAX_NGRAM_WORD_COUNT)
    .sort((first, second) => first.node - second.node);
}

function indexContexts(
  ngrams: readonly PackNgramContext[],
  ngramWords: readonly EncodedWord[],
): Map<number, Context> {
  const idByText = new Map(ngramWords.map(({ text }, wordId) => [text, wordId]));
  idByText.set(SENTENCE_START, SENTENCE_START_ID);
  const contexts = new Map<number, Context>();
  for (const { history, successors } of ngrams) {
    const olderId = history.length === 2 ? idByText.get(history[0]) : NO_WORD_ID;
    const newerId = idByText.get(history[history.length - 1]);
    const entries = successors
      .map(([text, probability]) => [idByText.get(text) ?? NO_WORD_ID, probability] as const)
      .filter(([wordId]) => wordId !== NO_WORD_ID)
      .sort(([first], [second]) => first - second);
    if (olderId === undefined || newerId === undefined || entries.length === 0) continue;
    const key = getContextKey(olderId, newerId);
    if (contexts.has(key))
      throw new RangeError(`ngrams lists the history "${history.join(' ')}" more than once`);
    contexts.set(key, { olderId, newerId, successors: new Map(entries) });
  }
  return new Map([...contexts].sort(([first], [second]) => first - second));
}

/** Katz back-off weights: each gives a context's remaining mass to the words that it does not list. */
function computeBackoffWeights(
  contexts: ReadonlyMap<number, Context>,
  ngramWords: readonly EncodedWord[],
): number[] {
  const weights = new Map<Context, number>();

  function getLowerOrderProbability({ olderId, newerId }: Context, wordId: number): number {
    const bigramContext =
      olderId === NO_WORD_ID ? undefined : contexts.get(getContextKey(NO_WORD_ID, newerId));
    const { probability } = ngramWords[wordId];
    return bigramContext
      ? (bigramContext.successors.get(wordId) ?? getWeight(bigramContext) * probability)
      : probability;
  }

  function getWeight(context: Context): number {
    const knownWeight = weights.get(context);
    if (knownWeight !== undefined) return knownWeight;
    let remainingMass = 1;
    let remainingLowerOrderMass = 1;
    for (const [wordId, probability] of context.successors) {
      remainingMass -= probability;
      remainingLowerOrderMass -= getLowerOrderProbability(context, wordId);
    }
    const weight =
      Math.max(remainingMass, MIN_REMAINING_MASS) / Math.max(remainingLowerOrderMass, MIN_REMAINING_MASS);
    weights.set(context, weight);
    return weight;
  }

  return [...contexts.values()].map(getWeight);
}

export function encodeNgrams(
  ngrams: readonly PackNgramContext[],
  words: readonly EncodedWord[],
): NgramSections {
  const ngramWords = selectNgramWords(ngrams, words);
  const contexts = indexContexts(ngrams, ngramWords);
  const successorCount = [...contexts.values()].reduce((sum, { successors }) => sum + successors.size, 0);
  const contextStarts = [0];
  const successorIds = new Uint16Array(successorCount);
  const successorCosts = new Uint8Array(successorCount);
  const blockCosts = new Uint8Array((successorCount >>> BLOCK_BITS) + 1).fill(NO_COST);
  let index = 0;
  for (const { successors } of contexts.values()) {
    for (const [wordId, probability] of successors) {
      successorIds[index] = wordId;
      successorCosts[index] = quantizeProbability(probability);
      blockCosts[index >>> BLOCK_BITS] = Math.min(blockCosts[index >>> BLOCK_BITS], successorCosts[index]);
      index += 1;
    }
    contextStarts.push(index);
  }
  const backoffWeights = computeBackoffWeights(contexts, ngramWords);
  return {
    ngramWordNodes: Uint32Array.from(ngramWords, ({ node }) => node),
    contextKeys: Uint32Array.from(contexts.keys()),
    contextStarts: Uint32Array.from(contextStarts),
    backoffCosts: Int8Array.from(backoffWeights, (weight) => Math.round(-Math.log(weight) / COST_STEP)),
    successorIds,
    successorCosts,
    blockCosts,
  };
}
