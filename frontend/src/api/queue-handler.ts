import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { AppServices } from '@/services';
import type { StoreRegistry } from '@/storage/stores/store-registry';

import type { ApiClient } from './api-client';
import type { ApiError } from './api-error';

export interface QueueContext {
  services: AppServices;
  stores: StoreRegistry;
  queryClient: QueryClient;
}

/** Defines one kind of write that the offline queue stores and sends. */
export interface QueueHandler<Payload = unknown> {
  /** Stored with each item. Use a new type when `payloadSchema` changes incompatibly. */
  type: string;
  payloadSchema: z.ZodType<Payload>;
  /** What the write applies to, such as a theme's ID. A newer item replaces a queued one with the same subject. */
  getSubject(payload: Payload): string;
  /**
   * Sends the write and stores its result. `api` adds the owner's token and the item's idempotency key.
   * A refusal drops the item; any other error keeps it for a retry.
   */
  send(payload: Payload, api: ApiClient, context: QueueContext): Promise<void>;
  /** Called when the item is dropped: the server refused it, or its account was deleted (`error` is null). */
  handleDrop(payload: Payload, error: ApiError | null, context: QueueContext): Promise<void>;
}
