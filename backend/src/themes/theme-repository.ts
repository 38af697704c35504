import type { ThemeReport, ThemeStatus } from '@keyloom/contracts/market';
import type { ThemeAppearance } from '@keyloom/contracts/theme';

export interface NewTheme {
  id: string;
  creatorId: string | null;
  /** Unique per creator. It makes publishing idempotent. */
  submissionKey: string | null;
  revokeTokenHash: string | null;
  name: string;
  appearance: ThemeAppearance;
  searchText: string;
  status: ThemeStatus;
  createdAt: Date;
}

/** The values that the repository maintains. */
export interface ThemeState {
  rejectionReason: string | null;
  listingOrder: number;
  ratingSum: number;
  ratingCount: number;
  /** The negated weighted mean rating, in millionths. */
  topRank: number;
  downloads: number;
}

export interface StoredTheme extends NewTheme, ThemeState {
  creatorName: string | null;
}

export type ThemeSummary = Pick<
  StoredTheme,
  | 'id'
  | 'name'
  | 'creatorName'
  | 'status'
  | 'createdAt'
  | 'ratingSum'
  | 'ratingCount'
  | 'downloads'
  | 'topRank'
  | 'listingOrder'
>;

/** Word prefixes or facets, of which one must match. */
export type SearchTerm = readonly string[];

export interface ThemeListQuery {
  /** `top` ascends by `topRank` and then `listingOrder`; `new` descends by `listingOrder`. */
  sort: 'top' | 'new';
  /** All must match. The most selective comes first. */
  terms: readonly SearchTerm[];
  after?: { topRank: number; listingOrder: number };
  limit: number;
}

export interface ThemeRepository {
  hasThemes(): Promise<boolean>;
  /** Stores all of `themes` or none, in listing order. Existing ids are skipped. */
  createThemes(themes: readonly NewTheme[]): Promise<void>;
  /** Returns the id of the stored theme: an earlier one if it has `id`, or the creator's `submissionKey`. */
  createTheme(theme: NewTheme, image: Uint8Array | null): Promise<string>;
  findTheme(id: string): Promise<StoredTheme | undefined>;
  /** In no particular order. */
  findThemes(ids: readonly string[]): Promise<StoredTheme[]>;
  findImage(id: string): Promise<Uint8Array | undefined>;
  listPublishedThemes(query: ThemeListQuery): Promise<ThemeSummary[]>;
  /** Oldest first. */
  listPendingThemes(limit: number): Promise<StoredTheme[]>;
  /** Newest first. */
  listCreatorThemes(creatorId: string): Promise<StoredTheme[]>;
  /** Does nothing unless the theme is pending. */
  acceptTheme(id: string): Promise<void>;
  rejectTheme(id: string, reason: string): Promise<void>;
  deleteTheme(id: string): Promise<void>;
}

export interface StoredReport extends ThemeReport {
  themeId: string;
  clientHash: string;
  createdAt: Date;
}

/** Ratings, downloads and reports. Each write does nothing if its theme no longer exists. */
export interface ThemeFeedbackRepository {
  /** Replaces the user's earlier rating, and keeps the theme's totals exact. */
  setRating(themeId: string, userId: string, stars: number): Promise<void>;
  findRating(themeId: string, userId: string): Promise<number | undefined>;
  /** Counts each `clientHash` once. */
  recordDownload(themeId: string, clientHash: string): Promise<void>;
  /** Replaces the client's earlier report of the theme. */
  saveReport(report: StoredReport): Promise<void>;
  /** Oldest first. */
  listReports(limit: number): Promise<StoredReport[]>;
  deleteReports(themeId: string): Promise<void>;
}
