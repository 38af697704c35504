import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { setUpTestBackend, STORAGE_KINDS } from '../../test-support/test-backend';
import {
  createUpload,
  listThemeNames,
  sendRequest,
  shareTheme,
  submitTheme,
} from '../test-support/theme-requests';
import { SHARE_LIMIT } from './share-routes';

describe.each(STORAGE_KINDS)('share routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);

  function revokeLink(remoteId: string, token: string) {
    const headers = { authorization: `Bearer ${token}` };
    return getBackend().app.inject({ method: 'DELETE', url: `/shares/${remoteId}`, headers });
  }

  test('a link holds 128 random bits', async () => {
    const { url } = await shareTheme(getBackend());

    expect(url).toMatch(/^https:\/\/api\.example\.com\/s\/[0-9a-f]{32}$/);
  });

  async function shareWithKey(key: string, payload = createUpload()) {
    const headers = { 'idempotency-key': key };
    return (await getBackend().app.inject({ method: 'POST', url: '/shares', headers, payload })).json();
  }

  test('a repeated share returns the same link and revoke token', async () => {
    const key = randomUUID();
    const link = await shareWithKey(key);

    expect(await shareWithKey(key)).toEqual(link);
  });

  test('the same key with a changed theme gives a new link', async () => {
    const key = randomUUID();
    const { url } = await shareWithKey(key);

    expect((await shareWithKey(key, createUpload({ name: 'Dawn' }))).url).not.toBe(url);
  });

  test('the same theme without a key gives a new link', async () => {
    const { url } = await shareTheme(getBackend());

    expect((await shareTheme(getBackend())).url).not.toBe(url);
  });

  test('a shared theme can be downloaded without a session', async () => {
    const { remoteId } = await shareTheme(getBackend());

    expect((await getBackend().app.inject(`/themes/${remoteId}/download`)).json()).toMatchObject(
      createUpload(),
    );
  });

  test.each([{}, { q: 'dusk' }])('a shared theme is not listed for query %o', async (query) => {
    await shareTheme(getBackend());

    expect(await listThemeNames(getBackend(), query)).toEqual([]);
  });

  test('the page links to the app', async () => {
    const { remoteId } = await shareTheme(getBackend());

    expect((await getBackend().app.inject(`/s/${remoteId}`)).body).toContain(
      `href="keyloom://s/${remoteId}"`,
    );
  });

  test.each(['.', '/', ').', '%20thanks'])('a link that ends in %j leads to its page', async (suffix) => {
    const { remoteId, url } = await shareTheme(getBackend());

    expect((await getBackend().app.inject(`/s/${remoteId}${suffix}`)).headers.location).toBe(url);
  });

  test.each(['/s/', '/s/…', `/s/${'a'.repeat(200)}`])('the damaged link %s gets a page', async (url) => {
    const response = await getBackend().app.inject(url);

    expect(response.body).toContain('<h1>This theme is no longer available</h1>');
  });

  test("the page is in the first of the browser's languages that has a translation", async () => {
    const { remoteId } = await shareTheme(getBackend());
    const headers = { 'accept-language': 'de-DE, es-MX;q=0.9, en;q=0.8' };

    const response = await getBackend().app.inject({ url: `/s/${remoteId}`, headers });

    expect(response.body).toContain('Abrir en Keyloom');
  });

  test('markup in a name stays text on the page', async () => {
    const { remoteId } = await shareTheme(getBackend(), createUpload({ name: '"><b>Bold</b> & co' }));

    const { body } = await getBackend().app.inject(`/s/${remoteId}`);

    expect(body).toContain('&#34;&#62;&#60;b&#62;Bold&#60;/b&#62; &#38; co');
    expect(body).not.toContain('<b>');
  });

  test('a pending theme has no page', async () => {
    const id = await submitTheme(getBackend());

    expect((await getBackend().app.inject(`/s/${id}`)).statusCode).toBe(404);
  });

  test('revoking a link removes its page, its download and its cached preview', async () => {
    const { remoteId, revokeToken } = await shareTheme(getBackend());
    await getBackend().app.inject(`/p/${remoteId}.png`);

    await revokeLink(remoteId, revokeToken);

    for (const url of [`/s/${remoteId}`, `/themes/${remoteId}/download`, `/p/${remoteId}.png`]) {
      expect((await getBackend().app.inject(url)).statusCode, url).toBe(404);
    }
  });

  test("another link's token does not revoke a link", async () => {
    const [link, otherLink] = [await shareTheme(getBackend()), await shareTheme(getBackend())];

    await revokeLink(link.remoteId, otherLink.revokeToken);

    expect((await getBackend().app.inject(`/s/${link.remoteId}`)).statusCode).toBe(200);
  });

  test('sharing is rate-limited', async () => {
    for (let index = 0; index < SHARE_LIMIT.maxRequests; index++) await shareTheme(getBackend());

    expect((await sendRequest(getBackend(), null, 'POST', '/shares', createUpload())).statusCode).toBe(429);
  });
});
