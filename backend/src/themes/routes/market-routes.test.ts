import { describe, expect, test } from 'vitest';

import { setUpTestBackend, STORAGE_KINDS, type TestBackend } from '../../test-support/test-backend';
import {
  CREATOR_EMAIL,
  createUpload,
  listThemeNames,
  publishTheme,
  publishThemes,
  rateTheme,
  readTheme,
  sendRequest,
  submitTheme,
} from '../test-support/theme-requests';

async function rateThemeRepeatedly(backend: TestBackend, id: string, ratings: number[]): Promise<void> {
  await Promise.all(
    ratings.map((stars, index) => rateTheme(backend, id, `rater-${index}@example.com`, stars)),
  );
}

describe.each(STORAGE_KINDS)('market routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);

  test('a listed theme has the MarketTheme fields', async () => {
    const id = await publishTheme(getBackend());
    const { user } = await getBackend().signIn(CREATOR_EMAIL);

    const response = await getBackend().app.inject('/themes');

    expect(response.json().items).toEqual([
      {
        remoteId: id,
        name: 'Dusk',
        creatorName: user.displayName,
        previewUrl: `/p/${id}.png`,
        ratingAvg: 0,
        ratingCount: 0,
        downloads: 0,
        createdAt: '2026-01-01T12:00:00.000Z',
      },
    ]);
  });

  test.each([{}, { q: 'theme' }])(
    'many good ratings outrank one 5-star rating with query %o',
    async (query) => {
      const [poor, , single, popular] = await publishThemes(getBackend(), [
        'Poor theme',
        'Unrated theme',
        'Single theme',
        'Popular theme',
      ]);
      await rateThemeRepeatedly(getBackend(), poor, [1, 2]);
      await rateThemeRepeatedly(getBackend(), single, [5]);
      await rateThemeRepeatedly(getBackend(), popular, [4, 4, 5, 4, 5]);

      const names = await listThemeNames(getBackend(), { sort: 'top', ...query });

      expect(names).toEqual(['Popular theme', 'Single theme', 'Unrated theme', 'Poor theme']);
    },
  );

  test('sort=new orders by acceptance, not by submission', async () => {
    await submitTheme(getBackend(), createUpload({ name: 'Submitted first' }));
    await publishThemes(getBackend(), ['Accepted first', 'Submitted first']);

    expect(await listThemeNames(getBackend(), { sort: 'new' })).toEqual([
      'Submitted first',
      'Accepted first',
    ]);
  });

  test.each(['sort=top', 'sort=new', 'sort=top&q=theme', 'sort=new&q=theme'])(
    'pages of %s hold each theme once',
    async (query) => {
      const ids = await publishThemes(getBackend(), ['Theme A', 'Theme B', 'Theme C']);

      const first = (await getBackend().app.inject(`/themes?${query}&limit=2`)).json();
      const second = (
        await getBackend().app.inject(`/themes?${query}&limit=2&cursor=${first.nextCursor}`)
      ).json();

      expect([...first.items, ...second.items].map((theme) => theme.remoteId).sort()).toEqual(ids.sort());
      expect(second.nextCursor).toBeNull();
    },
  );

  test.each([
    ['caf', ['Café Noir']],
    ['  NOIR   cafe\u0301 ', ['Café Noir']],
    ['ＮＯＩＲ', ['Café Noir']],
    ['ночь', ['Ночь 🌙']],
    ['🌙', ['Ночь 🌙']],
    ['noir ночь', []],
    ['%', []],
  ])('q=%j finds %j', async (q, expectedNames) => {
    await publishThemes(getBackend(), ['Café Noir', 'Ночь 🌙']);

    expect(await listThemeNames(getBackend(), { q })).toEqual(expectedNames);
  });

  test.each([
    ['azul', ['Navy', 'Powder', 'Azul Profundo']],
    ['bleu foncé', ['Navy']],
    ['Тёмно-синяя', ['Navy']],
    ['الأزرق', ['Navy', 'Powder']],
    ['شین', ['Azul Profundo']],
    ['oscu', ['Navy', 'Azul Profundo', 'Ink']],
    ['black keyboard theme', ['Ink']],
  ])('the colour words %j find %j', async (q, expectedNames) => {
    const backgrounds = {
      Navy: '#10205a',
      Powder: '#b8d4ff',
      'Azul Profundo': '#0b3d1c',
      Ink: '#000000',
      Paper: '#ffffff',
    };
    for (const [name, value] of Object.entries(backgrounds)) {
      await publishTheme(getBackend(), createUpload({ name, background: { type: 'color', value } }));
    }

    expect(await listThemeNames(getBackend(), { q })).toEqual(expectedNames);
  });

  test('colour and style filters combine', async () => {
    const backgrounds = { Navy: '#10205a', Forest: '#0b3d1c', Powder: '#b8d4ff' };
    for (const [name, value] of Object.entries(backgrounds)) {
      await publishTheme(getBackend(), createUpload({ name, background: { type: 'color', value } }));
    }

    expect(await listThemeNames(getBackend(), { color: 'blue', style: 'dark' })).toEqual(['Navy']);
  });

  test('a second rating replaces the first', async () => {
    const id = await publishTheme(getBackend());
    await rateTheme(getBackend(), id, 'rater@example.com', 4);

    const response = await rateTheme(getBackend(), id, 'rater@example.com', 2);

    expect(response.json()).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  test('totals stay exact under concurrent ratings and replacements', async () => {
    const id = await publishTheme(getBackend());
    const raterCount = 12;

    await Promise.all(
      [1, 5, 3].map((stars) => rateThemeRepeatedly(getBackend(), id, Array(raterCount).fill(stars))),
    );

    let starSum = 0;
    for (let index = 0; index < raterCount; index++) {
      starSum += (
        await sendRequest(getBackend(), `rater-${index}@example.com`, 'GET', `/themes/${id}`)
      ).json().ownStars;
    }
    expect(await readTheme(getBackend(), id)).toMatchObject({
      ratingCount: raterCount,
      ratingAvg: starSum / raterCount,
    });
  });

  test('deleting an account removes its rating from the totals', async () => {
    const id = await publishTheme(getBackend());
    await rateThemeRepeatedly(getBackend(), id, [1, 5]);
    const { user } = await getBackend().signIn('rater-0@example.com');

    await getBackend().dependencies.repositories.accounts.deleteAccount(user.id);

    expect(await readTheme(getBackend(), id)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test.each([0, 6, 2.5])('stars=%d is a 400', async (stars) => {
    const id = await publishTheme(getBackend());

    expect((await rateTheme(getBackend(), id, 'rater@example.com', stars)).statusCode).toBe(400);
  });

  test('rating without a session is a 401', async () => {
    const id = await publishTheme(getBackend());

    const response = await sendRequest(getBackend(), null, 'PUT', `/themes/${id}/rating`, { stars: 5 });

    expect(response.statusCode).toBe(401);
  });

  test('a download returns the theme file without a session', async () => {
    const id = await publishTheme(getBackend());

    const response = await getBackend().app.inject(`/themes/${id}/download`);

    expect(response.json()).toEqual({ ...createUpload(), version: 1, remoteId: id, imageUrl: null });
  });

  test('downloads count once per client address', async () => {
    const id = await publishTheme(getBackend());

    await Promise.all(
      ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'].map((remoteAddress) =>
        getBackend().app.inject({ url: `/themes/${id}/download`, remoteAddress }),
      ),
    );

    expect((await readTheme(getBackend(), id)).downloads).toBe(2);
  });

  test('a report without a body is filed', async () => {
    const id = await publishTheme(getBackend());

    await sendRequest(getBackend(), null, 'POST', `/themes/${id}/report`);

    expect(await getBackend().dependencies.repositories.themeFeedback.listReports(1)).toMatchObject([
      { themeId: id, reason: 'other' },
    ]);
  });
});
