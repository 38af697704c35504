import type { Generated } from 'kysely';

import type { NewTheme, StoredReport, ThemeState } from './theme-repository';

export interface ThemeTables {
  themes: NewTheme & { [Column in keyof ThemeState]: Generated<ThemeState[Column]> };
  themeImages: { themeId: string; content: Uint8Array };
  themeTerms: { themeId: string; term: string; topRank: number; listingOrder: number; searchText: string };
  themeRatings: { themeId: string; userId: string; stars: number };
  themeDownloads: { themeId: string; clientHash: string };
  themeReports: StoredReport;
}
