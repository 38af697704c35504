import { getDefaultTheme, type Theme } from '@keyloom/contracts/theme';
import { DEFAULT_LANGUAGE_CODE, findLanguage, getLanguage, type Language } from '@keyloom/engine/languages';
import type { StoreApi } from 'zustand/vanilla';

import type { HostEnvironment } from '@/services/text-input-host';
import type { KeyboardDatabase } from '@/storage/database/keyboard-database';
import type { KeyboardPreferences } from '@/storage/database/preference-repository';
import type { KeyboardConfiguration } from '@/storage/keyboard-configuration';

import type { LanguageModel } from './language-model';

export type PanelName = 'tools' | 'expressions' | 'search' | 'fonts' | 'clipboard' | 'languages' | 'resize';

/** A message that the runtime raises, as a key under `notices` in the `keyboard` namespace. */
export type Notice =
  'configurationUnreadable' | 'databaseReset' | 'databaseFailed' | 'noVoice' | 'openAppManually';

export type Toast = { readonly text: string } | { readonly notice: Notice };

export type KeyboardState = {
  readonly environment: HostEnvironment;
  readonly acceptedMimeTypes: readonly string[];
  /** The shared database, or the extension's private one without Full Access. */
  readonly database: KeyboardDatabase;
  /** False until the first attempt to read the configuration and the preferences has ended. */
  readonly isLoaded: boolean;
  readonly configuration: KeyboardConfiguration;
  readonly preferences: KeyboardPreferences;
  readonly recentEmoji: readonly string[];
  /** The variant that the user last picked for each base emoji. */
  readonly emojiTones: Readonly<Record<string, string>>;
  /** The latest model that was loaded. After a language switch it belongs to the previous language for a moment. */
  readonly model: LanguageModel | null;
  readonly panel: PanelName | null;
  readonly toast: Toast | null;
  /** The text that a drag on backspace will delete, or null when there is no drag. */
  readonly pendingDeletion: string | null;
  /** A newly copied text that the strip offers until the next edit. */
  readonly offeredClip: string | null;
};

export type KeyboardStore = StoreApi<KeyboardState>;

/** The enabled languages that this release knows, never empty. */
export function getActiveLanguages({ activeLanguages }: KeyboardConfiguration): Language[] {
  const languages = activeLanguages.flatMap((code) => findLanguage(code) ?? []);
  return languages.length > 0 ? languages : [getLanguage(DEFAULT_LANGUAGE_CODE)];
}

export function selectLanguage({ configuration, preferences }: KeyboardState): Language {
  const languages = getActiveLanguages(configuration);
  return languages.find(({ code }) => code === preferences.currentLanguage) ?? languages[0];
}

export function selectCurrentModel(state: KeyboardState): LanguageModel | null {
  return state.model?.languageCode === selectLanguage(state).code ? state.model : null;
}

export function selectTheme({ configuration, environment }: KeyboardState): Theme {
  return configuration.theme ?? getDefaultTheme(environment.isDarkMode);
}
