import { themeSchema } from '@keyloom/contracts/theme';
import { z } from 'zod';

import type { FileStore } from '@/services/file-store';

import { avatarGifSchema } from './models/avatar-gif';
import { customLayoutsSchema } from './models/custom-layouts';
import { dataOperationSchema } from './models/data-operation';
import { DEFAULT_LANGUAGE_SELECTION, languageSelectionSchema } from './models/language-selection';
import { NO_SAVED_TEXTS, savedTextsSchema } from './models/saved-texts';
import { DEFAULT_SETTINGS, settingsSchema } from './models/settings';
import { parseStoredJson } from './stored-json';

export const CONFIGURATION_FILE_NAME = 'keyboard-configuration.json';

/** The app's snapshot of everything that the keyboard needs. It never holds a learned word. */
const keyboardConfigurationSchema = z.object({
  formatVersion: z.literal(1),
  revision: z.int(),
  settings: settingsSchema,
  /** Null follows the system's light or dark mode. */
  theme: themeSchema.nullable(),
  ...languageSelectionSchema.shape,
  ...savedTextsSchema.shape,
  customLayouts: customLayoutsSchema,
  avatarGifs: z.array(avatarGifSchema),
  operations: z.array(dataOperationSchema),
});

export type KeyboardConfiguration = z.infer<typeof keyboardConfigurationSchema>;

export const DEFAULT_KEYBOARD_CONFIGURATION: KeyboardConfiguration = {
  formatVersion: 1,
  revision: 0,
  settings: DEFAULT_SETTINGS,
  theme: null,
  ...DEFAULT_LANGUAGE_SELECTION,
  ...NO_SAVED_TEXTS,
  customLayouts: {},
  avatarGifs: [],
  operations: [],
};

/** Resolves to the defaults before the app's first launch. Rejects with `UnreadableDataError`. */
export async function readKeyboardConfiguration(files: FileStore): Promise<KeyboardConfiguration> {
  const json = await files.readText(CONFIGURATION_FILE_NAME);
  if (json === null) return DEFAULT_KEYBOARD_CONFIGURATION;
  return parseStoredJson(CONFIGURATION_FILE_NAME, json, keyboardConfigurationSchema);
}

export function writeKeyboardConfiguration(
  files: FileStore,
  configuration: KeyboardConfiguration,
): Promise<void> {
  return files.write(CONFIGURATION_FILE_NAME, JSON.stringify(configuration));
}
