import { diagnosticsSchema, supportReplySchema, type SupportThread } from '@keyloom/contracts/support';
import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';
import type { StoreRegistry } from '@/storage/stores/store-registry';

export const supportDraftSchema = z.object({
  topic: z.string(),
  message: z.string(),
  hasDiagnostics: z.boolean(),
});
export type SupportDraft = z.infer<typeof supportDraftSchema>;

export const EMPTY_DRAFT: SupportDraft = { topic: '', message: '', hasDiagnostics: false };

export const SUPPORT_DRAFT_STORE: StoreDefinition<SupportDraft> = {
  name: 'support-draft',
  version: 1,
  schema: supportDraftSchema,
  initialState: EMPTY_DRAFT,
};

const supportRequestSchema = z.object({
  /** Also the request's idempotency key and its ID on the server. */
  id: z.string(),
  /** Null for a request written while signed out. */
  userId: z.string().nullable(),
  topic: z.string(),
  message: z.string(),
  diagnostics: diagnosticsSchema.optional(),
  /** A request is `failed` until the server acknowledges it, so that an interrupted send can be repeated. */
  status: z.enum(['sent', 'failed']),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().optional(),
  /** As last received from the server, oldest first. */
  replies: z.array(supportReplySchema).default([]),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const SUPPORT_REQUESTS_STORE: StoreDefinition<SupportRequest[]> = {
  name: 'support-requests',
  version: 1,
  schema: z.array(supportRequestSchema),
  initialState: [],
};

/** Adds `request`, or replaces the one with its ID. Resolves to whether it was saved. */
export function saveRequest(stores: StoreRegistry, request: SupportRequest): Promise<boolean> {
  return stores
    .getStore(SUPPORT_REQUESTS_STORE)
    .update((requests) => [...requests.filter(({ id }) => id !== request.id), request]);
}

/** The server's copy of a request replaces the device's, because it proves delivery and holds the replies. */
export function saveThreads(
  stores: StoreRegistry,
  userId: string,
  threads: SupportThread[],
): Promise<boolean> {
  return stores
    .getStore(SUPPORT_REQUESTS_STORE)
    .update((requests) => [
      ...requests.filter((request) => !threads.some(({ id }) => id === request.id)),
      ...threads.map((thread) => ({ ...thread, userId, status: 'sent' as const, sentAt: thread.createdAt })),
    ]);
}

export function removeRequest(stores: StoreRegistry, requestId: string): Promise<boolean> {
  return stores
    .getStore(SUPPORT_REQUESTS_STORE)
    .update((requests) => requests.filter(({ id }) => id !== requestId));
}

export function removeUserRequests(stores: StoreRegistry, userId: string): Promise<boolean> {
  return stores
    .getStore(SUPPORT_REQUESTS_STORE)
    .update((requests) => requests.filter((request) => request.userId !== userId));
}
