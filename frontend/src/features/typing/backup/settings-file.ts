import { findLanguage } from '@keyloom/engine/languages';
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
  type RuleName,
  shortcutDraftSchema,
  snippetDraftSchema,
} from '@/features/shortcuts/saved-text-rules';
import { type CustomLayouts, customLayoutsSchema } from '@/storage/models/custom-layouts';
import type { SavedTexts } from '@/storage/models/saved-texts';
import { type Settings, settingsSchema } from '@/storage/models/settings';

const FORMAT = 'keyloom-settings';
const FORMAT_VERSION = 1;
export const MAX_SETTINGS_FILE_BYTES = 4_000_000;
/** More than any layout has keys. The keyboard applies every swap each time it draws its letters. */
const MAX_SWAP_COUNT = 100;
/** What decoding leaves of the letters of a file that was saved again in another encoding than UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

/** Checks the length first, since reporting each of a million bad items would take seconds. */
function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxCount: number,
  ruleName: RuleName,
): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .refine((items) => items.length <= maxCount, ruleName)
    .pipe(z.array(itemSchema));
}

const layoutBoundsSchema: z.ZodType = z.record(
  z.string().refine(findLanguage),
  z.looseObject({ swaps: z.array(z.unknown()).max(MAX_SWAP_COUNT) }),
);

const settingsFileSchema = headerSchema.extend({
  settings: settingsSchema,
  shortcuts: createListSchema(shortcutDraftSchema, LIMITS.maxShortcutCount, 'shortcutCount'),
  snippets: createListSchema(snippetDraftSchema, LIMITS.maxSnippetCount, 'snippetCount'),
  customKeys: createListSchema(
    customKeyDraftSchema,
    LIMITS.maxFifthRowKeyCount + LIMITS.maxLongPressKeyCount,
    'longPressKeyCount',
  ),
  layouts: layoutBoundsSchema.pipe(customLayoutsSchema),
});

export type SettingsFile = z.infer<typeof settingsFileSchema>;
export type Section = Exclude<keyof SettingsFile, 'format' | 'version'>;

export type SettingsFileFault =
  | { type: 'tooLarge' | 'unreadable' | 'wrongEncoding' | 'wrongFormat' | 'newerVersion' }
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
  const file: SettingsFile = {
    format: FORMAT,
    version: FORMAT_VERSION,
    settings,
    shortcuts: texts.shortcuts.map(({ trigger, expansion }) => ({ trigger, expansion })),
    snippets: texts.snippets.map(({ text }) => ({ text })),
    customKeys: texts.customKeys.map(({ label, output, slot, keyId }) => ({ label, output, slot, keyId })),
    layouts,
  };
  return JSON.stringify(file, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new SettingsFileError({ type: 'unreadable' });
  }
}

function getIssueFault({ path: [section, index], code, message }: z.core.$ZodIssue): SettingsFileFault {
  return {
    type: 'invalidSection',
    section: section as Section,
    itemNumber: typeof index === 'number' ? index + 1 : undefined,
    ruleName: code === 'custom' ? message : undefined,
  };
}

function assertUniqueTriggers({ shortcuts }: SettingsFile): void {
  const triggerKeys = shortcuts.map(({ trigger }) => getTriggerKey(trigger));
  const index = triggerKeys.findIndex((key, keyIndex) => triggerKeys.indexOf(key) < keyIndex);
  if (index === -1) return;
  throw new SettingsFileError({
    type: 'invalidSection',
    section: 'shortcuts',
    itemNumber: index + 1,
    ruleName: 'triggerTaken',
  });
}

/** Throws `SettingsFileError`. */
export function parseSettingsFile(text: string): SettingsFile {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new SettingsFileError({ type: 'wrongFormat' });
  if (header.version > FORMAT_VERSION) throw new SettingsFileError({ type: 'newerVersion' });
  if (text.includes(REPLACEMENT_CHARACTER)) throw new SettingsFileError({ type: 'wrongEncoding' });

  const result = settingsFileSchema.safeParse(json);
  if (!result.success) throw new SettingsFileError(getIssueFault(result.error.issues[0]));
  assertUniqueTriggers(result.data);
  return result.data;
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
