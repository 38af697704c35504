import type { Database } from '../database/database';
import type { ExpressionRepository } from './expression-repository';
import { PostgresExpressionRepository } from './postgres-expression-repository';

export { registerExpressionRoutes } from './expression-routes';
export { schedulePrerendering } from './prerender';
export type { ExpressionTables } from './postgres-expression-repository';

export interface ExpressionRepositories {
  expressions: ExpressionRepository;
}

export function createPostgresExpressionRepositories(database: Database): ExpressionRepositories {
  return { expressions: new PostgresExpressionRepository(database) };
}
