import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { createSession, launchConnection } from './test-support/test-connection';

test('a session survives a restart', async () => {
  const device = await createTestDevice();
  await (await launchConnection(device)).sessions.saveSession(createSession('writer'));

  const { sessions } = await launchConnection(device);

  expect(sessions.getSession()).toEqual(createSession('writer'));
});

test('the token is not in key-value storage', async () => {
  const { sessions, services } = await launchConnection(await createTestDevice());

  await sessions.saveSession(createSession('writer', 'secret'));

  expect(JSON.stringify(await services.keyValueStorage.readAll())).not.toContain('secret');
});

test('removing a replaced token keeps the newer session', async () => {
  const { sessions } = await launchConnection(await createTestDevice());
  await sessions.saveSession(createSession('writer', 'newer'));

  await sessions.removeSession('older');

  expect(sessions.getSession()?.token).toBe('newer');
});

test('an unreadable session is kept aside and reported', async () => {
  const device = await createTestDevice();
  const { secureStorage } = createTestAppServices(device);
  await secureStorage.write('session', '{"version":2}');

  const { sessions, stores } = await launchConnection(device);

  expect(sessions.getSession()).toBeNull();
  expect(await secureStorage.read('session.unreadable')).toBe('{"version":2}');
  expect(stores.problems.getState().latest).toBe('unreadable');
});
