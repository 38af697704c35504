import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { z } from 'zod';

import { createTestDevice } from '@/test-support/test-device';

import { ApiError } from './api-error';
import type { QueueHandler } from './queue-handler';
import { QUEUE_STORE } from './queue-store';
import { INITIAL_RETRY_DELAY_MS } from './retry-delay';
import { createJsonResponse, createSession, launchConnection } from './test-support/test-connection';

const RATING = { themeId: 'dusk', stars: 4 };

const handler: QueueHandler<typeof RATING> = {
  type: 'rating',
  payloadSchema: z.object({ themeId: z.string(), stars: z.number() }),
  getSubject: ({ themeId }) => themeId,
  send: (body, api) => api.sendRequest({ method: 'PUT', path: '/rating', body }),
  handleDrop: jest.fn(),
};

/** The server's writes by idempotency key. */
let appliedWrites: Map<string | null, { authorization: string | null; body: unknown }>;
const fetch = jest.fn();
let device: SimulatedDevice;

async function applyWrite(_url: string, init: RequestInit): Promise<Response> {
  const headers = new Headers(init.headers);
  const write = { authorization: headers.get('authorization'), body: JSON.parse(init.body as string) };
  appliedWrites.set(headers.get('idempotency-key'), write);
  return createJsonResponse(200);
}

beforeEach(async () => {
  appliedWrites = new Map();
  jest.mocked(handler.handleDrop).mockReset();
  fetch.mockReset().mockImplementation(applyWrite);
  device = await createTestDevice({ fetch });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => jest.useRealTimers());

const settleRequests = () => jest.advanceTimersByTimeAsync(0);
const getAppliedBodies = () => [...appliedWrites.values()].map(({ body }) => body);

async function setOnline(isOnline: boolean): Promise<void> {
  device.state.setState({ isOnline });
  await settleRequests();
}

async function launchApp() {
  const app = await launchConnection(device, [handler]);
  const stopQueue = app.queue.start();
  await settleRequests();
  return { ...app, stopQueue, getItems: () => app.stores.getStore(QUEUE_STORE).getState() };
}

async function launchAndEnqueue(...ratings: (typeof RATING)[]) {
  const app = await launchApp();
  await app.sessions.saveSession(createSession('writer'));
  await settleRequests();
  for (const rating of ratings) await app.queue.enqueue(handler, rating);
  await settleRequests();
  return app;
}

test('an item queued offline is sent when the network returns', async () => {
  await setOnline(false);
  const app = await launchAndEnqueue(RATING);

  await setOnline(true);

  expect(getAppliedBodies()).toEqual([RATING]);
  expect(app.getItems()).toEqual([]);
});

test('an item survives a restart and is sent once', async () => {
  await setOnline(false);
  (await launchAndEnqueue(RATING)).stopQueue();
  await setOnline(true);

  (await launchApp()).stopQueue();
  await launchApp();

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(getAppliedBodies()).toEqual([RATING]);
});

test('an item whose response was lost is repeated after a restart with the same idempotency key', async () => {
  fetch.mockImplementationOnce((url, init) =>
    applyWrite(url, init).then(() => Promise.reject(new Error('Reset'))),
  );
  (await launchAndEnqueue(RATING)).stopQueue();

  await launchApp();

  expect(fetch).toHaveBeenCalledTimes(2);
  expect([...appliedWrites.keys()]).toEqual([expect.any(String)]);
});

test('a newer item replaces a queued one with the same subject', async () => {
  await setOnline(false);
  await launchAndEnqueue(RATING, { ...RATING, stars: 2 });

  await setOnline(true);

  expect(getAppliedBodies()).toEqual([{ ...RATING, stars: 2 }]);
});

test("one account's item waits while another account is signed in", async () => {
  await setOnline(false);
  const { sessions } = await launchAndEnqueue(RATING);
  await sessions.saveSession(createSession('reader'));
  await setOnline(true);
  expect(fetch).not.toHaveBeenCalled();

  await sessions.saveSession(createSession('writer'));
  await settleRequests();

  expect([...appliedWrites.values()]).toMatchObject([{ authorization: 'Bearer token-of-writer' }]);
});

test('server errors are retried with growing delays', async () => {
  const attemptTimes: number[] = [];
  jest.spyOn(Math, 'random').mockReturnValue(1);
  fetch.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    return createJsonResponse(503);
  });
  await launchAndEnqueue(RATING);

  await jest.advanceTimersByTimeAsync(7 * INITIAL_RETRY_DELAY_MS);

  expect(attemptTimes.map((time) => (time - attemptTimes[0]) / INITIAL_RETRY_DELAY_MS)).toEqual([0, 1, 3, 7]);
});

