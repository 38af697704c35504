import type { AppDependencies } from '@keyloom/backend/dependencies';
import type { App } from '@keyloom/backend/http/route-context';
import type { ThemeRepositories } from '@keyloom/backend/themes/theme-module';

import type { InMemoryAccountRepository } from '../account/in-memory-account-repository';

export function createInMemoryThemeRepositories(_accounts: InMemoryAccountRepository): ThemeRepositories {
  return {};
}

/** Fills the in-memory repositories. It runs instead of the production seeding. */
export async function addSampleThemes(_dependencies: AppDependencies): Promise<void> {}

/** Registers development-only routes. Their paths get the prefix `/dev`. */
export function registerThemeControls(_app: App, _dependencies: AppDependencies): void {}
