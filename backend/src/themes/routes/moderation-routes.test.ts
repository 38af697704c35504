import { describe, expect, test } from 'vitest';

import { MODERATOR_EMAIL, setUpTestBackend, STORAGE_KINDS } from '../../test-support/test-backend';
import {
  CREATOR_EMAIL,
  createUpload,
  listThemeNames,
  publishTheme,
  sendRequest,
  shareTheme,
  submitTheme,
} from '../test-support/theme-requests';

describe.each(STORAGE_KINDS)('theme moderation routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);

  async function readQueue(name: 'themes' | 'reports') {
    return (await sendRequest(getBackend(), MODERATOR_EMAIL, 'GET', `/moderation/${name}`)).json().items;
  }

  function rejectTheme(id: string, reason = 'The name is offensive.') {
    return sendRequest(getBackend(), MODERATOR_EMAIL, 'POST', `/moderation/themes/${id}/reject`, { reason });
  }

  function reportTheme(id: string, details = '') {
    return sendRequest(getBackend(), null, 'POST', `/themes/${id}/report`, { reason: 'copyright', details });
  }

  test('the queue holds pending themes, oldest first', async () => {
    await submitTheme(getBackend(), createUpload({ name: 'First' }));
    await publishTheme(getBackend(), createUpload({ name: 'Accepted' }));
    await submitTheme(getBackend(), createUpload({ name: 'Second' }));

    expect(await readQueue('themes')).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
  });

  test('a creator cannot accept their own theme', async () => {
    const id = await submitTheme(getBackend());

    const response = await sendRequest(
      getBackend(),
      CREATOR_EMAIL,
      'POST',
      `/moderation/themes/${id}/accept`,
    );

    expect(response.statusCode).toBe(403);
  });

  test('the creator sees the rejection reason', async () => {
    await rejectTheme(await submitTheme(getBackend()), 'The keys are unreadable.');

    const response = await sendRequest(getBackend(), CREATOR_EMAIL, 'GET', '/submissions');

    expect(response.json().items).toMatchObject([
      { status: 'rejected', rejectionReason: 'The keys are unreadable.' },
    ]);
  });

  test('a rejection requires a reason', async () => {
    expect((await rejectTheme(await submitTheme(getBackend()), '  ')).statusCode).toBe(400);
  });

  test('a theme that was shared by link cannot be accepted into the market', async () => {
    const { remoteId } = await shareTheme(getBackend());

    const response = await sendRequest(
      getBackend(),
      MODERATOR_EMAIL,
      'POST',
      `/moderation/themes/${remoteId}/accept`,
    );

    expect(response.statusCode).toBe(409);
  });

  test("a client's repeated reports of a theme count once", async () => {
    const id = await publishTheme(getBackend());

    await reportTheme(id, 'First');
    await reportTheme(id, 'This is my photo.');

    expect(await readQueue('reports')).toMatchObject([
      { remoteId: id, reports: [{ reason: 'copyright', details: 'This is my photo.' }] },
    ]);
  });

  test('dismissing reports keeps the theme listed', async () => {
    const id = await publishTheme(getBackend());
    await reportTheme(id);

    await sendRequest(getBackend(), MODERATOR_EMAIL, 'DELETE', `/moderation/themes/${id}/reports`);

    expect(await readQueue('reports')).toEqual([]);
    expect(await listThemeNames(getBackend())).toEqual(['Dusk']);
  });

  test('a take-down removes a published theme from search', async () => {
    await rejectTheme(await publishTheme(getBackend()));

    expect(await listThemeNames(getBackend(), { q: 'dusk' })).toEqual([]);
  });

  test('a take-down closes a reported link and its reports', async () => {
    const { remoteId } = await shareTheme(getBackend());
    await reportTheme(remoteId);

    await rejectTheme(remoteId);

    expect((await getBackend().app.inject(`/s/${remoteId}`)).statusCode).toBe(404);
    expect(await readQueue('reports')).toEqual([]);
  });
});
