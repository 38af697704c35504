import type { User } from '@keyloom/contracts/account';
import { remoteIdSchema } from '@keyloom/contracts/market';
import { z } from 'zod';

import { HttpError } from '../http/http-error';
import type { StoredTheme, ThemeRepository } from './theme-repository';

export const themeParamsSchema = z.object({ id: remoteIdSchema });

export function createThemeNotFoundError(id: string): HttpError {
  return new HttpError(404, 'not_found', `Theme ${id} does not exist.`);
}

export function isVisibleTo(theme: StoredTheme, user: User | null): boolean {
  if (theme.status === 'published' || theme.status === 'unlisted') return true;
  return user !== null && (user.isModerator || user.id === theme.creatorId);
}

/** Throws the same 404 for a theme that `user` may not see as for one that does not exist. */
export async function getVisibleTheme(
  themes: ThemeRepository,
  id: string,
  user: User | null,
): Promise<StoredTheme> {
  const theme = await themes.findTheme(id);
  if (!theme || !isVisibleTo(theme, user)) throw createThemeNotFoundError(id);
  return theme;
}
