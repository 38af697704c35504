import { LearnedVocabulary } from '@keyloom/engine/vocabulary';

import type { KeyboardDatabase } from '../keyboard-database';
import { loadVocabulary } from '../vocabulary-loader';

/** The vocabulary that a keyboard would load. */
export async function openVocabulary(
  database: KeyboardDatabase,
  language = 'en',
): Promise<LearnedVocabulary> {
  const vocabulary = new LearnedVocabulary(language);
  await loadVocabulary(database, vocabulary);
  return vocabulary;
}
