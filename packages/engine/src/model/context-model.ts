import { NO_CONTEXT, NO_WORD_ID, SENTENCE_START, SENTENCE_START_ID, type LanguagePack } from '../pack';
import { dequantizeProbability, findWordNode, NO_NODE } from '../trie';
import {
  RECENT_WORD_COUNT,
  TRIE_COUNT_SCALE,
  type LearnedSuccessors,
  type LearnedVocabulary,
} from '../vocabulary';
import type { Lexicon, LexiconEntry } from './lexicon';
import { blendBigram, blendUnigram, computeScore, UNIGRAM_PRIOR_COUNT } from './score';
import { getPreviousKey, type WordContext } from './word-context';

function getWordId(pack: LanguagePack, key: string | undefined): number {
  if (key === undefined) return NO_WORD_ID;
  return key === SENTENCE_START ? SENTENCE_START_ID : pack.ngrams.getWordId(findWordNode(pack.trie, key));
}

/** Added to a cost in the learned trie, it gives a unigram cost that is comparable to the pack's. */
export function getLearnedCostOffset({ totalCount }: LearnedVocabulary): number {
  return Math.log((totalCount + UNIGRAM_PRIOR_COUNT) / TRIE_COUNT_SCALE);
}

/** Scores words after one context. It is valid until the learned vocabulary changes. */
export class ContextModel {
  /** Indexes in the pack's n-gram table, or `NO_CONTEXT`. */
  readonly bigramContext: number;
  readonly trigramContext: number;
  readonly learnedSuccessors: LearnedSuccessors | undefined;

  constructor(
    readonly lexicon: Lexicon,
    readonly context: WordContext,
  ) {
    const { pack, vocabulary } = lexicon;
    const previousKey = getPreviousKey(lexicon, context, 1);
    const newerId = getWordId(pack, previousKey);
    const olderId = getWordId(pack, getPreviousKey(lexicon, context, 2));
    this.bigramContext = pack.ngrams.findContext(NO_WORD_ID, newerId);
    this.trigramContext = olderId === NO_WORD_ID ? NO_CONTEXT : pack.ngrams.findContext(olderId, newerId);
    this.learnedSuccessors = previousKey === undefined ? undefined : vocabulary.getSuccessors(previousKey);
  }

  /** The negative logarithm of the word's score. Infinity for a word that is neither listed nor learned. */
  getCost({ key, node, learnedWord }: LexiconEntry): number {
    const { vocabulary } = this.lexicon;
    const count = learnedWord ? Math.max(learnedWord.count, 1) : 0;
    const unigram = blendUnigram(count, vocabulary.totalCount, this.getPackUnigram(node));
    const packBigram = node === NO_NODE ? unigram : this.getPackBigram(node, unigram);
    const bigram = this.learnedSuccessors
      ? blendBigram(this.getLearnedBigramCount(key), this.learnedSuccessors, packBigram)
      : packBigram;
    const recency = (learnedWord?.recentCount ?? 0) / RECENT_WORD_COUNT;
    return -Math.log(computeScore(bigram, unigram, recency));
  }

  /** `getCost` without learned counts. It needs no string, so it suits a first ranking of many nodes. */
  getPackCost(node: number): number {
    const unigram = this.getPackUnigram(node);
    return -Math.log(computeScore(this.getPackBigram(node, unigram), unigram, 0));
  }

  /** Whether the pack or the user has paired the previous word with this one. */
  hasBigram({ key, node }: LexiconEntry): boolean {
    const { ngrams } = this.lexicon.pack;
    const packCost = ngrams.getSuccessorCost(this.bigramContext, ngrams.getWordId(node));
    return packCost < Infinity || this.getLearnedBigramCount(key) > 0;
  }

  private getLearnedBigramCount(key: string): number {
    return this.learnedSuccessors?.getCount(key) ?? 0;
  }

  private getPackUnigram(node: number): number {
    return node === NO_NODE ? 0 : dequantizeProbability(this.lexicon.pack.trie.wordCosts[node]);
  }

  /** The trigram probability, backing off to the bigram probability and then to `unigram`. */
  private getPackBigram(node: number, unigram: number): number {
    const { bigramContext, trigramContext } = this;
    if (bigramContext === NO_CONTEXT && trigramContext === NO_CONTEXT) return unigram;
    const { ngrams } = this.lexicon.pack;
    const wordId = ngrams.getWordId(node);
    const trigramCost = ngrams.getSuccessorCost(trigramContext, wordId);
    if (trigramCost < Infinity) return Math.exp(-trigramCost);
    const trigramBackoffCost = ngrams.getBackoffCost(trigramContext);
    const bigramCost = ngrams.getSuccessorCost(bigramContext, wordId);
    if (bigramCost < Infinity) return Math.exp(-trigramBackoffCost - bigramCost);
    return Math.exp(-trigramBackoffCost - ngrams.getBackoffCost(bigramContext)) * unigram;
  }
}
