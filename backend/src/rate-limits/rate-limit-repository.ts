export interface RateLimitCounter {
  requestCount: number;
  expiresAt: Date;
}

export interface RateLimitRepository {
  /** Atomically adds one request to `key`. A missing or expired counter restarts and ends at `windowEnd`. */
  incrementCounter(key: string, now: Date, windowEnd: Date): Promise<RateLimitCounter>;
  deleteExpiredCounters(now: Date): Promise<void>;
}
