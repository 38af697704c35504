import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

const learningSourcesSchema = z.object({ contacts: z.boolean(), sms: z.boolean() });

export const LEARNING_SOURCES_STORE: StoreDefinition<z.infer<typeof learningSourcesSchema>> = {
  name: 'learning-sources',
  version: 1,
  schema: learningSourcesSchema,
  initialState: { contacts: false, sms: false },
};

/** The first element of the key of every query that reads learned words. */
export const VOCABULARY_QUERY_KEY = 'vocabulary';
