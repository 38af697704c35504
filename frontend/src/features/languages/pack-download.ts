import type { PackListing } from '@keyloom/contracts/languages';
import { openPack } from '@keyloom/engine/pack';

import { REQUEST_TIMEOUT_MS } from '@/api/api-client';
import type { AppServices } from '@/services';
import { MAX_PACK_BYTES, unpackPack } from '@/storage/pack-files';

export type PackFailure = 'interrupted' | 'unavailable' | 'corrupt' | 'oversized' | 'noSpace' | 'damaged';

export class PackError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
    this.name = 'PackError';
  }
}

type DownloadOptions = { signal: AbortSignal; onProgress: (progress: number) => void };

/** The timeout applies to each chunk rather than to the whole download, so a slow connection still finishes. */
async function fetchCompressedPack(
  services: AppServices,
  { code, sizeBytes }: PackListing,
  { signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  try {
    const url = `${services.apiBaseUrl}/languages/${encodeURIComponent(code)}`;
    const response = await services.fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) {
      throw new PackError('unavailable', `GET ${url} responded with status ${response.status}`);
    }

    const reader = response.body.getReader();
    const bytes = new Uint8Array(sizeBytes);
    let receivedByteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      if (receivedByteCount + chunk.value.length > sizeBytes) {
        throw new PackError('oversized', `Pack "${code}" exceeds its listed size of ${sizeBytes} bytes`);
      }
      bytes.set(chunk.value, receivedByteCount);
      receivedByteCount += chunk.value.length;
      onProgress(receivedByteCount / sizeBytes);
    }
    if (receivedByteCount < sizeBytes) {
      throw new PackError(
        'interrupted',
        `Pack "${code}" ended after ${receivedByteCount} of ${sizeBytes} bytes`,
      );
    }
    return bytes;
  } finally {
    clearTimeout(timer);
    abortRequest();
  }
}

/** Resolves to the unpacked bytes, after checking their digest and that the engine can open them. */
export async function downloadPack(
  services: AppServices,
  listing: PackListing,
  options: DownloadOptions,
): Promise<Uint8Array> {
  const { code, sizeBytes, unpackedSizeBytes, sha256 } = listing;
  if (Math.max(sizeBytes, unpackedSizeBytes) > MAX_PACK_BYTES) {
    throw new PackError('oversized', `Pack "${code}" is listed above the limit of ${MAX_PACK_BYTES} bytes`);
  }
  const compressed = await fetchCompressedPack(services, listing, options);
  if ((await services.crypto.computeSha256(compressed)) !== sha256) {
    throw new PackError('corrupt', `Pack "${code}" does not have the listed digest ${sha256}`);
  }
  try {
    const bytes = await unpackPack(compressed);
    openPack(bytes);
    return bytes;
  } catch (error) {
    throw new PackError('corrupt', `Pack "${code}" cannot be opened by this release`, error);
  }
}
