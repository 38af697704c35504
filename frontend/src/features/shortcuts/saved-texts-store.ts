import { NO_SAVED_TEXTS, type SavedTexts, savedTextsSchema } from '@/storage/models/saved-texts';
import type { StoreDefinition } from '@/storage/stores/persisted-store';

export const SAVED_TEXTS_STORE: StoreDefinition<SavedTexts> = {
  name: 'saved-texts',
  version: 1,
  schema: savedTextsSchema,
  initialState: NO_SAVED_TEXTS,
};
