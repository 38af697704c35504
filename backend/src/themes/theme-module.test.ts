import { themeFileSchema } from '@keyloom/contracts/market';
import { describe, expect, test } from 'vitest';

import { MODERATOR_EMAIL, setUpTestBackend } from '../test-support/test-backend';
import {
  createImage,
  createPhotoUpload,
  rateTheme,
  sendRequest,
  submitTheme,
} from './test-support/theme-requests';
import { seedThemes } from './theme-module';

describe('the Theme Market on PostgreSQL', () => {
  const getBackend = setUpTestBackend('PostgreSQL');

  test('a theme is published, accepted, found, installed and rated', async () => {
    const backend = getBackend();
    const upload = { ...createPhotoUpload(await createImage().jpeg().toBuffer()), name: 'Harbour Lights' };

    const id = await submitTheme(backend, upload);
    await sendRequest(backend, MODERATOR_EMAIL, 'POST', `/moderation/themes/${id}/accept`);
    const [found] = (await backend.app.inject('/themes?q=harb')).json().items;
    const file = themeFileSchema.parse(
      (await backend.app.inject(`/themes/${found.remoteId}/download`)).json(),
    );
    const image = await backend.app.inject(String(file.imageUrl));
    await rateTheme(backend, found.remoteId, 'rater@example.com', 4);

    expect(image.headers['content-type']).toBe('image/jpeg');
    expect((await backend.app.inject('/themes?sort=top')).json().items).toMatchObject([
      { remoteId: id, name: 'Harbour Lights', downloads: 1, ratingAvg: 4, ratingCount: 1 },
    ]);
  });

  test('two instances seed one launch collection, credited to Keyloom and unrated', async () => {
    const { app, dependencies } = getBackend();
    // Both share this process, so they connect first: generating blocks the other's connection attempt.
    await Promise.all([1, 2].map(() => dependencies.repositories.checkConnection()));

    await Promise.all([seedThemes(dependencies), seedThemes(dependencies)]);

    const themes = await dependencies.repositories.themes.listPublishedThemes({
      sort: 'new',
      terms: [],
      limit: 9_999,
    });
    expect(themes.length).toBeGreaterThanOrEqual(2_000);
    expect(new Set(themes.map(({ name }) => name)).size).toBe(themes.length);
    expect((await app.inject('/themes?limit=1')).json().items).toMatchObject([
      { creatorName: 'Keyloom', ratingCount: 0, downloads: 0 },
    ]);
  });
});
