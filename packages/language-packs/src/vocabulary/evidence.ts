import type { LanguageInputs } from '../builder/language-inputs';
import { addWeight, type Distribution } from './distribution';
import { Tokenizer } from './tokenizer';

export type Sentences = readonly (readonly string[])[];
export type WordPair = readonly [first: string, second: string];

/** The inputs after tokenisation. A "key" is a lower-case spelling. */
export type Evidence = {
  readonly tokenizer: Tokenizer;
  /** By key. */
  readonly frequencies: Distribution;
  /** The lexicon's casings of each key. */
  readonly lexiconForms: ReadonlyMap<string, readonly string[]>;
  readonly wordPairs: readonly WordPair[];
  readonly referenceSentences: Sentences;
  readonly messageSentences: Sentences;
  readonly operatorSentences: Sentences;
  /** The words of emoji names and keywords, cased. */
  readonly emojiWords: readonly string[];
  /** Keys from text that is taken to be free of typos. */
  readonly trustedKeys: ReadonlySet<string>;
};

/** An elision is only correct before a vowel or an h. */
const ELIDING_PATTERN = /^[aeiouyhœ]/i;

function groupLexiconForms(lexicon: readonly string[], tokenizer: Tokenizer): Map<string, string[]> {
  const formsByKey = new Map<string, string[]>();
  for (const form of new Set(lexicon)) {
    const key = tokenizer.getKey(form);
    if (tokenizer.isInScript(key)) formsByKey.set(key, [...(formsByKey.get(key) ?? []), form]);
  }
  return formsByKey;
}

function parseWordPairs(entries: readonly string[], tokenizer: Tokenizer): WordPair[] {
  return entries
    .map((entry) => tokenizer.normalizeText(entry).split(' '))
    .filter((words) => words.every((word) => tokenizer.isInScript(tokenizer.getKey(word))))
    .map((words) => words.flatMap((word) => tokenizer.splitElision(word)))
    .flatMap((words) => words.slice(1).map((word, index): WordPair => [words[index], word]))
    .filter(
      ([first, second]) =>
        !tokenizer.isElision(tokenizer.getKey(first)) || ELIDING_PATTERN.test(second.normalize('NFD')),
    );
}

function normalizeFrequencies(frequencies: Distribution, tokenizer: Tokenizer): Distribution {
  const result: Distribution = new Map();
  for (const [word, frequency] of frequencies) {
    const key = tokenizer.normalizeText(word);
    if (tokenizer.isInScript(key)) addWeight(result, key, frequency);
  }
  return result;
}

export function collectEvidence(inputs: LanguageInputs): Evidence {
  const tokenizer = new Tokenizer(inputs.language, inputs.alphabet, inputs.recipe.replacements);
  const messageSentences = tokenizer.splitSentences(inputs.messageText);
  const emojiWords = [
    ...inputs.emojiAnnotations.flatMap(({ name, keywords }) => [name, ...keywords]),
    ...inputs.preferredEmoji,
  ].flatMap((phrase) => tokenizer.splitWords(phrase));
  const trustedWords = [
    ...messageSentences.flat(),
    ...inputs.addedWords,
    ...inputs.commonWords,
    ...inputs.language.rules.elisions,
  ];
  const lexiconParts = inputs.lexicon.map((entry) => tokenizer.splitElision(tokenizer.normalizeText(entry)));
  const elidedEntries = lexiconParts.filter((parts) => parts.length > 1).map((parts) => parts.join(' '));
  return {
    tokenizer,
    frequencies: normalizeFrequencies(inputs.frequencies, tokenizer),
    lexiconForms: groupLexiconForms(lexiconParts.flat(), tokenizer),
    wordPairs: parseWordPairs([...inputs.wordPairs, ...elidedEntries], tokenizer),
    referenceSentences: tokenizer.splitSentences(inputs.referenceText),
    messageSentences,
    operatorSentences: tokenizer.splitSentences(inputs.operatorText),
    emojiWords,
    trustedKeys: new Set(trustedWords.map((word) => tokenizer.getKey(word))),
  };
}
