import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '@keyloom/backend/dependencies';
import type { App } from '@keyloom/backend/http/route-context';
import { themeParamsSchema } from '@keyloom/backend/themes/theme-access';
import { seedThemes, type ThemeRepositories } from '@keyloom/backend/themes/theme-module';
import { ratingRequestSchema } from '@keyloom/contracts/market';
import { z } from 'zod';

import type { InMemoryAccountRepository } from '../account/in-memory-account-repository';
import { InMemoryThemeRepository } from './in-memory-theme-repository';

const SAMPLE_RATED_THEME_COUNT = 12;

export function createInMemoryThemeRepositories(accounts: InMemoryAccountRepository): ThemeRepositories {
  const repository = new InMemoryThemeRepository(accounts);
  return { themes: repository, themeFeedback: repository };
}

/** Sets one rating per entry of `ratings`, each from the made-up account with that index. */
async function setSampleRatings(
  { repositories }: AppDependencies,
  themeId: string,
  ratings: number[],
): Promise<void> {
  for (const [index, stars] of ratings.entries()) {
    const account = { id: randomUUID(), email: `rater-${index}@example.com`, displayName: `Rater ${index}` };
    const { id } = await repositories.accounts.findOrCreateAccount(account);
    await repositories.themeFeedback.setRating(themeId, id, stars);
  }
}

/** Seeds the launch collection, and gives its first themes made-up ratings and downloads. */
export async function addSampleThemes(dependencies: AppDependencies): Promise<void> {
  const { themes, themeFeedback } = dependencies.repositories;
  await seedThemes(dependencies);
  const samples = await themes.listPublishedThemes({
    sort: 'top',
    terms: [],
    limit: SAMPLE_RATED_THEME_COUNT,
  });
  for (const [rank, { id }] of samples.entries()) {
    const ratings = Array.from({ length: 60 - rank * 4 }, (_, index) => (index <= rank + 2 ? 3 : 5));
    await setSampleRatings(dependencies, id, ratings);
    for (let index = 0; index < 2_400 / (rank + 1); index++)
      await themeFeedback.recordDownload(id, `sample-${index}`);
  }
}

/** Registers development-only routes. Their paths get the prefix `/dev`. */
export function registerThemeControls(app: App, dependencies: AppDependencies): void {
  app.put(
    '/themes/:id/ratings',
    {
      schema: {
        params: themeParamsSchema,
        body: z.object({ stars: z.array(ratingRequestSchema.shape.stars) }),
      },
    },
    async ({ params, body }, reply) => {
      await setSampleRatings(dependencies, params.id, body.stars);
      return reply.code(204).send();
    },
  );
}
