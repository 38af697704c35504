import {
  getImportedMediaKey,
  type ExpressionRepository,
  type ImportedGif,
} from '@keyloom/backend/expressions/expression-repository';
import { MEDIA_VARIANTS, type MediaVariant } from '@keyloom/backend/expressions/rendering/design';

export class InMemoryExpressionRepository implements ExpressionRepository {
  private readonly media = new Map<string, Buffer>();
  private readonly importedGifs = new Map<string, ImportedGif>();
  private importRevision = 0;

  async findMedia(key: string): Promise<Buffer | undefined> {
    return this.media.get(key);
  }

  async hasMedia(key: string): Promise<boolean> {
    return this.media.has(key);
  }

  async saveMedia(key: string, content: Buffer): Promise<void> {
    if (!this.media.has(key)) this.media.set(key, content);
  }

  async saveImportedGif(gif: ImportedGif, images: Record<MediaVariant, Buffer>): Promise<void> {
    for (const variant of MEDIA_VARIANTS)
      this.media.set(getImportedMediaKey(gif.id, variant), images[variant]);
    this.importedGifs.delete(gif.id);
    this.importedGifs.set(gif.id, gif);
    this.importRevision += 1;
  }

  async deleteImportedGif(id: string): Promise<boolean> {
    for (const variant of MEDIA_VARIANTS) this.media.delete(getImportedMediaKey(id, variant));
    this.importRevision += 1;
    return this.importedGifs.delete(id);
  }

  async listImportedGifs(): Promise<ImportedGif[]> {
    return [...this.importedGifs.values()].reverse();
  }

  async getImportRevision(): Promise<string> {
    return String(this.importRevision);
  }
}
