import { capitalize } from '@keyloom/engine/text';
import type { LanguageInputs } from '../builder/language-inputs';
import { addWeight, filterWords, sortByWeight, type Distribution } from './distribution';
import type { Evidence, Sentences } from './evidence';

export type Casing = {
  readonly text: string;
  readonly caseVariants: readonly string[];
  /** Whether the spell checker accepts `text`. */
  readonly isVerified: boolean;
};

/** Votes for a casing. A word list also has sentence-initial and headline forms, so capitals count less there. */
const VOTES = {
  message: 20,
  emojiName: 2,
  sharedName: 2,
  midSentence: 1,
  reference: 0.4,
  verifiedLowerCase: 1.5,
  nounEnding: 1,
  listedLowerCase: 1,
  listedMixedCase: 0.7,
  listedCapitalized: 0.6,
  listedUpperCase: 0.2,
  default: 0.1,
};
/** Web text capitalises menus and sentences without punctuation, so a valid lower-case form's votes count more. */
const VERIFIED_LOWER_CASE_FACTOR = 3;
const LOWER_CASE_FACTOR = 2;
const MINIMUM_VARIANT_VOTES = 3;
const MINIMUM_VARIANT_SHARE = 0.1;
/** Web text often has nouns in lower case. With this many times the votes, and more than its ending's, a noun has no such variant. */
const MINIMUM_NOUN_RATIO = 1.5;
const MINIMUM_ENDING_LENGTH = 2;
const MAXIMUM_NAME_RATIO = 4;
const UNCOUNTED_NAME_PROBABILITY = 1e-5;
/** Longer words in capitals are headlines, not acronyms. */
const MAXIMUM_ACRONYM_LENGTH = 5;

/** Longest first. */
function listEndings(key: string): string[] {
  return Array.from(key.slice(MINIMUM_ENDING_LENGTH), (_, index) => key.slice(index + 1));
}

/** Chooses each word's mid-sentence casing from its use in text and from the spell checker. */
export class CasingModel {
  private readonly votesByKey = new Map<string, Distribution>();
  private readonly addedForms = new Map<string, string[]>();
  private readonly endingBalances: Distribution;
  private readonly messageForms: ReadonlySet<string>;

  constructor(
    private readonly inputs: LanguageInputs,
    private readonly evidence: Evidence,
  ) {
    const { wordPairs, referenceSentences, operatorSentences, messageSentences } = evidence;
    this.addMidSentenceVotes([...wordPairs, ...operatorSentences], VOTES.midSentence);
    this.addMidSentenceVotes(referenceSentences, VOTES.reference);
    // Two-word names include "flag: France". Longer ones capitalise ordinary words, as in "flag: Ivory Coast".
    const emojiNames = inputs.emojiAnnotations.map(({ name }) => evidence.tokenizer.splitWords(name));
    this.addMidSentenceVotes(
      emojiNames.filter((words) => words.length === 2),
      VOTES.emojiName,
    );
    for (const name of inputs.sharedNames) {
      if (this.isBorrowedName(name)) this.addVotes(name, VOTES.sharedName);
    }
    const messageWords = messageSentences.flatMap((words) => words.slice(1));
    for (const word of messageWords) this.addVotes(word, VOTES.message);
    for (const word of new Set(evidence.emojiWords)) this.addVotes(word, this.getListedVotes(word));
    this.messageForms = new Set(messageWords);
    this.endingBalances = inputs.recipe.capitalizesNouns ? this.countEndings() : new Map();
    for (const word of new Set(inputs.addedWords)) {
      const key = evidence.tokenizer.getKey(word);
      this.addedForms.set(key, [...(this.addedForms.get(key) ?? []), word]);
    }
  }

