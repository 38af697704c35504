import type { Database } from '../database/database';
import type { AppDependencies } from '../dependencies';
import type { App, RouteContext } from '../http/route-context';

export type ThemeTables = Record<never, never>;

export type ThemeRepositories = Record<never, never>;

export function createPostgresThemeRepositories(_database: Database): ThemeRepositories {
  return {};
}

export async function registerThemeRoutes(_app: App, _context: RouteContext): Promise<void> {}

export async function seedThemes(_dependencies: AppDependencies): Promise<void> {}
