import { DEFAULT_LANGUAGE_CODE } from '@keyloom/engine/languages';
import { z } from 'zod';

export const MAX_ACTIVE_LANGUAGES = 5;

const installedPackSchema = z.object({
  version: z.int(),
  /** The unpacked pack in the shared container. */
  fileName: z.string(),
  sizeBytes: z.int(),
});

export const languageSelectionSchema = z.object({
  activeLanguages: z.array(z.string()).min(1).max(MAX_ACTIVE_LANGUAGES),
  /** Downloaded packs, keyed by language code. The bundled pack has no entry. */
  installedPacks: z.record(z.string(), installedPackSchema),
});

export type LanguageSelection = z.infer<typeof languageSelectionSchema>;

export const DEFAULT_LANGUAGE_SELECTION: LanguageSelection = {
  activeLanguages: [DEFAULT_LANGUAGE_CODE],
  installedPacks: {},
};
