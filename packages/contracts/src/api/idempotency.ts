import { z } from 'zod';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** Headers of a write that the server applies once per key. Without a key, each request is a new write. */
export const idempotencyHeadersSchema = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.guid().optional() });
