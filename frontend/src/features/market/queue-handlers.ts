import type { QueueHandler } from '@/api/queue-handler';
import { PUBLISH_HANDLER } from '@/features/themes/publishing/publish-handler';

import { RATING_HANDLER } from './rating-handler';

export const MARKET_QUEUE_HANDLERS: readonly QueueHandler[] = [PUBLISH_HANDLER, RATING_HANDLER];
