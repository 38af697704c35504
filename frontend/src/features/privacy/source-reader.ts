import type { VocabularyChanges } from '@keyloom/engine/vocabulary';

import type { PersonalTextReader, PersonalTextSource } from '@/services/personal-text';
import { ANY_LANGUAGE } from '@/storage/database/vocabulary-repository';

import { createMessageParser, extractNameWords, type KnownWords, type Phrase } from './phrase-extraction';
import { WordCounter } from './word-counter';

// Each batch is one native call, and the wait for it lets touches and frames run.
const BATCH_SIZE = 100;

type ReadOptions = {
  /** The active languages' packs, which decide each message's language. */
  packs: readonly KnownWords[];
  onProgress: (progress: number) => void;
  isCancelled: () => boolean;
};

function parseName(name: string): Phrase[] {
  return [{ language: ANY_LANGUAGE, words: extractNameWords(name) }];
}

/** Counts a source's words and pairs, by language. The texts themselves are not kept. */
export async function readSource(
  reader: PersonalTextReader,
  source: PersonalTextSource,
  { packs, onProgress, isCancelled }: ReadOptions,
): Promise<Map<string, VocabularyChanges>> {
  const counters = new Map<string, WordCounter>();
  const parseText = source === 'sms' ? createMessageParser(packs) : parseName;
  const textCount = await reader.countTexts(source);
  for (let offset = 0; offset < textCount && !isCancelled(); offset += BATCH_SIZE) {
    const texts = await reader.readTexts(source, offset, BATCH_SIZE);
    for (const { language, words } of texts.flatMap(parseText)) {
      const counter = counters.get(language) ?? new WordCounter(language, source === 'contacts');
      counters.set(language, counter);
      counter.addPhrase(words);
    }
    onProgress(Math.min(1, (offset + BATCH_SIZE) / textCount));
  }
  return new Map([...counters].map(([language, counter]) => [language, counter.getChanges()]));
}