  chooseCasing(key: string): Casing {
    const { spellChecker } = this.inputs;
    const [addedForm, ...addedVariants] = this.addedForms.get(key) ?? [];
    if (addedForm) return { text: addedForm, caseVariants: addedVariants, isVerified: true };

    const allVotes = this.countVotes(key);
    const validVotes = this.selectValidForms(key, allVotes);
    const isVerified = spellChecker !== null && validVotes.size > 0;
    const isValidLowerCase = isVerified && validVotes.has(key);
    const votes = isVerified ? validVotes : allVotes;
    const lowerCaseVotes = Number(allVotes.get(key));
    if (isValidLowerCase)
      votes.set(key, VERIFIED_LOWER_CASE_FACTOR * (lowerCaseVotes + VOTES.verifiedLowerCase));
    else if (!spellChecker) votes.set(key, LOWER_CASE_FACTOR * lowerCaseVotes);

    const [[text, textVotes], ...others] = sortByWeight(votes);
    const minimumVotes = Math.max(MINIMUM_VARIANT_VOTES, MINIMUM_VARIANT_SHARE * textVotes);
    const variants = others.filter(([form, count]) =>
      form === key && this.inputs.recipe.capitalizesNouns
        ? textVotes <= Math.max(VOTES.nounEnding, MINIMUM_NOUN_RATIO * count)
        : count >= minimumVotes || (form === key && isValidLowerCase),
    );
    return { text, caseVariants: variants.map(([form]) => form), isVerified };
  }

  private selectValidForms(key: string, votes: Distribution): Distribution {
    const isValid = (form: string): boolean =>
      this.messageForms.has(form) || !!this.inputs.spellChecker?.(form);
    // Spell checking is the slowest step. Beside a valid lower-case form, a form with few votes has no effect.
    const isValidLowerCase = isValid(key);
    return filterWords(votes, (form) => {
      if (form === key) return isValidLowerCase;
      return (!isValidLowerCase || Number(votes.get(form)) >= MINIMUM_VARIANT_VOTES) && isValid(form);
    });
  }

  private countVotes(key: string): Distribution {
    const votes = new Map(this.votesByKey.get(key));
    for (const form of this.evidence.lexiconForms.get(key) ?? [])
      addWeight(votes, form, this.getListedVotes(form));
    const isNoun = this.hasNounEnding(key);
    addWeight(votes, key, isNoun ? 0 : VOTES.default);
    addWeight(votes, this.capitalize(key), isNoun ? VOTES.nounEnding : 0);
    return votes;
  }

  /** Counts +1 for each ending of a usually capitalised word, and -1 for each ending of any other word. */
  private countEndings(): Distribution {
    const endingBalances: Distribution = new Map();
    for (const [key, votes] of this.votesByKey) {
      const balance = this.isLowerCase(sortByWeight(votes)[0][0]) ? -1 : 1;
      for (const ending of listEndings(key)) addWeight(endingBalances, ending, balance);
    }
    return endingBalances;
  }

  private hasNounEnding(key: string): boolean {
    const balances = listEndings(key).map((ending) => this.endingBalances.get(ending) ?? 0);
    return (balances.find((balance) => balance !== 0) ?? 0) > 0;
  }

  private getListedVotes(form: string): number {
    if (this.isLowerCase(form)) return VOTES.listedLowerCase;
    if (form === this.capitalize(this.evidence.tokenizer.getKey(form))) return VOTES.listedCapitalized;
    if (/\p{Ll}/u.test(form)) return VOTES.listedMixedCase;
    return form.length <= MAXIMUM_ACRONYM_LENGTH ? VOTES.listedUpperCase : 0;
  }

  /** Whether `name` is too rare in this language to be one of its own words, such as Italian "fontana". */
  private isBorrowedName(name: string): boolean {
    const key = name.toLowerCase();
    const probability = this.evidence.frequencies.get(key) ?? UNCOUNTED_NAME_PROBABILITY;
    return this.inputs.foreignFrequencies.every(
      (frequencies) => probability <= MAXIMUM_NAME_RATIO * (frequencies.get(key) ?? 0),
    );
  }

  private addMidSentenceVotes(sentences: Sentences, voteCount: number): void {
    for (const words of sentences) {
      // A word after a capitalised word may be part of a title.
      for (let index = 1; index < words.length; index += 1) {
        if (this.isLowerCase(words[index - 1])) this.addVotes(words[index], voteCount);
      }
    }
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
