import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

const queueItemSchema = z.object({
  idempotencyKey: z.string(),
  /** The item is sent only while this account is signed in. Null until an account signs in. */
  userId: z.string().nullable(),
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

/** Appends `item`, which replaces the same account's item of the same type and subject. */
export function addItem(items: QueueItem[], item: QueueItem): QueueItem[] {
  const isReplaced = ({ userId, type, subject }: QueueItem) =>
    userId === item.userId && type === item.type && subject === item.subject;
  return [...items.filter((other) => !isReplaced(other)), item];
}

/** Gives the items that were queued while signed out to `userId`. */
export function assignItems(items: QueueItem[], userId: string): QueueItem[] {
  return items.map((item) => (item.userId === null ? { ...item, userId } : item)).reduce(addItem, []);
}
