import { z } from 'zod';

import { storedEmailSchema } from './account/email-address';
import type { AppSettings } from './dependencies';

export interface Configuration {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  logLevel: string;
  settings: AppSettings;
}

const requiredSchema = z.string({ error: 'is required' }).trim();

function createUrlSchema(protocol: RegExp, example: string): z.ZodType<string> {
  return requiredSchema.pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a URL such as postgres://user:password@host:5432/keyloom',
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: requiredSchema.regex(
    /^([^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'must be an address such as Keyloom <no-reply@example.com>',
  ),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com'),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535).default(3000),
  MODERATOR_EMAILS: createListSchema(storedEmailSchema),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: 'must list IP addresses or CIDR ranges' }),
  ),
  CLIENT_RATE_LIMIT_MULTIPLIER: z.coerce.number({ error: 'must be a number' }).int().min(1).default(1),
  KEYLOOM_APPLICATION_ID: z.string().trim().default('app.keyloom.mobile'),
  KEYLOOM_ANDROID_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints such as 14:6D:…:E5'),
  ),
  KEYLOOM_APPLE_TEAM_ID: z
    .string()
    .trim()
    .regex(/^[A-Z0-9]{10}$/, 'must have 10 capital letters or digits')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Throws an error that names each invalid variable. It omits their values, which may hold passwords. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: variables, error } = environmentSchema.safeParse(nonEmptyVariables);
  if (error) {
    const problems = error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
    throw new Error(['Invalid environment variables:', ...problems].join('\n'));
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    settings: {
      publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
      moderatorEmails: variables.MODERATOR_EMAILS,
      trustedProxies: variables.TRUSTED_PROXIES,
      clientRateLimitMultiplier: variables.CLIENT_RATE_LIMIT_MULTIPLIER,
      appLinks: {
        applicationId: variables.KEYLOOM_APPLICATION_ID,
        androidCertificateFingerprints: variables.KEYLOOM_ANDROID_FINGERPRINTS,
        appleTeamId: variables.KEYLOOM_APPLE_TEAM_ID,
      },
    },
  };
}
