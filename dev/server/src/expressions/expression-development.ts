import type { ExpressionRepositories } from '@keyloom/backend/expressions/expression-module';

import { InMemoryExpressionRepository } from './in-memory-expression-repository';

export function createInMemoryExpressionRepositories(): ExpressionRepositories {
  return { expressions: new InMemoryExpressionRepository() };
}
