import type { Language } from '@keyloom/engine/languages';
import { splitWords, toLowerCase } from '@keyloom/engine/text';

/** Hebrew points, Arabic vowel marks, tatweel, soft hyphens and direction marks, which people do not type. */
const OPTIONAL_MARK_PATTERN =
  /[\u00ad\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u0652\u0670\u200e\u200f\u202a-\u202e\ufeff]/g;
const SENTENCE_END_PATTERN = /[.!?…؟۔।]+(?=\s|$)|[\r\n]+/;
const MAXIMUM_WORD_LENGTH = 32;
/** Characters that occur only between the letters of a word. */
const JOINERS = "'\u200c\u200d·׳״";

/** Splits source text into words in the same way as the keyboard, in the language's standard characters. */
export class Tokenizer {
  private readonly scriptPattern: RegExp;
  private readonly alphabetPattern: RegExp;

  constructor(
    private readonly language: Language,
    alphabet: ReadonlySet<string>,
    private readonly replacements: Readonly<Record<string, string>>,
  ) {
    const letters = [...alphabet].join('');
    const scriptLetter = `(?:[${letters}]|(?=\\p{L})\\p{Script=${language.script}})`;
    this.scriptPattern = new RegExp(`^(?!\\p{M})${scriptLetter}+(?:[${JOINERS}]${scriptLetter}+)*$`, 'u');
    this.alphabetPattern = new RegExp(`^[${letters}${JOINERS}]+$`, 'u');
  }

  normalizeText(text: string): string {
    let result = text.normalize('NFC').replace(OPTIONAL_MARK_PATTERN, '').replaceAll('’', "'");
    for (const [character, replacement] of Object.entries(this.replacements)) {
      result = result.replaceAll(character, replacement);
    }
    return result;
  }

  /** The lower-case spelling, which identifies a word in all casings. */
  getKey(word: string): string {
    return toLowerCase(word, this.language.code);
  }

  splitWords(text: string): string[] {
    return splitWords(this.normalizeText(text)).flatMap((word) => this.splitElision(word));
  }

  /** Splits "l'eau" into "l'" and "eau", as the input session does. Any other word stays whole. */
  splitElision(word: string): string[] {
    const length = word.indexOf("'") + 1;
    const hasElision =
      length > 0 && length < word.length && this.isElision(this.getKey(word.slice(0, length)));
    return hasElision ? [word.slice(0, length), ...this.splitElision(word.slice(length))] : [word];
  }

  isElision(key: string): boolean {
    return this.language.rules.elisions.includes(key);
  }

  splitSentences(text: string): string[][] {
    return text
      .split(SENTENCE_END_PATTERN)
      .map((sentence) => this.splitWords(sentence))
      .filter((words) => words.length > 0);
  }

  /** Whether `key` is one word in the language's script. It may have letters of other languages, as "café" does. */
  isInScript(key: string): boolean {
    return (key.length <= MAXIMUM_WORD_LENGTH && this.scriptPattern.test(key)) || this.isElision(key);
  }

  isInAlphabet(key: string): boolean {
    return this.alphabetPattern.test(key);
  }
}
