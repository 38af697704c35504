import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { RateLimitCounter, RateLimitRepository } from './rate-limit-repository';

export interface RateLimitTables {
  rateLimitCounters: RateLimitCounter & { key: string };
}

export class PostgresRateLimitRepository implements RateLimitRepository {
  constructor(private readonly database: Database) {}

  incrementCounter(key: string, now: Date, windowEnd: Date): Promise<RateLimitCounter> {
    const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
    return this.database
      .insertInto('rateLimitCounters')
      .values({ key, requestCount: 1, expiresAt: windowEnd })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limit_counters.request_count + 1 END`,
          expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limit_counters.expires_at END`,
        }),
      )
      .returning(['requestCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    await this.database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', now).execute();
  }
}
