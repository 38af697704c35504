import type { MediaVariant } from './rendering/design';

export interface ImportedGif {
  id: string;
  title: string;
  tags: string[];
  width: number;
  height: number;
}

export interface ExpressionRepository {
  findMedia(key: string): Promise<Buffer | undefined>;
  hasMedia(key: string): Promise<boolean>;
  /** Keeps the existing content when `key` is already stored. */
  saveMedia(key: string, content: Buffer): Promise<void>;
  /** Stores `gif` with its images, or updates its title and tags when its id exists. */
  saveImportedGif(gif: ImportedGif, images: Record<MediaVariant, Buffer>): Promise<void>;
  /** Resolves to false when no GIF has `id`. */
  deleteImportedGif(id: string): Promise<boolean>;
  /** Newest first. */
  listImportedGifs(): Promise<ImportedGif[]>;
  /** A value that differs whenever the imported GIFs do. */
  getImportRevision(): Promise<string>;
}

export function getImportedMediaKey(id: string, variant: MediaVariant): string {
  return `${id}/${variant}`;
}
