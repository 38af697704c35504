import type { QueueHandler } from '@/api/queue-handler';

export const MARKET_QUEUE_HANDLERS: readonly QueueHandler[] = [];
