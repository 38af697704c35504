import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  getSignInCode,
  listRoutes,
  requestCode,
  submitSupportRequest,
  verifyCode,
} from './test-support/requests';
import { createTestBackend, type TestBackend } from './test-support/test-backend';

describe('authorization', () => {
  test.each([
    ['GET', '/account'],
    ['PATCH', '/account'],
    ['DELETE', '/account'],
    ['DELETE', '/auth/session'],
    ['GET', '/support'],
  ] as const)('%s %s refuses a request without a token', async (method, url) => {
    const response = await createTestBackend().app.inject({ method, url });

    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
  });

  test('a route with optional sign-in refuses an unknown token', async () => {
    const headers = { authorization: 'Bearer unknown' };

    expect((await submitSupportRequest(createTestBackend().app, { headers })).statusCode).toBe(401);
  });

  test('every moderation route refuses signed-out clients and ordinary users', async () => {
    const backend = createTestBackend();
    const { headers } = await backend.signIn('writer@example.com');
    const routes = (await listRoutes(backend.app)).filter(({ path }) => path.startsWith('/moderation/'));

    expect(routes.length).toBeGreaterThan(0);
    for (const { method, path } of routes) {
      const url = path.replace('{id}', randomUUID());
      expect((await backend.app.inject({ method, url })).statusCode, path).toBe(401);
      expect((await backend.app.inject({ method, url, headers })).statusCode, path).toBe(403);
    }
  });

  test('the production app has no development route', async () => {
    const routes = await listRoutes(createTestBackend().app);

    expect(routes.filter(({ path }) => path.startsWith('/dev/'))).toEqual([]);
  });
});

describe('malformed requests', () => {
  test.each([
    [
      'an oversized body',
      JSON.stringify({ topic: 'a', message: 'x'.repeat(1_000_000) }),
      413,
      'payload_too_large',
    ],
    ['truncated JSON', '{"topic":', 400, 'invalid_request'],
    ['an empty body', '', 400, 'invalid_request'],
    ['a JSON array', '[]', 400, 'invalid_request'],
    ['deeply nested JSON', '['.repeat(20_000) + ']'.repeat(20_000), 400, 'invalid_request'],
    ['a __proto__ key', '{"__proto__":{},"topic":"a","message":"b"}', 400, 'invalid_request'],
    ['a null character', '{"topic":"a","message":"b\\u0000"}', 400, 'invalid_request'],
    ['a lone surrogate', '{"topic":"a","message":"b\\ud83d"}', 400, 'invalid_request'],
    ['a line break in the topic', '{"topic":"a\\r\\nb","message":"c"}', 400, 'invalid_request'],
  ])('%s is refused', async (_description, payload, expectedStatus, expectedCode) => {
    const headers = { 'content-type': 'application/json' };

    const response = await submitSupportRequest(createTestBackend().app, { headers, payload });

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ code: expectedCode, message: expect.any(String) });
  });

  test('an unsupported content type gets a 415', async () => {
    const options = { headers: { 'content-type': 'application/xml' }, payload: '<topic/>' };

    expect((await submitSupportRequest(createTestBackend().app, options)).statusCode).toBe(415);
  });

  test.each([
    ['/unknown', 404],
    ['/moderation/support/%E0%A4', 400],
    [`/themes/${'x'.repeat(101)}`, 414],
  ])('path %s gets a %i in the error format', async (url, expectedStatus) => {
    const response = await createTestBackend().app.inject(url);

    expect(response.statusCode).toBe(expectedStatus);
    expect(Object.keys(response.json())).toEqual(['code', 'message']);
  });
});

describe('logs', () => {
  function createLoggingBackend(): TestBackend & { getLog(): string } {
    const lines: string[] = [];
    const backend = createTestBackend({
      logOptions: { level: 'debug', stream: { write: (line) => lines.push(line) } },
    });
    return { ...backend, getLog: () => lines.join('') };
  }

  test('hold no code, token, email, query string or message text', async () => {
    const { app, sentMail, getLog } = createLoggingBackend();
    await requestCode(app, 'writer@example.com');
    const code = getSignInCode(sentMail[0]);
    const { token } = (await verifyCode(app, 'writer@example.com', code)).json();
    await submitSupportRequest(app, {
      url: '/support?q=zorblax',
      headers: { authorization: `Bearer ${token}` },
      payload: { topic: 'typing', message: 'zorblax' },
    });
    await app.inject('/unknown?q=zorblax');

    expect(getLog()).toContain('"route":"/support"');
    expect(getLog()).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)|${token}|writer@|zorblax`));
  });

  test("an unexpected error's message reaches neither the log nor the client", async () => {
    const { app, dependencies, getLog } = createLoggingBackend();
    dependencies.repositories.support.insertRequest = () =>
      Promise.reject(new Error('row (zorblax) is invalid'));

    const response = await submitSupportRequest(app);

    expect(response.json().code).toBe('internal_error');
    expect(getLog()).toContain('request failed');
    expect(getLog() + response.body).not.toContain('zorblax');
  });
});
