import { capitalize, toLowerCase } from '../text';
import {
  COST_STEP,
  dequantizeProbability,
  NO_COST,
  findWordNode,
  indexAlphabet,
  NO_NODE,
  type WordTrie,
} from '../trie';
import { getLetterTrigrams } from './letter-model';
import { NgramTable } from './ngram-table';
import type { PackSource, SpellingRules } from './pack-content';
import { WORD_FLAGS, type PackMetadata, type PackSections } from './pack-format';
import { readSections } from './read-sections';
import { decodeText, StringTable } from './string-table';

export const EMOJI_SEPARATOR = ' ';

const RATE_SAMPLE_COUNT = 40_000;
const MAX_UNKNOWN_WORD_RATE = 0.08;

/** The form under which packs and the learned vocabulary store a word: lower case, NFC, U+0027 apostrophes. */
export function toWordKey(text: string, language: string): string {
  return toLowerCase(text, language).normalize('NFC').replace(/’/g, "'");
}

/**
 * Under Zipf's law, the mass of a language's tail is proportional to a word's rank times its probability. The
 * upper quartile is used, because lower ranks can be dictionary words without counts. That gives about 2% for
 * English and 5 to 9% for inflected languages.
 */
function estimateUnknownWordRate(wordCosts: Uint8Array, wordCount: number): number {
  const stride = Math.ceil(wordCosts.length / RATE_SAMPLE_COUNT);
  const countByCost = new Uint32Array(NO_COST + 1);
  for (let node = 0; node < wordCosts.length; node += stride) countByCost[wordCosts[node]] += 1;
  const sampledWordCount = Math.ceil(wordCosts.length / stride) - countByCost[NO_COST];
  let quartileCost = 0;
  for (let count = countByCost[0]; count <= sampledWordCount / 4; count += countByCost[quartileCost])
    quartileCost += 1;
  return Math.min(MAX_UNKNOWN_WORD_RATE, (wordCount / 4) * dequantizeProbability(quartileCost));
}

/** A language pack, read in place: it retains only its bytes. */
export class LanguagePack {
  readonly language: string;
  readonly version: number;
  readonly attribution: readonly PackSource[];
  readonly wordCount: number;
  /** The estimated share of running text that the pack does not list. */
  readonly unknownWordRate: number;
  readonly spelling: SpellingRules;
  readonly trie: WordTrie;
  readonly ngrams: NgramTable;
  private readonly casings: StringTable;
  private readonly emoji: StringTable;

  constructor(private readonly sections: PackSections) {
    const { nodes, wordCosts, bestCosts } = sections;
    const metadata: PackMetadata = JSON.parse(decodeText(sections.metadata, 0, sections.metadata.length));
    const { alphabet } = metadata;
    this.language = metadata.language;
    this.version = metadata.version;
    this.attribution = metadata.attribution;
    this.wordCount = metadata.wordCount;
    this.unknownWordRate = estimateUnknownWordRate(wordCosts, metadata.wordCount);
    this.spelling = metadata.spelling;
    this.trie = { alphabet, symbolByLetter: indexAlphabet(alphabet), nodes, wordCosts, bestCosts };
    this.ngrams = new NgramTable(sections);
    this.casings = new StringTable(sections.casingOffsets, sections.casingText);
    this.emoji = new StringTable(sections.emojiOffsets, sections.emojiText);
  }

  /** Whether the pack lists `text` in any casing. */
  hasWord(text: string): boolean {
    return findWordNode(this.trie, toWordKey(text, this.language)) !== NO_NODE;
  }

  hasFlag(node: number, flag: number): boolean {
    return node !== NO_NODE && (this.sections.wordFlags[node] & flag) !== 0;
  }

  /** The usual mid-sentence casing of the word `key` at `node`. */
  getWordText(node: number, key: string): string {
    if (this.hasFlag(node, WORD_FLAGS.capitalized)) return capitalize(key, this.language);
    return this.hasFlag(node, WORD_FLAGS.irregularCasing) ? (this.casings.getValue(key) ?? key) : key;
  }

  /** The cost of each letter of `key`, then of its end, under the language's letter trigrams. */
  getLetterCosts(key: string): number[] {
    const { letterCosts } = this.sections;
    return getLetterTrigrams(key, this.trie.symbolByLetter).map(
      (trigram) => letterCosts[trigram] * COST_STEP,
    );
  }

  /** The emoji of a keyword in any casing, best first. */
  getEmoji(keyword: string): string[] {
    return this.emoji.getValue(toWordKey(keyword, this.language))?.split(EMOJI_SEPARATOR) ?? [];
  }

  listEmojiKeywords(): string[] {
    return this.emoji.listKeys();
  }
}

/**
 * Opens the uncompressed bytes of a pack, which must not change afterwards.
 * @throws PackFormatError if the bytes are truncated, corrupt or of another format version
 */
export function openPack(bytes: Uint8Array): LanguagePack {
  return new LanguagePack(readSections(bytes));
}
