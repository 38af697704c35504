import type { Language } from '@keyloom/engine/languages';
import type { PackSource } from '@keyloom/engine/pack';
import type { Recipe } from '../recipes/recipes';
import type { EmojiAnnotation } from '../sources/cldr';
import type { SpellChecker } from '../sources/hunspell';
import type { SphinxModel } from '../sources/sphinx';
import type { Distribution } from '../vocabulary/distribution';

/** Everything that a pack is built from, as read from the sources. A source that a language lacks is empty. */
export type LanguageInputs = {
  readonly language: Language;
  readonly recipe: Recipe;
  readonly attribution: readonly PackSource[];
  /** The language's lower-case letters and marks. */
  readonly alphabet: ReadonlySet<string>;
  /** Case-folded, with elisions split off and typos included. */
  readonly frequencies: Distribution;
  readonly relatedFrequencies: Distribution;
  readonly foreignFrequencies: readonly Distribution[];
  readonly speechModel: SphinxModel | null;
  readonly rankedLists: readonly (readonly string[])[];
  /** Cased words without counts, typos included. */
  readonly lexicon: readonly string[];
  /** Two cased words separated by a space, without counts. */
  readonly wordPairs: readonly string[];
  /** Lower case. */
  readonly firstNames: readonly string[];
  /** Capitalised English names, for a Latin-script language that has no spell checker to identify names. */
  readonly sharedNames: readonly string[];
  readonly spellChecker: SpellChecker | null;
  readonly referenceText: string;
  readonly messageText: string;
  readonly operatorText: string;
  readonly emojiAnnotations: readonly EmojiAnnotation[];
  /** Lines of keywords followed by their best emoji, such as "dog puppy 🐶 🐕" or "thank_you 🙏". */
  readonly preferredEmoji: readonly string[];
  /** Valid words that the sources lack, rank too low or case wrongly. A word's first casing is its usual one. */
  readonly addedWords: readonly string[];
  /** Valid words, most frequent first. */
  readonly commonWords: readonly string[];
  readonly excludedWords: readonly string[];
  /** Words, or parts of words with `*` at either end. */
  readonly offensivePatterns: readonly string[];
  readonly publishedOffensiveWords: readonly string[];
  readonly inoffensiveWords: readonly string[];
};
