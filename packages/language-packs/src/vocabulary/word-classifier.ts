import type { LanguageInputs } from '../builder/language-inputs';
import type { Casing } from './casing';
import type { Distribution } from './distribution';
import type { Evidence } from './evidence';
import { TypoIndex } from './typo-index';

export type WordStatus = 'correctionTarget' | 'completionOnly' | 'rejected';
export type Candidate = Casing & { readonly key: string; readonly probability: number };

/** A word is foreign when another language uses it this many times more often. */
const FOREIGN_RATIO = 12;
const MINIMUM_FOREIGN_PROBABILITY = 3e-6;
/** An unverified word is a typo when a similar word is this many times more frequent. */
const TYPO_RATIO = 15;
/** Names and, without a spell checker, all words often have valid neighbours, so they need stronger evidence. */
const STRICT_TYPO_RATIO = 60;
/** Shorter names are all near some frequent word. */
const MINIMUM_MISSPELLED_NAME_LENGTH = 7;
const MINIMUM_TRANSPOSED_WORD_LENGTH = 5;
/** Unverified words at least this frequent are colloquial forms, not typos. */
const COLLOQUIAL_PROBABILITY = 1.5e-5;
/** Without a spell checker, words at least this frequent need no second source. */
const COMMON_PROBABILITY = 1e-6;
/** A short unverified word that is rarer than this would shield more typos than it would protect uses. */
const MINIMUM_PROBABILITY_BY_LENGTH = [1, 1, 5e-6, 2e-6, 3e-7];
const TRIPLED_LETTER_PATTERN = /(.)\1\1/u;

/** Separates correctly spelled words from typos and from words of other languages. */
export class WordClassifier {
  private readonly typoIndex: TypoIndex;
  private readonly excludedKeys: ReadonlySet<string>;
  private readonly emojiKeys: ReadonlySet<string>;

  constructor(
    private readonly inputs: LanguageInputs,
    private readonly evidence: Evidence,
    candidates: readonly Candidate[],
  ) {
    const validWords: Distribution = new Map(
      candidates
        .filter(({ key, isVerified }) => isVerified || !inputs.spellChecker || evidence.trustedKeys.has(key))
        .map(({ key, probability }) => [key, probability]),
    );
    this.typoIndex = new TypoIndex(validWords);
    this.excludedKeys = new Set(inputs.excludedWords);
    this.emojiKeys = new Set(evidence.emojiWords.map((word) => evidence.tokenizer.getKey(word)));
  }

  classifyWord(candidate: Candidate): WordStatus {
    const { key } = candidate;
    if (this.excludedKeys.has(key)) return 'rejected';
    if (candidate.isVerified || this.evidence.trustedKeys.has(key)) return 'correctionTarget';
    if (!this.evidence.tokenizer.isInAlphabet(key) || TRIPLED_LETTER_PATTERN.test(key)) return 'rejected';

    const status = this.inputs.spellChecker
      ? this.classifyRejected(candidate)
      : this.classifyUnchecked(candidate);
    const isKeyword =
      this.emojiKeys.has(key) && this.typoIndex.getMarkedFormProbability(key) < candidate.probability;
    return status === 'rejected' && isKeyword ? 'completionOnly' : status;
  }

  /** For a word that the spell checker does not accept. */
  private classifyRejected(candidate: Candidate): WordStatus {
    const { key, text, probability } = candidate;
    const isListed = this.evidence.lexiconForms.has(key);
    const isUnmarkedForm = this.typoIndex.getMarkedFormProbability(key) > probability;
    if (isUnmarkedForm || this.isForeign(candidate) || (this.inputs.recipe.sharesWordfreq && !isListed)) {
      return 'rejected';
    }
    if (probability >= COLLOQUIAL_PROBABILITY) return 'correctionTarget';

    const neighborRatio = this.typoIndex.getNeighborProbability(key) / probability;
    const isMisspelledName =
      key.length >= MINIMUM_MISSPELLED_NAME_LENGTH && neighborRatio >= STRICT_TYPO_RATIO;
    const isRareAbbreviation = probability < (MINIMUM_PROBABILITY_BY_LENGTH[key.length] ?? 0);
    const isTypo = isRareAbbreviation || (text === key ? neighborRatio >= TYPO_RATIO : isMisspelledName);
    return isTypo || (!isListed && probability < COMMON_PROBABILITY) ? 'rejected' : 'completionOnly';
  }

  /** For a language without a spell checker. */
  private classifyUnchecked(candidate: Candidate): WordStatus {
    const { key, probability } = candidate;
    const isUnmarkedForm = this.typoIndex.getMarkedFormProbability(key) >= TYPO_RATIO * probability;
    const isTransposition =
      key.length >= MINIMUM_TRANSPOSED_WORD_LENGTH &&
      this.typoIndex.getTranspositionProbability(key) >= STRICT_TYPO_RATIO * probability;
    if (isUnmarkedForm || isTransposition || this.isForeign(candidate)) return 'rejected';

    const hasFrequentNeighbor = this.typoIndex.getNeighborProbability(key) >= STRICT_TYPO_RATIO * probability;
    const hasTwoSources = this.evidence.lexiconForms.has(key) && this.evidence.frequencies.has(key);
    const isCommon = probability >= (hasTwoSources ? COMMON_PROBABILITY : COLLOQUIAL_PROBABILITY);
    return isCommon || (!hasFrequentNeighbor && (hasTwoSources || probability >= COMMON_PROBABILITY))
      ? 'correctionTarget'
      : 'completionOnly';
  }

  private isForeign({ key, probability }: Candidate): boolean {
    const threshold = Math.max(MINIMUM_FOREIGN_PROBABILITY, FOREIGN_RATIO * probability);
    return this.inputs.foreignFrequencies.some((frequencies) => (frequencies.get(key) ?? 0) >= threshold);
  }
}
