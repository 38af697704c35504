import { z } from 'zod';

export const faultSchema = z.object({
  mode: z.enum(['none', 'slow', 'refuse', 'unavailable', 'unauthorized']),
  /** For mode `slow`. The default exceeds the app's request timeout. */
  delayMs: z.int().min(0).max(50_000).default(15_000),
  pathPrefix: z.string().default('/'),
  /** Limits the fault to clients whose User-Agent contains this text, so that tests can run in parallel. */
  userAgent: z.string().default(''),
});
export type Fault = z.input<typeof faultSchema>;
