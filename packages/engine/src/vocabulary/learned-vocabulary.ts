import type { Point } from '../geometry';
import { toWordKey } from '../pack';
import { MAX_ALPHABET_SIZE, type WordTrie } from '../trie';
import { ChangeLog } from './change-log';
import { LearnedBigrams, type LearnedSuccessors } from './learned-bigrams';
import { LearnedWords, type LearnedWord } from './learned-words';
import type { StoredWord, VocabularyPage } from './vocabulary-page';
import { TouchOffsets } from './touch-offsets';
import type { TouchOffsetRow, VocabularyChanges } from './vocabulary-rows';

/** Contacts in Chinese or Korean can fill the trie's alphabet. The remaining symbols are kept for typed letters. */
const MAX_LOADED_ALPHABET_SIZE = MAX_ALPHABET_SIZE - 64;

/** One language's learned words, pairs, touch offsets and blocked words. Keys are those of `toWordKey`. */
export class LearnedVocabulary {
  /** Increases with every change, so that cached searches can be dropped. */
  revision = 0;
  /** Stored rows predate every call of `forgetWord`, so those of these words are skipped. */
  private readonly forgottenKeys = new Set<string>();
  private readonly words = new LearnedWords();
  private readonly bigrams = new LearnedBigrams(this.forgottenKeys);
  private readonly touchOffsets = new TouchOffsets();
  private readonly blockedKeys = new Set<string>();
  private changeLog = new ChangeLog();

  constructor(readonly language: string) {}

  get trie(): WordTrie {
    return this.words.trie;
  }

  /** The sum of all word counts. */
  get totalCount(): number {
    return this.words.totalCount;
  }

  getWord(key: string): LearnedWord | undefined {
    return this.words.getWord(key);
  }

  isBlocked(key: string): boolean {
    return this.blockedKeys.has(key);
  }

  getSuccessors(prev: string): LearnedSuccessors | undefined {
    return this.bigrams.getSuccessors(prev);
  }

  /** The mean distance of this person's touches from the letter's key centre, in key widths and heights. */
  getTouchOffset(letter: string): Point {
    return this.touchOffsets.getOffset(letter);
  }

  /** Adds stored counts to the vocabulary, which can already be in use. They are not reported as changes. */
  loadPage({ blockedWords, touchOffsets, words, recentWords, bigrams }: VocabularyPage): void {
    blockedWords?.forEach((text) => this.blockedKeys.add(toWordKey(text, this.language)));
    touchOffsets?.forEach((row) => this.touchOffsets.addSamples(row));
    if (words) this.loadWords(words);
    if (recentWords) this.loadRecentWords(recentWords);
    if (bigrams) this.bigrams.loadPage(bigrams);
    this.revision += 1;
  }

  /** Counts one use. `text` becomes the word's casing. */
  addUse(text: string, timeMs: number): void {
    const key = toWordKey(text, this.language);
    this.words.setText(key, text);
    this.words.addCount(key, 1);
    this.words.addRecentUse(key);
    this.changeLog.addWord(key, { word: text, count: 1, lastUsed: timeMs, isAccepted: false });
    this.revision += 1;
  }

  removeUse(text: string): void {
    const key = toWordKey(text, this.language);
    if (!this.getWord(key)?.count) return;
    this.words.addCount(key, -1);
    this.words.removeLatestRecentUse(key);
    this.changeLog.addWord(key, { word: text, count: -1, lastUsed: 0, isAccepted: false });
    this.revision += 1;
  }

  acceptWord(text: string, timeMs: number): void {
    const key = toWordKey(text, this.language);
    if (!this.getWord(key)) this.words.setText(key, text);
    this.words.acceptWord(key);
    this.changeLog.addWord(key, { word: text, count: 0, lastUsed: timeMs, isAccepted: true });
    this.revision += 1;
  }

  forgetWord(key: string): void {
    this.forgottenKeys.add(key);
    this.words.removeWord(key);
    this.bigrams.removeWord(key);
    this.changeLog.forgetWord(key);
    this.revision += 1;
  }

  blockWord(text: string): void {
    this.blockedKeys.add(toWordKey(text, this.language));
    this.changeLog.blockWord(text);
    this.revision += 1;
  }

  addBigramCount(prev: string, next: string, increment: number): void {
    this.changeLog.addBigram({ prev, next, count: this.bigrams.addCount(prev, next, increment) });
    this.revision += 1;
  }

  addTouchSamples(increment: TouchOffsetRow): void {
    this.touchOffsets.addSamples(increment);
    this.changeLog.addTouchOffset(increment);
    this.revision += 1;
  }

  /** Returns the increments since the previous call, for the caller to persist. */
  takeChanges(): VocabularyChanges {
    const changes = this.changeLog.getChanges();
    this.changeLog = new ChangeLog();
    return changes;
  }

  private loadWords(storedWords: readonly StoredWord[]): void {
    const keys = this.toKeys(storedWords.map((storedWord) => storedWord.word));
    storedWords.forEach(({ word, count, isAccepted }, index) => {
      const key = keys[index];
      if (key === '' || this.forgottenKeys.has(key) || !this.fitsLoadedAlphabet(key)) return;
      if (word !== key) this.words.setText(key, word);
      if (isAccepted) this.words.acceptWord(key);
      this.words.addCount(key, Math.max(0, count));
    });
  }

  private fitsLoadedAlphabet(key: string): boolean {
    const { alphabet, symbolByLetter } = this.words.trie;
    return (
      alphabet.length < MAX_LOADED_ALPHABET_SIZE ||
      key.split('').every((letter) => symbolByLetter.has(letter))
    );
  }

  private loadRecentWords(texts: readonly string[]): void {
    for (const key of this.toKeys(texts)) {
      if (this.getWord(key)) this.words.addOldestRecentUse(key);
    }
  }

  /** Converts all texts in one call, because Hermes calls the platform's Unicode library for each conversion. */
  private toKeys(texts: readonly string[]): string[] {
    return toWordKey(texts.join('\n'), this.language).split('\n');
  }
}
