import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { beforeAll, describe, expect, test } from 'vitest';

import { createPostgresRepositories } from './database/postgres-repositories';
import { DAY_MS } from './durations';
import { encodeCursor } from './http/pagination';
import { listRoutes, submitSupportRequest } from './test-support/requests';
import { createTestBackend, MODERATOR_EMAIL, type TestBackend } from './test-support/test-backend';
import { createTestDatabase } from './test-support/test-database';
import {
  createImage,
  createPhotoUpload,
  createUpload,
  publishTheme,
} from './themes/test-support/theme-requests';

const SEED = 20_270_110;
const RUN_COUNT = 60;

type Fields = Record<string, unknown>;
type Sample = { params?: Fields; query?: Fields; headers?: Fields; body?: Fields };

const UPLOAD = {
  ...createPhotoUpload(await createImage().jpeg().toBuffer()),
  design: { kind: 'dots', colors: ['#000000', '#111111', '#222222'], seed: 1 },
};
const DIAGNOSTICS = {
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '18.1',
  interfaceLanguage: 'en',
  activeLanguages: ['en'],
  isKeyboardEnabled: true,
  isKeyboardSelected: true,
  hasFullAccess: false,
  enabledFeatures: ['swipe'],
};
/** Answers in HTML, without an error message. */
const PAGE_ROUTE = 'GET /s/{*}';
const KEY = { 'idempotency-key': randomUUID() };
const PAGINATION = { cursor: '', limit: 10 };

/** Well-formed input for every route that takes any. An `id` parameter is filled in with a stored record's. */
const SAMPLES: Record<string, Sample> = {
  'POST /auth/code': { body: { email: 'writer@example.com', language: 'ar' } },
  'POST /auth/verify': { body: { email: 'writer@example.com', code: '048213' } },
  'PATCH /account': { body: { displayName: 'Ana' } },
  'DELETE /account': { query: { userId: randomUUID() } },
  'POST /support': { headers: KEY, body: { topic: 'typing', message: 'Hello', diagnostics: DIAGNOSTICS } },
  'GET /support': { query: PAGINATION },
  'GET /moderation/support': { query: { ...PAGINATION, status: 'open' } },
  'GET /moderation/support/{id}': {},
  'PATCH /moderation/support/{id}': { body: { status: 'closed' } },
  'POST /moderation/support/{id}/replies': { headers: KEY, body: { message: 'Hello' } },
  'GET /languages/{code}': { params: { code: 'cy' } },
  'GET /themes': { query: { ...PAGINATION, sort: 'top', q: 'dusk', color: 'blue', style: 'pattern' } },
  'POST /themes': { headers: KEY, body: UPLOAD },
  'GET /themes/{id}': {},
  'DELETE /themes/{id}': {},
  'GET /themes/{id}/download': {},
  'GET /themes/{id}/image': {},
  'PUT /themes/{id}/rating': { body: { stars: 4 } },
  'POST /themes/{id}/report': { body: { reason: 'other', details: 'Hello' } },
  'GET /p/{id}.png': {},
  'POST /shares': { headers: KEY, body: UPLOAD },
  'DELETE /shares/{id}': {},
  [PAGE_ROUTE]: { params: { '*': 'dusk' } },
  'POST /moderation/themes/{id}/accept': {},
  'POST /moderation/themes/{id}/reject': { body: { reason: 'Unreadable' } },
  'DELETE /moderation/themes/{id}/reports': {},
  'GET /stickers-gifs': { query: { ...PAGINATION, q: 'cat', language: 'es', type: 'gif' } },
  'GET /stickers-gifs/{variant}/{id}.{extension}': { params: { variant: 'preview', extension: 'gif' } },
};
const ROUTES_WITHOUT_INPUT = [
  'GET /health',
  'DELETE /auth/session',
  'GET /account',
  'GET /languages',
  'GET /submissions',
  'GET /moderation/themes',
  'GET /moderation/reports',
];

