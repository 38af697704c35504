import type {
  NewTheme,
  StoredReport,
  StoredTheme,
  ThemeFeedbackRepository,
  ThemeListQuery,
  ThemeRepository,
} from '@keyloom/backend/themes/theme-repository';

import type { InMemoryAccountRepository } from '../account/in-memory-account-repository';

type ThemeRecord = {
  theme: NewTheme;
  image: Uint8Array | null;
  listingOrder: number;
  rejectionReason: string | null;
  starsByUserId: Map<string, number>;
  downloadClientHashes: Set<string>;
  reportsByClientHash: Map<string, StoredReport>;
};

type SortKey = NonNullable<ThemeListQuery['after']>;

const COMPARATORS = {
  top: (first: SortKey, second: SortKey) =>
    first.topRank - second.topRank || first.listingOrder - second.listingOrder,
  new: (first: SortKey, second: SortKey) => second.listingOrder - first.listingOrder,
};

export class InMemoryThemeRepository implements ThemeRepository, ThemeFeedbackRepository {
  private readonly records = new Map<string, ThemeRecord>();
  private lastListingOrder = 0;

  constructor(private readonly accounts: InMemoryAccountRepository) {
    accounts.addDeletionListener((userId) => {
      for (const [id, record] of this.records) {
        record.starsByUserId.delete(userId);
        if (record.theme.creatorId === userId) this.records.delete(id);
      }
    });
  }

  async hasThemes(): Promise<boolean> {
    return this.records.size > 0;
  }

  async createThemes(themes: readonly NewTheme[]): Promise<void> {
    for (const theme of themes) if (!this.records.has(theme.id)) this.addRecord(theme, null);
  }

  async createTheme(theme: NewTheme, image: Uint8Array | null): Promise<string> {
    const earlier = [...this.records.values()].find(
      (record) =>
        theme.creatorId !== null &&
        record.theme.creatorId === theme.creatorId &&
        record.theme.submissionKey === theme.submissionKey,
    );
    if (earlier) return earlier.theme.id;
    if (!this.records.has(theme.id)) this.addRecord(theme, image);
    return theme.id;
  }

  async findTheme(id: string): Promise<StoredTheme | undefined> {
    const record = this.records.get(id);
    return record && this.toStoredTheme(record);
  }

  async findThemes(ids: readonly string[]): Promise<StoredTheme[]> {
    return this.selectThemes(({ id }) => ids.includes(id));
  }

  async findImage(id: string): Promise<Uint8Array | undefined> {
    return this.records.get(id)?.image ?? undefined;
  }

  async listPublishedThemes({ sort, terms, after, limit }: ThemeListQuery): Promise<StoredTheme[]> {
    const compare = COMPARATORS[sort];
    return this.selectThemes(
      ({ status, searchText }) =>
        status === 'published' &&
        terms.every((term) => term.some((prefix) => searchText.includes(` ${prefix}`))),
    )
      .filter((theme) => !after || compare(theme, after) > 0)
      .sort(compare)
      .slice(0, limit);
  }

  async listPendingThemes(limit: number): Promise<StoredTheme[]> {
    return this.selectThemes(({ status }) => status === 'pending').slice(0, limit);
  }

  async listCreatorThemes(creatorId: string): Promise<StoredTheme[]> {
    return this.selectThemes((theme) => theme.creatorId === creatorId).sort(COMPARATORS.new);
  }

  async acceptTheme(id: string): Promise<void> {
    const record = this.records.get(id);
    if (record?.theme.status !== 'pending') return;
    record.theme.status = 'published';
    record.listingOrder = ++this.lastListingOrder;
  }

  async rejectTheme(id: string, reason: string): Promise<void> {
    const record = this.records.get(id);
    if (!record) return;
    record.theme.status = 'rejected';
    record.rejectionReason = reason;
  }

  async deleteTheme(id: string): Promise<void> {
    this.records.delete(id);
  }

  async setRating(themeId: string, userId: string, stars: number): Promise<void> {
    this.records.get(themeId)?.starsByUserId.set(userId, stars);
  }

  async findRating(themeId: string, userId: string): Promise<number | undefined> {
    return this.records.get(themeId)?.starsByUserId.get(userId);
  }

  async recordDownload(themeId: string, clientHash: string): Promise<void> {
    this.records.get(themeId)?.downloadClientHashes.add(clientHash);
  }

  async saveReport(report: StoredReport): Promise<void> {
    this.records.get(report.themeId)?.reportsByClientHash.set(report.clientHash, report);
  }

  async listReports(limit: number): Promise<StoredReport[]> {
    return [...this.records.values()]
      .flatMap((record) => [...record.reportsByClientHash.values()])
      .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
      .slice(0, limit);
  }

  async deleteReports(themeId: string): Promise<void> {
    this.records.get(themeId)?.reportsByClientHash.clear();
  }

  private addRecord(theme: NewTheme, image: Uint8Array | null): void {
    this.records.set(theme.id, {
      theme: { ...theme },
      image,
      listingOrder: ++this.lastListingOrder,
      rejectionReason: null,
      starsByUserId: new Map(),
      downloadClientHashes: new Set(),
      reportsByClientHash: new Map(),
    });
  }

  private selectThemes(isMatch: (theme: NewTheme) => boolean): StoredTheme[] {
    return [...this.records.values()]
      .filter(({ theme }) => isMatch(theme))
      .map((record) => this.toStoredTheme(record));
  }

  private toStoredTheme(record: ThemeRecord): StoredTheme {
    const { theme, listingOrder, rejectionReason, starsByUserId } = record;
    const ratingSum = [...starsByUserId.values()].reduce((sum, stars) => sum + stars, 0);
    const creator = theme.creatorId === null ? undefined : this.accounts.getAccount(theme.creatorId);
    return {
      ...theme,
      listingOrder,
      rejectionReason,
      creatorName: creator?.displayName ?? null,
      ratingSum,
      ratingCount: starsByUserId.size,
      // Mirrors the generated column `themes.top_rank`.
      topRank: -Math.trunc(((ratingSum + 15) * 1_000_000) / (starsByUserId.size + 5)),
      downloads: record.downloadClientHashes.size,
    };
  }
}
