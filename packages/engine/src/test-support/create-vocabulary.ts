import {
  LearnedVocabulary,
  RECENT_WORD_COUNT,
  type BigramPage,
  type LearnedBigramRow,
  type VocabularyRows,
} from '../vocabulary';

function createBigramPage(rows: readonly LearnedBigramRow[]): BigramPage {
  const lineByPrev = new Map<string, string>();
  for (const { prev, next, count } of rows) {
    lineByPrev.set(prev, `${lineByPrev.get(prev) ?? `\n${prev}`} ${next} ${count}`);
  }
  return { firstKey: '', lastKey: '\uffff', text: [...lineByPrev.values()].join('') };
}

/** Loads `rows` as one page, as if they had been stored. */
export function createVocabulary(language: string, rows: Partial<VocabularyRows> = {}): LearnedVocabulary {
  const { words = [], bigrams = [] } = rows;
  const vocabulary = new LearnedVocabulary(language);
  vocabulary.loadPage({
    ...rows,
    words: [...words].sort((first, second) => (first.word < second.word ? -1 : 1)),
    recentWords: words
      .filter(({ lastUsed }) => lastUsed > 0)
      .sort((first, second) => second.lastUsed - first.lastUsed)
      .slice(0, RECENT_WORD_COUNT)
      .map(({ word }) => word),
    bigrams: createBigramPage(bigrams),
  });
  return vocabulary;
}