/** Values that no field accepts, by request part. The router refuses a longer path parameter with a 414. */
const INVALID_VALUES: Record<string, unknown[]> = {
  params: ['x'.repeat(70), '\u0000'],
  query: ['x'.repeat(5_000), '\u0000'],
  headers: ['x'.repeat(5_000)],
  body: ['x'.repeat(5_000), '\u0000', 'x\ud800', 1e308, null, { nested: [] }],
};

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(
      'a',
      ' ',
      '\u0000',
      '\ud800',
      '\udfff',
      '\r\n',
      '%',
      '\\',
      "'",
      '../',
      '#',
      'ﷺ',
      '\u202e',
    ),
  ),
  maxLength: 12,
});
const numberArbitrary = fc.oneof(fc.double(), fc.constantFrom(-1, 0, 2 ** 31, 2 ** 53, 1e308));
const valueArbitrary = fc.oneof(
  { weight: 3, arbitrary: textArbitrary },
  numberArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '__proto__', 'constructor'),
  fc
    .oneof(
      textArbitrary,
      numberArbitrary,
      fc.record({ topRank: numberArbitrary, listingOrder: numberArbitrary }),
    )
    .map(encodeCursor),
);

/** The key path of every value below `value`. */
function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(sample: Sample, path: string[], value: unknown): Sample {
  const copy = structuredClone(sample);
  const parent = path.slice(0, -1).reduce((fields, key) => fields[key] as Fields, copy as Fields);
  parent[path.at(-1)!] = value;
  return copy;
}

/** A URL or header cannot hold a lone surrogate, so UTF-8 encoding replaces it. */
function encodeValue(value: unknown): string {
  return encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString(),
  );
}

function createRequest(
  route: string,
  { params = {}, query = {}, headers = {}, body }: Sample,
): InjectOptions {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(.+?)\}/g, (_match, name) => encodeValue(params[name]));
  const queryString = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  return {
    method: method as InjectOptions['method'],
    url: `${path}?${queryString.join('&')}`,
    headers: Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, encodeValue(value)])),
    payload: body,
  };
}

test('every route has a sample or takes no input', async () => {
  const routes = (await listRoutes(createTestBackend().app)).map(({ method, path }) => `${method} ${path}`);

  expect(routes.sort()).toEqual([...Object.keys(SAMPLES), ...ROUTES_WITHOUT_INPUT].sort());
});

describe('on PostgreSQL', () => {
  let backend: TestBackend;

  beforeAll(async () => {
    const { database, drop } = await createTestDatabase();
    backend = createTestBackend({ repositories: createPostgresRepositories(database) });
    return () => backend.app.close().then(drop);
  });

  /** Returns the route's field paths, and a function that sends its sample with one field replaced. */
  async function prepareRoute(route: string) {
    const { headers } = await backend.signIn(MODERATOR_EMAIL);
    const id = route.includes('/support')
      ? (await submitSupportRequest(backend.app, { headers })).json().id
      : await publishTheme(backend, createUpload({ name: route.slice(-30) }));
    const { params, ...parts } = SAMPLES[route];
    const sample = { ...parts, params: route.includes('{id}') ? { ...params, id } : params };

    function sendWithField(path: string[], value: unknown) {
      // Starts a new window of every rate limit.
      backend.advanceTime(DAY_MS);
      const request = createRequest(route, replaceField(sample, path, value));
      return backend.app.inject({ ...request, headers: { ...request.headers, ...headers } });
    }
    return { fieldPaths: listFieldPaths(sample).filter((path) => path.length > 1), sendWithField };
  }

  test.each(Object.keys(SAMPLES).filter((route) => route !== PAGE_ROUTE))(
    '%s refuses an invalid value in any field, and names the field',
    async (route) => {
      const { fieldPaths, sendWithField } = await prepareRoute(route);

      for (const path of fieldPaths) {
        for (const value of INVALID_VALUES[path[0]]) {
          const response = await sendWithField(path, value);

          expect.soft(String(response.statusCode), path.join('.')).toMatch(/^4/);
          expect.soft(response.json().message, path.join('.')).toContain(path[1]);
        }
      }
    },
  );

  test.each(Object.keys(SAMPLES))('%s gives no 5xx for any value in a field', async (route) => {
    const { fieldPaths, sendWithField } = await prepareRoute(route);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, async (path, value) => {
        expect((await sendWithField(path, value)).statusCode).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  });
});
