import type { ExpressionRepositories } from '@keyloom/backend/expressions/expression-module';

import { InMemoryExpressionRepository } from './in-memory-expression-repository';

export function createInMemoryExpressionRepositories(_accounts: unknown): ExpressionRepositories {
  return { expressions: new InMemoryExpressionRepository() };
}

export async function addSampleExpressions(_dependencies: unknown): Promise<void> {}

export function registerExpressionControls(_app: unknown, _dependencies: unknown): void {}
