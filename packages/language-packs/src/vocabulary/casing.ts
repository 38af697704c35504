import { capitalize } from '@keyloom/engine/text';
import type { LanguageInputs } from '../builder/language-inputs';
import { addWeight, filterWords, sortByWeight, type Distribution } from './distribution';
import type { Evidence } from './evidence';

export type Casing = {
  readonly text: string;
  readonly caseVariants: readonly string[];
  /** Whether the spell checker accepts `text`. */
  readonly isVerified: boolean;
};

/** Votes for a casing. A word list also has sentence-initial and headline forms, so capitals count less there. */
const VOTES = {
  message: 20,
  midSentence: 1,
  verifiedLowerCase: 1.5,
  listedLowerCase: 1,
  listedMixedCase: 0.7,
  listedCapitalized: 0.6,
  listedUpperCase: 0.2,
  default: 0.1,
};
/** Web text capitalises menus and sentences without punctuation, so a valid lower-case form's votes count more. */
const VERIFIED_LOWER_CASE_FACTOR = 3;
const LOWER_CASE_FACTOR = 1.5;
const MINIMUM_VARIANT_VOTES = 3;
const MINIMUM_VARIANT_SHARE = 0.1;
const MINIMUM_COMPOUND_PART_LENGTH = 4;
/** Longer words in capitals are headlines, not acronyms. */
const MAXIMUM_ACRONYM_LENGTH = 5;

/** Chooses each word's mid-sentence casing from its use in text and from the spell checker. */
export class CasingModel {
  private readonly votesByKey = new Map<string, Distribution>();
  private readonly addedForms: ReadonlyMap<string, string>;
  private readonly messageForms: ReadonlySet<string>;

  constructor(
    private readonly inputs: LanguageInputs,
    private readonly evidence: Evidence,
  ) {
    const { wordPairs, referenceSentences, operatorSentences, messageSentences } = evidence;
    for (const words of [...wordPairs, ...referenceSentences, ...operatorSentences]) {
      // A word after a capitalised word may be part of a title.
      for (const word of words.filter((_, index) => index > 0 && this.isLowerCase(words[index - 1]))) {
        this.addVotes(word, VOTES.midSentence);
      }
    }
    const messageWords = messageSentences.flatMap((words) => words.slice(1));
    for (const word of messageWords) this.addVotes(word, VOTES.message);
    for (const word of new Set(evidence.emojiWords)) this.addVotes(word, this.getListedVotes(word));
    this.messageForms = new Set(messageWords);
    this.addedForms = new Map(inputs.addedWords.map((word) => [evidence.tokenizer.getKey(word), word]));
  }

  chooseCasing(key: string): Casing {
    const { spellChecker } = this.inputs;
    const addedForm = this.addedForms.get(key);
    if (addedForm) return { text: addedForm, caseVariants: [], isVerified: true };

    const allVotes = this.countVotes(key);
    const validVotes = filterWords(allVotes, (form) => this.messageForms.has(form) || !!spellChecker?.(form));
    const isVerified = spellChecker !== null && validVotes.size > 0;
    const isValidLowerCase = isVerified && validVotes.has(key);
    const votes = isVerified ? validVotes : allVotes;
    const lowerCaseVotes = Number(allVotes.get(key));
    if (isValidLowerCase)
      votes.set(key, VERIFIED_LOWER_CASE_FACTOR * (lowerCaseVotes + VOTES.verifiedLowerCase));
    else if (!spellChecker) votes.set(key, LOWER_CASE_FACTOR * lowerCaseVotes);

    const [[text, textVotes], ...others] = sortByWeight(votes);
    const minimumVotes = Math.max(MINIMUM_VARIANT_VOTES, MINIMUM_VARIANT_SHARE * textVotes);
    const variants = others.filter(
      ([form, count]) => count >= minimumVotes || (form === key && isValidLowerCase),
    );
    return { text, caseVariants: variants.map(([form]) => form), isVerified };
  }

  private countVotes(key: string): Distribution {
    const votes = new Map(this.votesByKey.get(key));
    for (const form of this.evidence.lexiconForms.get(key) ?? [])
      addWeight(votes, form, this.getListedVotes(form));
    const isNoun = this.inputs.recipe.capitalizesNouns && this.endsWithNoun(key);
    addWeight(votes, key, isNoun ? 0 : VOTES.default);
    addWeight(votes, this.capitalize(key), isNoun ? VOTES.listedCapitalized : 0);
    return votes;
  }

  /** Whether the longest ending of `key` that has votes as a word is usually capitalised. */
  private endsWithNoun(key: string): boolean {
    for (let index = 1; index <= key.length - MINIMUM_COMPOUND_PART_LENGTH; index += 1) {
      const votes = this.votesByKey.get(key.slice(index));
      if (votes) return !this.isLowerCase(sortByWeight(votes)[0][0]);
    }
    return false;
  }

  private getListedVotes(form: string): number {
    if (this.isLowerCase(form)) return VOTES.listedLowerCase;
    if (form === this.capitalize(this.evidence.tokenizer.getKey(form))) return VOTES.listedCapitalized;
    if (/\p{Ll}/u.test(form)) return VOTES.listedMixedCase;
    return form.length <= MAXIMUM_ACRONYM_LENGTH ? VOTES.listedUpperCase : 0;
  }

  private addVotes(form: string, voteCount: number): void {
    const key = this.evidence.tokenizer.getKey(form);
    const votes = this.votesByKey.get(key) ?? new Map<string, number>();
    addWeight(votes, form, voteCount);
    this.votesByKey.set(key, votes);
  }

  private isLowerCase(word: string): boolean {
    return word === this.evidence.tokenizer.getKey(word);
  }

  private capitalize(key: string): string {
    const form = capitalize(key, this.inputs.language.code);
    // The capitals of some letters, such as the ligature "ﬂ", spell another word.
    return this.evidence.tokenizer.getKey(form) === key ? form : key;
  }
}
