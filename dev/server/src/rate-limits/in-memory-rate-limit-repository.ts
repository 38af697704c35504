import type {
  RateLimitCounter,
  RateLimitRepository,
} from '@keyloom/backend/rate-limits/rate-limit-repository';

import { deleteExpiredEntries } from '../delete-expired-entries';

export class InMemoryRateLimitRepository implements RateLimitRepository {
  private readonly counters = new Map<string, RateLimitCounter>();

  async incrementCounter(key: string, now: Date, windowEnd: Date): Promise<RateLimitCounter> {
    const previousCounter = this.counters.get(key);
    const counter =
      previousCounter && previousCounter.expiresAt > now
        ? { ...previousCounter, requestCount: previousCounter.requestCount + 1 }
        : { requestCount: 1, expiresAt: windowEnd };
    this.counters.set(key, counter);
    return counter;
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    deleteExpiredEntries(this.counters, now);
  }
}
