import type { LanguageInputs } from '../builder/language-inputs';
import type { Casing } from './casing';
import type { Evidence } from './evidence';
import { TypoIndex } from './typo-index';

export type WordStatus = 'correctionTarget' | 'completionOnly' | 'rejected';
export type Candidate = Casing & { readonly key: string; readonly probability: number };

/** A word is foreign when another language uses it this many times more often. */
const FOREIGN_RATIO = 12;
const MINIMUM_FOREIGN_PROBABILITY = 3e-6;
/** Languages share names, and few names are more frequent than this in any of them. */
const MAXIMUM_NAME_PROBABILITY = 2.5e-4;
/** An unverified word is a typo when a similar word is this many times more frequent. */
const TYPO_RATIO = 15;
/** Names and, without a spell checker, all words often have valid neighbours, so they need stronger evidence. */
const STRICT_TYPO_RATIO = 60;
/** Shorter names are all near some frequent word. */
const MINIMUM_MISSPELLED_NAME_LENGTH = 7;
const MINIMUM_TRANSPOSED_WORD_LENGTH = 5;
/** Unverified words at least this frequent are colloquial forms, not typos. */
const COLLOQUIAL_PROBABILITY = 1.5e-5;
/** Few typos are this frequent in two sources, or that frequent in one. */
const COMMON_PROBABILITY = 1e-6;
const SINGLE_SOURCE_PROBABILITY = 5e-6;
/** A short unverified word that is rarer than this would shield more typos than it would protect uses. */
const MINIMUM_PROBABILITY_BY_LENGTH = [1, 1, 5e-6, 2e-6, 3e-7];
const TRIPLED_LETTER_PATTERN = /(.)\1\1/u;

/** Separates correctly spelled words from typos and from words of other languages. */
export class WordClassifier {
  private readonly typoIndex = new TypoIndex();
  private readonly excludedKeys: ReadonlySet<string>;
  private readonly emojiKeys: ReadonlySet<string>;

  constructor(
    private readonly inputs: LanguageInputs,
    private readonly evidence: Evidence,
  ) {
    this.excludedKeys = new Set(inputs.excludedWords);
    this.emojiKeys = new Set(evidence.emojiWords.map((word) => evidence.tokenizer.getKey(word)));
  }

  /** Candidates must arrive most frequent first: each is compared with the correct words before it. */
  classifyWord(candidate: Candidate): WordStatus {
    const status = this.getStatus(candidate);
    if (status === 'correctionTarget') this.typoIndex.addWord(candidate.key, candidate.probability);
    return status;
  }

  private getStatus(candidate: Candidate): WordStatus {
    const { key } = candidate;
    if (this.excludedKeys.has(key)) return 'rejected';
    if (this.evidence.trustedKeys.has(key)) return 'correctionTarget';
    if (candidate.isVerified) return this.isWronglyVerified(candidate) ? 'rejected' : 'correctionTarget';
    if (!this.evidence.tokenizer.isInAlphabet(key) || TRIPLED_LETTER_PATTERN.test(key)) return 'rejected';

    const status = this.inputs.spellChecker
      ? this.classifyRejected(candidate)
      : this.classifyUnchecked(candidate);
    const isKeyword =
      this.emojiKeys.has(key) && this.typoIndex.getMarkedFormProbability(key) < candidate.probability;
    return status === 'rejected' && isKeyword ? 'completionOnly' : status;
  }

  private isWronglyVerified(candidate: Candidate): boolean {
    const { key, text, probability } = candidate;
    // Dictionaries list foreign words such as "The" as parts of names.
    if (text !== key) return this.isForeign(candidate);
    return (
      this.inputs.recipe.hasLenientDictionary && this.typoIndex.getMarkedFormProbability(key) > probability
    );
  }

  /** For a word that the spell checker does not accept. */
  private classifyRejected(candidate: Candidate): WordStatus {
    const { key, probability } = candidate;
    const isListed = this.evidence.lexiconForms.has(key);
    const isUnmarkedForm = this.typoIndex.getMarkedFormProbability(key) > probability;
    if (isUnmarkedForm || this.isForeign(candidate) || (this.inputs.recipe.sharesWordfreq && !isListed)) {
      return 'rejected';
    }
    if (probability >= COLLOQUIAL_PROBABILITY) return 'correctionTarget';
    // Without a frequency list, ratios of probabilities are too rough to identify a typo.
    if (this.evidence.frequencies.size === 0 && key.length >= MINIMUM_PROBABILITY_BY_LENGTH.length)
      return 'completionOnly';

    const isRareAbbreviation = probability < (MINIMUM_PROBABILITY_BY_LENGTH[key.length] ?? 0);
    const isUnattested = !isListed && probability < COMMON_PROBABILITY;
    return isRareAbbreviation || isUnattested || this.isNearFrequentWord(candidate)
      ? 'rejected'
      : 'completionOnly';
  }

  private isNearFrequentWord({ key, text, probability }: Candidate): boolean {
    const { typoIndex } = this;
    const neighborRatio = typoIndex.getNeighborProbability(key) / probability;
    if (text !== key)
      return key.length >= MINIMUM_MISSPELLED_NAME_LENGTH && neighborRatio >= STRICT_TYPO_RATIO;

    const distantProbability = Math.max(
      typoIndex.getDistantNeighborProbability(key),
      typoIndex.getRunOnProbability(key),
    );
    return neighborRatio >= TYPO_RATIO || distantProbability / probability >= STRICT_TYPO_RATIO;
  }

  /** For a language without a spell checker. */
  private classifyUnchecked(candidate: Candidate): WordStatus {
    const { key, probability } = candidate;
    const isUnmarkedForm =
      this.typoIndex.getMarkedFormProbability(key) >= TYPO_RATIO * probability &&
      !this.isAttestedSyllable(key);
    const isTransposition =
      key.length >= MINIMUM_TRANSPOSED_WORD_LENGTH &&
      this.typoIndex.getTranspositionProbability(key) >= STRICT_TYPO_RATIO * probability;
    if (isUnmarkedForm || isTransposition || this.isForeign(candidate)) return 'rejected';

    const hasFrequentNeighbor = this.typoIndex.getNeighborProbability(key) >= STRICT_TYPO_RATIO * probability;
    const isCounted = this.evidence.frequencies.has(key);
    const hasTwoSources = isCounted && this.evidence.lexiconForms.has(key);
    const isCommon = probability >= (hasTwoSources ? COMMON_PROBABILITY : SINGLE_SOURCE_PROBABILITY);
    return isCommon || (isCounted && !hasFrequentNeighbor) ? 'correctionTarget' : 'completionOnly';
  }

  /** In Vietnamese most syllables differ from a far more frequent one by a mark alone, as "đen" does from "đến". */
  private isAttestedSyllable(key: string): boolean {
    return this.inputs.language.rules.syllables !== null && this.evidence.lexiconForms.has(key);
  }

  private isForeign({ key, text, probability }: Candidate): boolean {
    if (this.inputs.language.rules.syllables?.pattern.test(key)) return false;
    const minimumProbability = text === key ? MINIMUM_FOREIGN_PROBABILITY : MAXIMUM_NAME_PROBABILITY;
    const threshold = Math.max(minimumProbability, FOREIGN_RATIO * probability);
    return this.inputs.foreignFrequencies.some((frequencies) => (frequencies.get(key) ?? 0) >= threshold);
  }
}
