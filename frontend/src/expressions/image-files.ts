import type { CatalogueItem } from '@keyloom/contracts/expressions';

import { createApiClient, resolveApiUrl } from '@/api/api-client';
import { isOfflineError } from '@/api/api-error';
import type { CommonServices } from '@/services';
import type { Clipboard } from '@/services/clipboard';
import type { RichContent } from '@/services/text-input-host';

import type { ImageExpression } from './expression';

/** Allows for a slow connection, and for the server's first render of the image. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

class CacheWriteError extends Error {}

/** Names the cause of an error from `ImageSource.getFile` or from handing the file over. */
export function getImageFailure(error: unknown): 'offline' | 'storageFull' | 'failed' {
  if (error instanceof CacheWriteError) return 'storageFull';
  return isOfflineError(error) ? 'offline' : 'failed';
}

/** An image to send, copy or share. */
export type ImageSource = {
  mimeType: string;
  /** The image's public address. An image that was made on the device has none. */
  link?: string;
  /** Resolves to the full-size image as a local file. */
  getFile(): Promise<RichContent>;
};

export function getImageUri(
  services: CommonServices,
  expression: ImageExpression,
  variant: 'url' | 'previewUrl',
): string {
  if (expression.type === 'avatar') return services.files.getUri(expression.gif.filePath);
  return resolveApiUrl(services.apiBaseUrl, expression.item[variant]);
}

/** Resolves to the URI of the item's file in the cache, downloading it the first time. */
async function downloadItem(services: CommonServices, { id, url, mimeType }: CatalogueItem): Promise<string> {
  const fileName = `expressions/${id.replace(/[^\w-]/g, '_')}.${mimeType.split('/')[1]}`;
  if (!(await services.cacheFiles.exists(fileName))) {
    const bytes = await createApiClient(services).requestBytes({ path: url, timeoutMs: DOWNLOAD_TIMEOUT_MS });
    await services.cacheFiles.write(fileName, bytes).catch((cause: unknown) => {
      throw new CacheWriteError(`fileName "${fileName}" could not be written`, { cause });
    });
  }
  return services.cacheFiles.getUri(fileName);
}

export function createImageSource(services: CommonServices, expression: ImageExpression): ImageSource {
  const uri = getImageUri(services, expression, 'url');
  const description = expression.label;
  if (expression.type === 'avatar') {
    return { mimeType: 'image/gif', getFile: async () => ({ uri, mimeType: 'image/gif', description }) };
  }
  const { mimeType } = expression.item;
  return {
    mimeType,
    link: uri,
    getFile: async () => ({ uri: await downloadItem(services, expression.item), mimeType, description }),
  };
}

/** Copies the image's link, or the image itself when it has no link. */
export async function copyImage(
  clipboard: Clipboard,
  source: ImageSource,
): Promise<'linkCopied' | 'imageCopied'> {
  if (source.link) {
    await clipboard.writeText(source.link);
    return 'linkCopied';
  }
  await clipboard.writeImage((await source.getFile()).uri, source.mimeType);
  return 'imageCopied';
}
