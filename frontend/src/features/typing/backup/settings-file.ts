import { z } from 'zod';

import {
  findBrokenRule,
  saveCustomKey,
  saveShortcut,
  saveSnippet,
} from '@/features/shortcuts/saved-text-edits';
import {
  customKeyDraftSchema,
  getTriggerKey,
  LIMITS,
  shortcutDraftSchema,
  snippetDraftSchema,
} from '@/features/shortcuts/saved-text-rules';
import { type CustomLayouts, customLayoutsSchema } from '@/storage/models/custom-layouts';
import type { SavedTexts } from '@/storage/models/saved-texts';
import { type Settings, settingsSchema } from '@/storage/models/settings';

const FORMAT = 'keyloom-settings';
const FORMAT_VERSION = 1;
export const MAX_SETTINGS_FILE_BYTES = 4_000_000;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int() });

/** Lists the file's whole content, so nothing else, such as a learned word, can be exported. */
const settingsFileSchema = headerSchema.extend({
  settings: settingsSchema,
  shortcuts: z.array(shortcutDraftSchema).max(LIMITS.maxShortcutCount, 'shortcutCount'),
  snippets: z.array(snippetDraftSchema).max(LIMITS.maxSnippetCount, 'snippetCount'),
  customKeys: z
    .array(customKeyDraftSchema)
    .max(LIMITS.maxFifthRowKeyCount + LIMITS.maxLongPressKeyCount, 'longPressKeyCount'),
  layouts: customLayoutsSchema,
});

export type SettingsFile = z.infer<typeof settingsFileSchema>;
export type Section = Exclude<keyof SettingsFile, 'format' | 'version'>;

export type SettingsFileFault =
  | { type: 'tooLarge' | 'unreadable' | 'wrongFormat' | 'newerVersion' }
  /** `ruleName` is set where a rule of the editors failed, rather than the file's structure. */
  | { type: 'invalidSection'; section: Section; itemNumber?: number; ruleName?: string }
  | { type: 'tooMany'; ruleName: string };

export class SettingsFileError extends Error {
  constructor(readonly fault: SettingsFileFault) {
    super(`The settings file cannot be imported: ${JSON.stringify(fault)}`);
    this.name = 'SettingsFileError';
  }
}

export function formatSettingsFile(settings: Settings, texts: SavedTexts, layouts: CustomLayouts): string {
  const file = settingsFileSchema.parse({
    format: FORMAT,
    version: FORMAT_VERSION,
    settings,
    ...texts,
    layouts,
  });
  return JSON.stringify(file, null, 2);
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new SettingsFileError({ type: 'unreadable' });
  }
}

/** Throws `SettingsFileError`. */
export function parseSettingsFile(text: string): SettingsFile {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new SettingsFileError({ type: 'wrongFormat' });
  if (header.version > FORMAT_VERSION) throw new SettingsFileError({ type: 'newerVersion' });

  const result = settingsFileSchema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, code, message }] = result.error.issues;
  const [section, index] = path;
  const isRuleFailure = code === 'custom' || (code === 'too_big' && path.length === 1);
  throw new SettingsFileError({
    type: 'invalidSection',
    section: section as Section,
    itemNumber: typeof index === 'number' ? index + 1 : undefined,
    ruleName: isRuleFailure ? message : undefined,
  });
}

/** Adds the file's items to the user's. A shortcut with the same trigger is replaced. Throws `SettingsFileError`. */
export function mergeSavedTexts(texts: SavedTexts, file: SettingsFile): SavedTexts {
  const idsByTrigger = new Map(texts.shortcuts.map(({ trigger, id }) => [getTriggerKey(trigger), id]));
  let merged = texts;
  for (const draft of file.shortcuts) {
    merged = saveShortcut(merged, draft, idsByTrigger.get(getTriggerKey(draft.trigger)));
  }
  for (const draft of file.snippets) {
    if (!merged.snippets.some(({ text }) => text === draft.text)) merged = saveSnippet(merged, draft);
  }
  for (const draft of file.customKeys) {
    const isPresent = merged.customKeys.some(
      ({ label, output, keyId }) => label === draft.label && output === draft.output && keyId === draft.keyId,
    );
    if (!isPresent) merged = saveCustomKey(merged, draft);
  }

  const ruleName = findBrokenRule(merged);
  if (ruleName) throw new SettingsFileError({ type: 'tooMany', ruleName });
  return merged;
}
