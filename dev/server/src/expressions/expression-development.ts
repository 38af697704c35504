import type { AppDependencies } from '@keyloom/backend/dependencies';
import type { App } from '@keyloom/backend/http/route-context';
import type { ExpressionRepositories } from '@keyloom/backend/expressions/expression-module';

import type { InMemoryAccountRepository } from '../account/in-memory-account-repository';

export function createInMemoryExpressionRepositories(
  _accounts: InMemoryAccountRepository,
): ExpressionRepositories {
  return {};
}

/** Fills the in-memory repositories. It runs instead of the production seeding. */
export async function addSampleExpressions(_dependencies: AppDependencies): Promise<void> {}

/** Registers development-only routes. Their paths get the prefix `/dev`. */
export function registerExpressionControls(_app: App, _dependencies: AppDependencies): void {}
