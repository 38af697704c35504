import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

import type { AppDependencies } from '../dependencies';
import { addMilliseconds, SECOND_MS } from '../durations';
import { computeSha256 } from '../hashing';
import { HttpError } from '../http/http-error';

export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  maxRequests: number;
  windowMs: number;
}

/** An IPv6 subscriber controls a whole /64 network, so that network counts as one client. */
function getClientKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Fixed-window limits. The counters live in the repository, so they hold across instances. */
export class RateLimiter {
  constructor(private readonly dependencies: AppDependencies) {}

  /** Counts a request against the client's address, and throws a 429 when it exceeds `limit`. */
  limitClient(limit: RateLimit, request: FastifyRequest): Promise<void> {
    const maxRequests = limit.maxRequests * this.dependencies.settings.clientRateLimitMultiplier;
    return this.limitSubject({ ...limit, maxRequests }, getClientKey(request.ip));
  }

  /** Counts a request against `subject` (a user ID or an email), and throws a 429 when it exceeds `limit`. */
  async limitSubject(limit: RateLimit, subject: string): Promise<void> {
    const now = this.dependencies.getCurrentTime();
    const counter = await this.dependencies.repositories.rateLimits.incrementCounter(
      `${limit.name}:${computeSha256(subject)}`,
      now,
      addMilliseconds(now, limit.windowMs),
    );
    if (counter.requestCount <= limit.maxRequests) return;

    const retryAfterSeconds = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / SECOND_MS);
    throw new HttpError(
      429,
      'rate_limited',
      `Rate limit ${limit.name} of ${limit.maxRequests} requests is exceeded. Retry in ${retryAfterSeconds} s.`,
      { headers: { 'retry-after': String(retryAfterSeconds) } },
    );
  }
}
