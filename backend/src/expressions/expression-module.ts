import type { Database } from '../database/database';
import type { AppDependencies } from '../dependencies';
import type { App, RouteContext } from '../http/route-context';

export type ExpressionTables = Record<never, never>;

export type ExpressionRepositories = Record<never, never>;

export function createPostgresExpressionRepositories(_database: Database): ExpressionRepositories {
  return {};
}

export async function registerExpressionRoutes(_app: App, _context: RouteContext): Promise<void> {}

export async function seedExpressions(_dependencies: AppDependencies): Promise<void> {}
