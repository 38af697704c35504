import type { Repositories } from '@keyloom/backend/dependencies';

import { InMemoryAccountRepository } from './account/in-memory-account-repository';
import { InMemorySignInCodeRepository } from './account/in-memory-sign-in-code-repository';
import { createInMemoryExpressionRepositories } from './expressions/expression-development';
import { InMemoryRateLimitRepository } from './rate-limits/in-memory-rate-limit-repository';
import { InMemorySupportRepository } from './support/in-memory-support-repository';
import { createInMemoryThemeRepositories } from './themes/theme-development';

export function createInMemoryRepositories(): Repositories {
  const accounts = new InMemoryAccountRepository();
  return {
    checkConnection: () => Promise.resolve(),
    accounts,
    signInCodes: new InMemorySignInCodeRepository(),
    rateLimits: new InMemoryRateLimitRepository(),
    support: new InMemorySupportRepository(accounts),
    ...createInMemoryThemeRepositories(accounts),
    ...createInMemoryExpressionRepositories(),
  };
}
