import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

const queueItemSchema = z.object({
  idempotencyKey: z.string(),
  /** The item is sent only while this account is signed in. */
  userId: z.string(),
  type: z.string(),
  subject: z.string(),
  payload: z.unknown(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** Oldest first. */
export const QUEUE_STORE: StoreDefinition<QueueItem[]> = {
  name: 'offline-queue',
  version: 1,
  schema: z.array(queueItemSchema),
  initialState: [],
};