test('a 429 is retried only after its Retry-After', async () => {
  fetch.mockResolvedValueOnce(createJsonResponse(429, {}, { 'retry-after': '60' }));
  await launchAndEnqueue(RATING);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(getAppliedBodies()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(getAppliedBodies()).toEqual([RATING]);
});

test('a failing item does not block a later one', async () => {
  await setOnline(false);
  await launchAndEnqueue(RATING, { themeId: 'aurora', stars: 5 });
  fetch.mockResolvedValueOnce(createJsonResponse(500));

  await setOnline(true);

  expect(getAppliedBodies()).toEqual([{ themeId: 'aurora', stars: 5 }]);
});

test('a refused item is dropped and its handler receives the error', async () => {
  fetch.mockResolvedValue(createJsonResponse(404, { code: 'not_found', message: 'Unknown theme' }));

  const app = await launchAndEnqueue(RATING);

  const expectedError = expect.objectContaining({ code: 'not_found' });
  expect(handler.handleDrop).toHaveBeenCalledWith(RATING, expectedError, expect.anything());
  expect(app.getItems()).toEqual([]);
});

test('a 401 opens Sign-in, and the item is sent afterwards', async () => {
  fetch.mockResolvedValueOnce(createJsonResponse(401));
  const app = await launchAndEnqueue(RATING);
  expect(app.openSignIn).toHaveBeenCalledTimes(1);

  await app.closeSignIn(createSession('writer', 'renewed'));
  await settleRequests();

  expect([...appliedWrites.values()]).toMatchObject([{ authorization: 'Bearer renewed' }]);
});

test('nothing is queued when the user declines to sign in', async () => {
  const app = await launchApp();
  const isQueued = app.queue.enqueue(handler, RATING);

  await app.closeSignIn();

  expect(await isQueued).toBe(false);
  expect(app.getItems()).toEqual([]);
});

test('an item that cannot be saved is reported and not sent', async () => {
  const { queue } = await launchAndEnqueue();
  device.state.setState({ isStorageFull: true });

  expect(await queue.enqueue(handler, RATING)).toBe(false);
  await settleRequests();

  expect(fetch).not.toHaveBeenCalled();
});

test('a cancelled item is not sent', async () => {
  await setOnline(false);
  const { queue } = await launchAndEnqueue(RATING);

  await queue.cancel(handler, RATING.themeId);
  await setOnline(true);

  expect(fetch).not.toHaveBeenCalled();
});

test("a deleted account's items are dropped", async () => {
  await setOnline(false);
  const app = await launchAndEnqueue(RATING);

  await app.queue.dropUserItems('writer');

  expect(handler.handleDrop).toHaveBeenCalledWith(RATING, null, expect.anything());
  expect(app.getItems()).toEqual([]);
});

describe('while signed out', () => {
  async function launchAndEnqueueOffline() {
    await setOnline(false);
    const app = await launchApp();
    await app.queue.enqueue(handler, RATING);
    return app;
  }

  test('an item is queued offline without opening Sign-in', async () => {
    const app = await launchAndEnqueueOffline();

    expect(app.getItems()).toMatchObject([{ userId: null, payload: RATING }]);
    expect(app.openSignIn).not.toHaveBeenCalled();
  });

  test('Sign-in opens only the first time that the network returns', async () => {
    const app = await launchAndEnqueueOffline();

    await setOnline(true);
    await app.closeSignIn();
    await setOnline(false);
    await setOnline(true);

    expect(app.openSignIn).toHaveBeenCalledTimes(1);
  });

  test('a queued item is sent as the account that signs in after a restart', async () => {
    (await launchAndEnqueueOffline()).stopQueue();
    await setOnline(true);
    const app = await launchApp();

    await app.closeSignIn(createSession('writer'));
    await settleRequests();

    expect([...appliedWrites.values()]).toEqual([{ authorization: 'Bearer token-of-writer', body: RATING }]);
  });

  test("a queued item replaces the account's older item for its subject", async () => {
    await setOnline(false);
    const app = await launchAndEnqueue({ ...RATING, stars: 1 });
    await app.sessions.removeSession('token-of-writer');
    await app.queue.enqueue(handler, RATING);
    await setOnline(true);

    await app.closeSignIn(createSession('writer'));
    await settleRequests();

    expect(getAppliedBodies()).toEqual([RATING]);
  });

  test('an item stays queued when Sign-in could not reach the server', async () => {
    const app = await launchApp();
    const enqueuing = app.queue.enqueue(handler, RATING);

    app.signInPrompt.recordOutcome(new ApiError('offline', 'Timeout'));
    await app.closeSignIn();

    expect(await enqueuing).toBe(true);
  });
});
