import {
  DEFAULT_LANGUAGE_SELECTION,
  type LanguageSelection,
  languageSelectionSchema,
} from '@/storage/models/language-selection';
import type { StoreDefinition } from '@/storage/stores/persisted-store';

export const LANGUAGES_STORE: StoreDefinition<LanguageSelection> = {
  name: 'languages',
  version: 1,
  schema: languageSelectionSchema,
  initialState: DEFAULT_LANGUAGE_SELECTION,
};
