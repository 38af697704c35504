import { useDatabaseQuery } from '@/shared/hooks/use-database-query';
import { countWords } from '@/storage/database/word-list-repository';
import type { WordSource } from '@/storage/database/vocabulary-repository';

import { VOCABULARY_QUERY_KEY } from './learning-sources-store';

/** The number of learned words, in one source or in all. Undefined until it has been read. */
export function useWordCount(source?: WordSource): number | undefined {
  return useDatabaseQuery([VOCABULARY_QUERY_KEY, 'count', source], (database) => countWords(database, source))
    .data;
}
