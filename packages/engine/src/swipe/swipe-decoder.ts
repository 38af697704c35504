import { LetterMap } from '../correction';
import type { LetterGeometry, SwipePoint } from '../geometry';
import {
  ContextModel,
  getLearnedCostOffset,
  type Lexicon,
  type LexiconEntry,
  type WordContext,
} from '../model';
import { BestList } from '../trie';
import { KeyAutomaton } from './key-automaton';
import { measurePath } from './path-features';
import { SwipeKeys } from './swipe-keys';
import { LANGUAGE_WEIGHT, SwipeSearch } from './swipe-search';
import { createFeatures, weighFeatures, type SwipeFeatures } from './swipe-weights';
import { createTrace } from './trace';

/** The pack's words that the search keeps by frequency, and those of them that context lets reach the ranking. */
const SHORTLIST_SIZE = 32;
const PACK_FINALIST_COUNT = 12;
const LEARNED_FINALIST_COUNT = 4;
const UNKNOWN_CONTEXT: WordContext = { previousWords: [], startsSentence: false };

export type SwipeCandidate = {
  readonly entry: LexiconEntry;
  readonly features: SwipeFeatures;
  readonly cost: number;
};

type Finalist = { readonly entry: LexiconEntry; readonly searchCost: number };

/** Decodes swipes on one layout: a search finds a few words, and a closer comparison with the trace ranks them. */
export class SwipeDecoder {
  private readonly keys: SwipeKeys;
  private readonly automaton: KeyAutomaton;
  private readonly search: SwipeSearch;
  private readonly shortlist = new BestList(SHORTLIST_SIZE);
  private readonly packFinalists = new BestList(PACK_FINALIST_COUNT);
  private readonly learnedFinalists = new BestList(LEARNED_FINALIST_COUNT);

  constructor(
    private readonly lexicon: Lexicon,
    readonly geometry: LetterGeometry,
  ) {
    this.keys = new SwipeKeys(new LetterMap(geometry, lexicon.pack.spelling));
    this.automaton = new KeyAutomaton(this.keys.centers);
    this.search = new SwipeSearch(this.keys, this.automaton);
  }

  /** The distinct words that `points` may have meant and that may be offered, in ascending order of cost. */
  decode(context: WordContext, points: readonly SwipePoint[]): SwipeCandidate[] {
    if (points.length === 0) return [];
    const contextModel = new ContextModel(this.lexicon, context);
    const frequencyModel = new ContextModel(this.lexicon, UNKNOWN_CONTEXT);
    const trace = createTrace(points, this.keys);
    this.automaton.loadTrace(trace);
    return this.findFinalists(contextModel)
      .map(({ entry, searchCost }) => {
        const features = createFeatures();
        features.contextCost = contextModel.getCost(entry);
        features.frequencyCost = frequencyModel.getCost(entry);
        features.searchCost = searchCost;
        measurePath(trace, this.keys.getWordPath(entry.key), features);
        return { entry, features, cost: weighFeatures(features) };
      })
      .sort((first, second) => first.cost - second.cost);
  }

  private findFinalists(model: ContextModel): Finalist[] {
    const { lexicon, search, shortlist, packFinalists, learnedFinalists } = this;
    search.findWords(lexicon.pack.trie, shortlist);
    packFinalists.reset();
    for (let index = 0; index < shortlist.length; index += 1) {
      const node = shortlist.nodes[index];
      const searchCost = shortlist.payloads[index];
      packFinalists.add(node, searchCost + LANGUAGE_WEIGHT * model.getPackCost(node), searchCost);
    }
    const bestPackCost = shortlist.length > 0 ? shortlist.costs[0] : Infinity;
    const learnedCostOffset = LANGUAGE_WEIGHT * getLearnedCostOffset(lexicon.vocabulary);
    search.findWords(lexicon.vocabulary.trie, learnedFinalists, bestPackCost - learnedCostOffset);

    const packWords = readFinalists(packFinalists, (node) => lexicon.getPackEntry(node));
    const learnedWords = readFinalists(learnedFinalists, (node) => lexicon.getLearnedEntry(node)).filter(
      ({ entry }) => packWords.every((packWord) => packWord.entry.key !== entry.key),
    );
    return [...packWords, ...learnedWords].filter(({ entry }) => lexicon.isSuggestible(entry));
  }
}

function readFinalists(
  { nodes, payloads, length }: BestList,
  getEntry: (node: number) => LexiconEntry,
): Finalist[] {
  return Array.from({ length }, (_, index) => ({
    entry: getEntry(nodes[index]),
    searchCost: payloads[index],
  }));
}
