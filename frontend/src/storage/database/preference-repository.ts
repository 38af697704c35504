import { FONT_STYLES } from '@keyloom/engine/fonts';
import { z } from 'zod';

import type { KeyboardDatabase } from './keyboard-database';

export const MIN_HEIGHT_SCALE = 0.7;
export const MAX_HEIGHT_SCALE = 1.3;

const heightScaleSchema = z.number().min(MIN_HEIGHT_SCALE).max(MAX_HEIGHT_SCALE).catch(1);

/** The settings that can be changed from the keyboard itself. Each is its own row, so a default covers only that row. */
const keyboardPreferencesSchema = z.object({
  heightScale: heightScaleSchema,
  landscapeHeightScale: heightScaleSchema,
  fontStyle: z.enum(FONT_STYLES).catch('none'),
  /** Null selects the first active language. */
  currentLanguage: z.string().nullable().catch(null),
  incognito: z.boolean().catch(false),
  oneHandedSide: z.enum(['left', 'right']).nullable().catch(null),
  splitLayout: z.boolean().catch(false),
  fifthRowPageIndex: z.int().min(0).catch(0),
  clipboardHistory: z.boolean().catch(false),
  /** Languages for which the "no voice" notice was shown. */
  voiceNoticeLanguages: z.array(z.string()).catch([]),
});

export type KeyboardPreferences = z.infer<typeof keyboardPreferencesSchema>;

export const DEFAULT_KEYBOARD_PREFERENCES: KeyboardPreferences = keyboardPreferencesSchema.parse({});

export async function loadPreferences(database: KeyboardDatabase): Promise<KeyboardPreferences> {
  const [{ json }] = await database.read((connection) =>
    connection.getAll<{ json: string }>(
      'SELECT json_group_object(name, json(json)) AS json FROM preference WHERE json_valid(json)',
      [],
    ),
  );
  return keyboardPreferencesSchema.parse(JSON.parse(json));
}

export function savePreferences(
  database: KeyboardDatabase,
  changes: Partial<KeyboardPreferences>,
): Promise<void> {
  return database.write(async (connection) => {
    for (const [name, value] of Object.entries(changes)) {
      await connection.run('INSERT OR REPLACE INTO preference (name, json) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}
