import type { App } from '../http/route-context';
import { BUILT_IN_ENTRIES } from './catalogue/built-in-entries';
import type { CatalogueEntry } from './catalogue/catalogue-entry';
import type { ExpressionRepository } from './expression-repository';
import { getMediaKey } from './media-service';
import type { MediaVariant } from './rendering/design';
import { createWorkerRenderer, type MediaRenderer } from './rendering/worker-renderer';

export interface BuiltInImage {
  entry: CatalogueEntry;
  variant: MediaVariant;
}

/** About four screens of a tab. */
const FEATURED_COUNT = 24;

function listImages(type: CatalogueEntry['item']['type'], variant: MediaVariant): BuiltInImage[] {
  return BUILT_IN_ENTRIES.filter(({ item }) => item.type === type).map((entry) => ({ entry, variant }));
}

/** The images that would keep a user waiting, most requested first. A full sticker renders quickly enough. */
export function listSlowImages(): BuiltInImage[] {
  const groups = [listImages('gif', 'preview'), listImages('sticker', 'preview'), listImages('gif', 'full')];
  return [
    ...groups.flatMap((images) => images.slice(0, FEATURED_COUNT)),
    ...groups.flatMap((images) => images.slice(FEATURED_COUNT)),
  ];
}

export function listAllImages(): BuiltInImage[] {
  return [...listSlowImages(), ...listImages('sticker', 'full')];
}

/**
 * Renders and stores the missing `images` one at a time, and returns their number. Each is looked up just before
 * its turn, so that a restarted process continues and several processes skip each other's finished images.
 */
export async function prerenderImages(
  repository: ExpressionRepository,
  renderer: Pick<MediaRenderer, 'render'>,
  images: readonly BuiltInImage[],
  signal?: AbortSignal,
): Promise<number> {
  let renderedCount = 0;
  for (const { entry, variant } of images) {
    if (signal?.aborted) break;
    const key = getMediaKey(entry, variant);
    if (!entry.design || (await repository.hasMedia(key))) continue;
    await repository.saveMedia(key, await renderer.render({ design: entry.design, variant }));
    renderedCount += 1;
  }
  return renderedCount;
}

/** Renders the slow images in one background thread, from when `app` listens until it closes. */
export function schedulePrerendering(app: App, repository: ExpressionRepository): void {
  const controller = new AbortController();
  const { signal } = controller;
  const renderer = createWorkerRenderer();
  let completion = Promise.resolve();
  app.addHook('onListen', async () => {
    completion = prerenderImages(repository, renderer, listSlowImages(), signal).then(
      (renderedCount) => app.log.info({ renderedCount }, 'prerendering GIFs and stickers ended'),
      (error: unknown) => app.log.warn({ err: error }, 'prerendering GIFs and stickers failed'),
    );
  });
  app.addHook('preClose', async () => controller.abort());
  // Ending a thread in the middle of native image code can abort the process, so the current image is finished.
  app.addHook('onClose', async () => {
    await completion;
    await renderer.close();
  });
}
