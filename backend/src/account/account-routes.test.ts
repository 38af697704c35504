import { describe, expect, test } from 'vitest';

import { MODERATOR_EMAIL, setUpTestBackend, STORAGE_KINDS } from '../test-support/test-backend';
import { SESSION_LIFETIME_MS } from './sessions';

describe.each(STORAGE_KINDS)('account routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);
  const getAccount = (headers: Record<string, string>) =>
    getBackend().app.inject({ url: '/account', headers });
  const updateDisplayName = (headers: Record<string, string>, displayName: string) =>
    getBackend().app.inject({ method: 'PATCH', url: '/account', headers, payload: { displayName } });

  test('the default display name is not derived from the email', async () => {
    const { headers } = await getBackend().signIn('writer@example.com');

    expect((await getAccount(headers)).json().displayName).toMatch(/^Creator \d{4}$/);
  });

  test('only a configured email is a moderator', async () => {
    const moderator = await getBackend().signIn(MODERATOR_EMAIL);
    const writer = await getBackend().signIn('writer@example.com');

    expect((await getAccount(moderator.headers)).json().isModerator).toBe(true);
    expect((await getAccount(writer.headers)).json().isModerator).toBe(false);
  });

  test('a display name with SQL syntax is stored as trimmed text', async () => {
    const { headers } = await getBackend().signIn('writer@example.com');

    await updateDisplayName(headers, "  '); DROP TABLE users; -- ");

    expect((await getAccount(headers)).json().displayName).toBe("'); DROP TABLE users; --");
  });

  test('a display name change leaves other accounts unchanged', async () => {
    const writer = await getBackend().signIn('writer@example.com');
    const reader = await getBackend().signIn('reader@example.com');

    await updateDisplayName(writer.headers, 'Writer');

    expect((await getAccount(reader.headers)).json()).toEqual(reader.user);
  });

  test.each([' ', 'x'.repeat(31), 'two\nlines', 'null\u0000byte'])(
    'display name %j is refused',
    async (name) => {
      const { headers } = await getBackend().signIn('writer@example.com');

      const response = await updateDisplayName(headers, name);

      expect(response.statusCode).toBe(400);
      expect(response.json()).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining('displayName'),
      });
    },
  );

  test('sign-out ends only the current session', async () => {
    const phone = await getBackend().signIn('writer@example.com');
    const tablet = await getBackend().signIn('writer@example.com');

    await getBackend().app.inject({ method: 'DELETE', url: '/auth/session', headers: phone.headers });

    expect((await getAccount(phone.headers)).statusCode).toBe(401);
    expect((await getAccount(tablet.headers)).statusCode).toBe(200);
  });

  test('a session expires', async () => {
    const { headers } = await getBackend().signIn('writer@example.com');

    getBackend().advanceTime(SESSION_LIFETIME_MS);

    expect((await getAccount(headers)).statusCode).toBe(401);
  });

  test('account deletion ends every session of the account', async () => {
    const phone = await getBackend().signIn('writer@example.com');
    const tablet = await getBackend().signIn('writer@example.com');

    await getBackend().app.inject({ method: 'DELETE', url: '/account', headers: phone.headers });

    expect((await getAccount(tablet.headers)).statusCode).toBe(401);
  });

  test('a sign-in after account deletion creates a new account', async () => {
    const { headers, user } = await getBackend().signIn('writer@example.com');
    await getBackend().app.inject({ method: 'DELETE', url: '/account', headers });

    const newSession = await getBackend().signIn('writer@example.com');

    expect(newSession.user.id).not.toBe(user.id);
  });

  function deleteAccount(userId: string, headers: { authorization: string }) {
    return getBackend().app.inject({ method: 'DELETE', url: '/account', query: { userId }, headers });
  }

  test('a repeated deletion of the same userId succeeds', async () => {
    const { headers, user } = await getBackend().signIn('writer@example.com');
    await deleteAccount(user.id, headers);

    expect((await deleteAccount(user.id, headers)).statusCode).toBe(204);
  });

  test('an expired session cannot delete its account', async () => {
    const { headers, user } = await getBackend().signIn('writer@example.com');
    getBackend().advanceTime(SESSION_LIFETIME_MS);

    expect((await deleteAccount(user.id, headers)).statusCode).toBe(401);
  });

  test("a deletion of another account's userId deletes neither account", async () => {
    const writer = await getBackend().signIn('writer@example.com');
    const reader = await getBackend().signIn('reader@example.com');

    expect((await deleteAccount(reader.user.id, writer.headers)).statusCode).toBe(403);
    expect((await getAccount(writer.headers)).statusCode).toBe(200);
    expect((await getAccount(reader.headers)).statusCode).toBe(200);
  });
});
