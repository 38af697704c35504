import { SYSTEM_THEME_ID, type Theme, themeSchema } from '@keyloom/contracts/theme';
import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

const themeStateSchema = z.object({ themeId: z.string(), themes: z.array(themeSchema) });

export type ThemeState = z.infer<typeof themeStateSchema>;

export const THEME_STORE: StoreDefinition<ThemeState> = {
  name: 'themes',
  version: 1,
  schema: themeStateSchema,
  initialState: { themeId: SYSTEM_THEME_ID, themes: [] },
};

/** Null when the keyboard follows the system's light or dark mode. */
export function selectActiveTheme({ themeId, themes }: ThemeState): Theme | null {
  return themes.find((theme) => theme.id === themeId) ?? null;
}
