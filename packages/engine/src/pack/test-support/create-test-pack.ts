import { encodePack } from '../../pack-encoder';
import { openPack, type LanguagePack, type PackContent, type PackWord } from '..';

/** Turns `{ the: 0.05 }` into pack words. */
export function createWords(probabilityByText: Readonly<Record<string, number>>): PackWord[] {
  return Object.entries(probabilityByText).map(([text, probability]) => ({ text, probability }));
}

export function createPackContent(overrides: Partial<PackContent> = {}): PackContent {
  return {
    language: 'en',
    version: 1,
    attribution: [],
    words: createWords({ the: 0.05, then: 0.002, cat: 0.0001 }),
    ngrams: [],
    emojiByKeyword: new Map(),
    spelling: { letterEquivalences: [], optionalCharacters: "'-", vowels: 'aeiou', confusionRules: [] },
    ...overrides,
  };
}

export function createTestPack(overrides: Partial<PackContent> = {}): LanguagePack {
  return openPack(encodePack(createPackContent(overrides)));
}
