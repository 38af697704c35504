import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { MODERATOR_EMAIL, setUpTestBackend, STORAGE_KINDS } from '../../test-support/test-backend';
import {
  CREATOR_EMAIL,
  createImage,
  createPhotoUpload,
  createUpload,
  listThemeNames,
  publishTheme,
  rateTheme,
  sendRequest,
  submitTheme,
} from '../test-support/theme-requests';

describe.each(STORAGE_KINDS)('publishing routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);

  test('a submitted theme is pending and unlisted', async () => {
    const response = await sendRequest(getBackend(), CREATOR_EMAIL, 'POST', '/themes', createUpload());

    expect(response.json()).toMatchObject({ status: 'pending' });
    expect(await listThemeNames(getBackend())).toEqual([]);
  });

  test('publishing without a session is a 401', async () => {
    expect((await sendRequest(getBackend(), null, 'POST', '/themes', createUpload())).statusCode).toBe(401);
  });

  test.each([
    ['an idempotency key', { 'idempotency-key': randomUUID() }],
    ['no idempotency key', {}],
  ])('concurrent repeats with %s store one theme', async (_description, keyHeaders) => {
    const headers = { ...(await getBackend().signIn(CREATOR_EMAIL)).headers, ...keyHeaders };
    const payload = createPhotoUpload(await createImage().jpeg().toBuffer());

    const responses = await Promise.all(
      [1, 2, 3].map(() => getBackend().app.inject({ method: 'POST', url: '/themes', headers, payload })),
    );

    const { items } = (await sendRequest(getBackend(), CREATOR_EMAIL, 'GET', '/submissions')).json();
    expect(responses.map((response) => response.json())).toEqual([items[0], items[0], items[0]]);
    expect(items).toHaveLength(1);
  });

  test.each([
    ['name', { name: 'ab' }],
    ['keyColor', { keyColor: 'red' }],
    ['keyOpacity', { keyOpacity: 101 }],
    ['imageBase64', { imageBase64: 'AAAA' }],
  ])('an invalid %s is a 400 that names it', async (field, overrides) => {
    const response = await sendRequest(
      getBackend(),
      CREATOR_EMAIL,
      'POST',
      '/themes',
      createUpload(overrides),
    );

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(field);
  });

  test.each([
    [null, 404],
    ['stranger@example.com', 404],
    [CREATOR_EMAIL, 200],
    [MODERATOR_EMAIL, 200],
  ])('every route of a pending theme answers %s with %d', async (email, expectedStatus) => {
    const id = await submitTheme(getBackend(), createPhotoUpload(await createImage().jpeg().toBuffer()));

    for (const url of [`/themes/${id}`, `/themes/${id}/download`, `/themes/${id}/image`, `/p/${id}.png`]) {
      expect((await sendRequest(getBackend(), email, 'GET', url)).statusCode, url).toBe(expectedStatus);
    }
  });

  test('a pending theme cannot be rated', async () => {
    const id = await submitTheme(getBackend());

    expect((await rateTheme(getBackend(), id, CREATOR_EMAIL, 5)).statusCode).toBe(409);
  });

  test('a withdrawn theme leaves the search results', async () => {
    const id = await publishTheme(getBackend());
    await rateTheme(getBackend(), id, 'rater@example.com', 5);

    await sendRequest(getBackend(), CREATOR_EMAIL, 'DELETE', `/themes/${id}`);

    expect(await listThemeNames(getBackend(), { q: 'dusk' })).toEqual([]);
  });

  test('only the creator can withdraw a theme', async () => {
    const id = await publishTheme(getBackend());

    const response = await sendRequest(getBackend(), 'stranger@example.com', 'DELETE', `/themes/${id}`);

    expect(response.statusCode).toBe(403);
  });

  test('deleting an account deletes its themes', async () => {
    const id = await publishTheme(getBackend());
    await rateTheme(getBackend(), id, CREATOR_EMAIL, 5);
    const { user } = await getBackend().signIn(CREATOR_EMAIL);

    await getBackend().dependencies.repositories.accounts.deleteAccount(user.id);

    expect(await listThemeNames(getBackend())).toEqual([]);
  });
});
