import { sql } from 'kysely';

import { PostgresAccountRepository } from '../account/postgres-account-repository';
import { PostgresSignInCodeRepository } from '../account/postgres-sign-in-code-repository';
import type { Repositories } from '../dependencies';
import { createPostgresExpressionRepositories } from '../expressions/expression-module';
import { PostgresRateLimitRepository } from '../rate-limits/postgres-rate-limit-repository';
import { PostgresSupportRepository } from '../support/postgres-support-repository';
import { createPostgresThemeRepositories } from '../themes/theme-module';
import type { Database } from './database';

export function createPostgresRepositories(database: Database): Repositories {
  return {
    checkConnection: async () => void (await sql`SELECT 1`.execute(database)),
    accounts: new PostgresAccountRepository(database),
    signInCodes: new PostgresSignInCodeRepository(database),
    rateLimits: new PostgresRateLimitRepository(database),
    support: new PostgresSupportRepository(database),
    ...createPostgresThemeRepositories(database),
    ...createPostgresExpressionRepositories(database),
  };
}
