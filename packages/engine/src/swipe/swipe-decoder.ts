import { compareReadings, createReading, LetterMap, type Reading } from '../correction';
import type { LetterGeometry, SwipePoint } from '../geometry';
import type { ContextModel, Lexicon } from '../model';
import { BestList } from '../trie';
import { KeyLattice } from './key-lattice';
import { SwipeKeys } from './swipe-keys';
import { SwipeSearch } from './swipe-search';
import { Trace } from './trace';

/** Decodes swipes on one layout. */
export class SwipeDecoder {
  private readonly keys: SwipeKeys;
  private readonly lattice: KeyLattice;
  private readonly search: SwipeSearch;
  private readonly trace = new Trace();
  private readonly words = new BestList(32);

  constructor(
    private readonly lexicon: Lexicon,
    readonly geometry: LetterGeometry,
  ) {
    this.keys = new SwipeKeys(new LetterMap(geometry, lexicon.pack.spelling));
    this.lattice = new KeyLattice(this.keys.centers);
    this.search = new SwipeSearch(this.keys, this.lattice);
  }

  /** The words that `points` may have meant, in ascending order of cost. */
  decode(model: ContextModel, points: readonly SwipePoint[]): Reading[] {
    if (points.length === 0) return [];
    const { lexicon, words } = this;
    this.trace.resample(points, this.keys);
    this.lattice.build(this.trace);
    const readings: Reading[] = [];
    this.search.findWords(lexicon.pack.trie, words);
    for (let index = 0; index < words.length; index += 1)
      readings.push(createReading(model, lexicon.getPackEntry(words.nodes[index]), words.payloads[index]));
    this.search.findWords(lexicon.vocabulary.trie, words);
    for (let index = 0; index < words.length; index += 1)
      readings.push(createReading(model, lexicon.getLearnedEntry(words.nodes[index]), words.payloads[index]));
    return readings.sort(compareReadings);
  }
}
