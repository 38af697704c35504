import { LRUCache } from 'lru-cache';

import { computeSha256 } from '../hashing';
import type { CatalogueEntry } from './catalogue/catalogue-entry';
import { getImportedMediaKey, type ExpressionRepository } from './expression-repository';
import { RENDERER_VERSION, type MediaVariant, type RenderTask } from './rendering/design';
import type { MediaRenderer } from './rendering/worker-renderer';

const MEMORY_CACHE_BYTES = 32 * 1024 * 1024;

/** Identifies an image's content: it changes with the design and with `RENDERER_VERSION`. */
export function getMediaKey({ item, design }: CatalogueEntry, variant: MediaVariant): string {
  if (!design) return getImportedMediaKey(item.id, variant);
  return computeSha256(JSON.stringify([RENDERER_VERSION, design, variant]));
}

/** Serves an image from memory, else from the repository, else by rendering and storing it. */
export class MediaService {
  // `fetch` joins concurrent requests for one key, so they share a single render.
  private readonly cache = new LRUCache<string, Buffer, { task?: RenderTask }>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (content) => content.length,
    ignoreFetchAbort: true,
    fetchMethod: (key, _staleContent, { context }) => this.loadOrRender(key, context.task),
  });

  constructor(
    private readonly repository: ExpressionRepository,
    private readonly renderer: Pick<MediaRenderer, 'render'>,
  ) {}

  /** Resolves to undefined for an imported GIF that has just been deleted. */
  getMedia(entry: CatalogueEntry, variant: MediaVariant): Promise<Buffer | undefined> {
    const task = entry.design && { design: entry.design, variant };
    return this.cache.fetch(getMediaKey(entry, variant), { context: { task } });
  }

  private async loadOrRender(key: string, task: RenderTask | undefined): Promise<Buffer | undefined> {
    const storedContent = await this.repository.findMedia(key);
    if (storedContent || !task) return storedContent;
    const content = await this.renderer.render(task);
    await this.repository.saveMedia(key, content);
    return content;
  }
}
