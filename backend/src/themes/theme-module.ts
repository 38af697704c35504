import type { Database } from '../database/database';
import type { AppDependencies } from '../dependencies';
import type { App, RouteContext } from '../http/route-context';
import { generateLaunchCollection } from './collection/launch-collection';
import { PostgresThemeFeedbackRepository } from './postgres-theme-feedback-repository';
import { PostgresThemeRepository } from './postgres-theme-repository';
import { registerAppLinkRoutes } from './routes/app-link-routes';
import { registerImageRoutes } from './routes/image-routes';
import { registerMarketRoutes } from './routes/market-routes';
import { registerModerationRoutes } from './routes/moderation-routes';
import { registerPublishingRoutes } from './routes/publishing-routes';
import { registerShareRoutes } from './routes/share-routes';
import { createSearchText } from './search-terms';
import type { ThemeFeedbackRepository, ThemeRepository } from './theme-repository';

export type { ThemeTables } from './theme-tables';

export interface ThemeRepositories {
  themes: ThemeRepository;
  themeFeedback: ThemeFeedbackRepository;
}

export function createPostgresThemeRepositories(database: Database): ThemeRepositories {
  return {
    themes: new PostgresThemeRepository(database),
    themeFeedback: new PostgresThemeFeedbackRepository(database),
  };
}

export function registerThemeRoutes(app: App, context: RouteContext): void {
  registerMarketRoutes(app, context);
  registerPublishingRoutes(app, context);
  registerShareRoutes(app, context);
  registerAppLinkRoutes(app, context);
  registerImageRoutes(app, context);
  registerModerationRoutes(app, context);
}

/** Fills an empty market with the launch collection. Its ids are fixed, so instances may seed together. */
export async function seedThemes({ repositories, getCurrentTime }: AppDependencies): Promise<void> {
  if (await repositories.themes.hasThemes()) return;
  await repositories.themes.createThemes(
    generateLaunchCollection().map(({ name, appearance }) => ({
      id: name.toLowerCase().replace(' ', '-'),
      name,
      appearance,
      searchText: createSearchText(name, appearance),
      status: 'published',
      creatorId: null,
      submissionKey: null,
      revokeTokenHash: null,
      createdAt: getCurrentTime(),
    })),
  );
}
