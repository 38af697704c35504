import { getLanguage, type TypingRules } from '../languages';
import { toWordKey, WORD_FLAGS, type LanguagePack } from '../pack';
import { COST_STEP, findNode, findWordNode, getNodeKey, NO_NODE } from '../trie';
import type { LearnedVocabulary, LearnedWord } from '../vocabulary';

/** A word that no pack lists is offered from its second use: one use may be an accident. */
const MIN_SUGGESTION_COUNT = 2;
/** From this many uses, a word that no pack lists counts as correctly spelled. */
const MIN_VALID_COUNT = 3;
/** In nats: above the rarest listed words. */
const UNLISTED_WORD_COST = 18;

/** What the pack and the learned vocabulary know about one lower-case spelling. */
export type LexiconEntry = {
  readonly key: string;
  /** The word's node in the pack's trie, or `NO_NODE`. */
  readonly node: number;
  readonly learnedWord: LearnedWord | undefined;
};

/** The words of the current language, and the rules for which of them are offered or corrected to. */
export class Lexicon {
  readonly rules: TypingRules;

  constructor(
    readonly pack: LanguagePack,
    readonly vocabulary: LearnedVocabulary,
    private readonly secondaryPacks: readonly LanguagePack[] = [],
  ) {
    this.rules = getLanguage(pack.language).rules;
  }

  toKey(text: string): string {
    return toWordKey(text, this.pack.language);
  }

  getEntry(key: string): LexiconEntry {
    return { key, node: findWordNode(this.pack.trie, key), learnedWord: this.vocabulary.getWord(key) };
  }

  getPackEntry(node: number): LexiconEntry {
    const key = getNodeKey(this.pack.trie, node);
    return { key, node, learnedWord: this.vocabulary.getWord(key) };
  }

  /** @param learnedNode a word's node in the learned vocabulary's trie */
  getLearnedEntry(learnedNode: number): LexiconEntry {
    return this.getEntry(getNodeKey(this.vocabulary.trie, learnedNode));
  }

  /** The word in its mid-sentence casing. */
  getText({ key, node, learnedWord }: LexiconEntry): string {
    return node === NO_NODE ? (learnedWord?.text ?? key) : this.pack.getWordText(node, key);
  }

  /** An offensive or blocked word stays as typed, and no other input is corrected to it. */
  isSuppressed({ key, node }: LexiconEntry): boolean {
    return this.pack.hasFlag(node, WORD_FLAGS.offensive) || this.vocabulary.isBlocked(key);
  }

  isValid({ node, learnedWord }: LexiconEntry): boolean {
    return node !== NO_NODE || hasUses(learnedWord, MIN_VALID_COUNT);
  }

  isSuggestible(entry: LexiconEntry): boolean {
    if (this.vocabulary.isBlocked(entry.key)) return false;
    if (this.pack.hasFlag(entry.node, WORD_FLAGS.offensive)) return entry.learnedWord?.isAccepted === true;
    return entry.node !== NO_NODE || hasUses(entry.learnedWord, MIN_SUGGESTION_COUNT);
  }

  isCorrectionTarget(entry: LexiconEntry): boolean {
    if (this.isSuppressed(entry)) return false;
    if (hasUses(entry.learnedWord, MIN_VALID_COUNT)) return true;
    return entry.node !== NO_NODE && !this.pack.hasFlag(entry.node, WORD_FLAGS.completionOnly);
  }

  isChatWord({ key }: LexiconEntry): boolean {
    return this.rules.chatWords.has(key);
  }

  /** Whether the word is a word of another enabled language. */
  isSecondaryWord(text: string): boolean {
    return this.secondaryPacks.some((pack) => pack.hasWord(text));
  }

  /** Whether `text` after `previousWords` reads better in another enabled language than `entry` does in this one. */
  isSecondaryPhrase(previousWords: readonly string[], text: string, entry: LexiconEntry): boolean {
    return this.secondaryPacks.some(
      (pack) =>
        pack.hasWord(text) &&
        sumWordCosts(pack, [...previousWords, text]) <=
          sumWordCosts(this.pack, [...previousWords, entry.key]),
    );
  }

  isSecondaryPrefix(text: string): boolean {
    return this.secondaryPacks.some(
      ({ trie, language }) => findNode(trie, toWordKey(text, language)) !== NO_NODE,
    );
  }
}

function sumWordCosts({ trie, language }: LanguagePack, words: readonly string[]): number {
  return words.reduce((sum, word) => {
    const node = findWordNode(trie, toWordKey(word, language));
    return sum + (node === NO_NODE ? UNLISTED_WORD_COST : trie.wordCosts[node] * COST_STEP);
  }, 0);
}

function hasUses(learnedWord: LearnedWord | undefined, minCount: number): boolean {
  return learnedWord !== undefined && (learnedWord.isAccepted || learnedWord.count >= minCount);
}
