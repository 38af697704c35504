import { getLanguage } from '@keyloom/engine/languages';
import type { PackWord } from '@keyloom/engine/pack';
import { buildPackContent } from '../builder/build-pack-content';
import type { LanguageInputs } from '../builder/language-inputs';
import { getRecipe } from '../recipes/recipes';
import type { SpellChecker } from '../sources/hunspell';
import type { Distribution } from '../vocabulary/distribution';

export function createDistribution(weights: Record<string, number>): Distribution {
  return new Map(Object.entries(weights));
}

export function createSpellChecker(words: string): SpellChecker {
  return (word) => words.split(' ').includes(word);
}

/** Inputs in which every source is empty unless it is overridden. */
export function createInputs(overrides: Partial<LanguageInputs> = {}, languageCode = 'en'): LanguageInputs {
  return {
    language: getLanguage(languageCode),
    recipe: getRecipe(languageCode),
    attribution: [{ name: 'Test words', license: 'CC0-1.0' }],
    alphabet: new Set('abcdefghijklmnopqrstuvwxyzéß'),
    frequencies: new Map(),
    relatedFrequencies: new Map(),
    foreignFrequencies: [],
    speechModel: null,
    rankedLists: [],
    lexicon: [],
    wordPairs: [],
    firstNames: [],
    sharedNames: [],
    spellChecker: null,
    referenceText: '',
    messageText: '',
    operatorText: '',
    emojiAnnotations: [],
    preferredEmoji: [],
    addedWords: [],
    commonWords: [],
    excludedWords: [],
    offensivePatterns: [],
    publishedOffensiveWords: [],
    inoffensiveWords: [],
    ...overrides,
  };
}

/** The built pack's words by their text. */
export function buildWords(
  overrides: Partial<LanguageInputs>,
  languageCode = 'en',
): Record<string, PackWord> {
  const { words } = buildPackContent(createInputs(overrides, languageCode));
  return Object.fromEntries(words.map((word) => [word.text, word]));
}
