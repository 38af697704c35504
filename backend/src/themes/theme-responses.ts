import {
  THEME_FILE_VERSION,
  type MarketTheme,
  type Submission,
  type ThemeFile,
} from '@keyloom/contracts/market';

import type { StoredTheme, ThemeSummary } from './theme-repository';

const LAUNCH_CREATOR_NAME = 'Keyloom';

export function getImageUrl({ id, appearance }: StoredTheme): string | null {
  return appearance.background.type === 'image' ? `/themes/${id}/image` : null;
}

export function toMarketTheme(theme: ThemeSummary): MarketTheme {
  return {
    remoteId: theme.id,
    name: theme.name,
    creatorName: theme.creatorName ?? (theme.status === 'published' ? LAUNCH_CREATOR_NAME : ''),
    previewUrl: `/p/${theme.id}.png`,
    ratingAvg: theme.ratingCount === 0 ? 0 : theme.ratingSum / theme.ratingCount,
    ratingCount: theme.ratingCount,
    downloads: theme.downloads,
    createdAt: theme.createdAt.toISOString(),
  };
}

export function toThemeFile(theme: StoredTheme): ThemeFile {
  return {
    version: THEME_FILE_VERSION,
    remoteId: theme.id,
    name: theme.name,
    ...theme.appearance,
    imageUrl: getImageUrl(theme),
  };
}

export function toSubmission({ id, name, status, rejectionReason }: StoredTheme): Submission {
  return { remoteId: id, name, status, rejectionReason };
}
