import { waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/test-support/test-device';

import { createJsonResponse, createSession, launchConnection } from './test-support/test-connection';

const VALID_TOKEN = 'valid';

/** Launches signed in as `writer`, with a token that the server no longer accepts. */
async function launchWithExpiredSession() {
  const device = await createTestDevice({
    fetch: async (_url, init) =>
      createJsonResponse(
        new Headers(init?.headers).get('authorization') === `Bearer ${VALID_TOKEN}` ? 200 : 401,
      ),
  });
  const app = await launchConnection(device);
  await app.sessions.saveSession(createSession('writer', 'expired'));
  const waitForSignIn = () => waitFor(() => expect(app.openSignIn).toHaveBeenCalled());
  return { ...app, device, waitForSignIn };
}

test('a 401 opens Sign-in once, and each request resumes afterwards', async () => {
  const app = await launchWithExpiredSession();
  const results = Promise.all(['/account', '/support'].map((path) => app.api.sendRequest({ path })));
  await app.waitForSignIn();

  await app.closeSignIn(createSession('writer', VALID_TOKEN));

  await expect(results).resolves.toHaveLength(2);
  expect(app.openSignIn).toHaveBeenCalledTimes(1);
});

test('closing Sign-in fails the request with its 401', async () => {
  const app = await launchWithExpiredSession();
  const result = app.api.sendRequest({ path: '/account' });
  await app.waitForSignIn();

  await app.closeSignIn();

  await expect(result).rejects.toMatchObject({ status: 401 });
});

test("one account's request is not resumed as another account", async () => {
  const app = await launchWithExpiredSession();
  const result = app.api.sendRequest({ method: 'DELETE', path: '/account' });
  await app.waitForSignIn();

  await app.closeSignIn(createSession('reader', VALID_TOKEN));

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(app.device.getCalls('fetch')).toHaveLength(1);
});
