import { shareLinkSchema } from '@keyloom/contracts/market';
import { SYSTEM_THEME_ID, type Theme, themeSchema } from '@keyloom/contracts/theme';
import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

import { BUILT_IN_THEMES } from './built-in-themes';

/** `themes` holds the user's own and installed themes, newest first. */
const themeStateSchema = z.object({ themeId: z.string(), themes: z.array(themeSchema) });

/** A link outlives its theme, so that it stays revocable. `fingerprint` identifies the uploaded content. */
const ownLinkSchema = shareLinkSchema.extend({ name: z.string(), fingerprint: z.string() });

export type ThemeState = z.infer<typeof themeStateSchema>;
export type OwnLink = z.infer<typeof ownLinkSchema>;

export const THEME_STORE: StoreDefinition<ThemeState> = {
  name: 'themes',
  version: 1,
  schema: themeStateSchema,
  initialState: { themeId: SYSTEM_THEME_ID, themes: [] },
};

export const THEME_LINKS_STORE: StoreDefinition<OwnLink[]> = {
  name: 'theme-links',
  version: 1,
  schema: z.array(ownLinkSchema),
  initialState: [],
};

export function findTheme({ themes }: ThemeState, themeId: string | undefined): Theme | undefined {
  return [...themes, ...BUILT_IN_THEMES].find((theme) => theme.id === themeId);
}

/** Null when the keyboard follows the system's light or dark mode. */
export function selectActiveTheme(state: ThemeState): Theme | null {
  return findTheme(state, state.themeId) ?? null;
}

/** Replaces the theme that has the same id, or adds `theme` first. */
export function upsertTheme(state: ThemeState, theme: Theme): ThemeState {
  const isStored = state.themes.some(({ id }) => id === theme.id);
  const themes = isStored
    ? state.themes.map((other) => (other.id === theme.id ? theme : other))
    : [theme, ...state.themes];
  return { ...state, themes };
}

export function patchTheme(state: ThemeState, themeId: string, changes: Partial<Theme>): ThemeState {
  return {
    ...state,
    themes: state.themes.map((theme) => (theme.id === themeId ? { ...theme, ...changes } : theme)),
  };
}

/** Removing the active theme activates the default one. */
export function removeTheme(state: ThemeState, themeId: string): ThemeState {
  return {
    themeId: state.themeId === themeId ? SYSTEM_THEME_ID : state.themeId,
    themes: state.themes.filter(({ id }) => id !== themeId),
  };
}
