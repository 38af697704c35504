import { randomUUID } from 'node:crypto';

import { IDEMPOTENCY_KEY_HEADER } from '@keyloom/contracts/api';
import type { ThemeUpload } from '@keyloom/contracts/market';
import { type RawBuilder, sql } from 'kysely';

import {
  createImage,
  createPhotoUpload,
  createUpload,
  publishTheme,
  rateTheme,
  sendRequest,
  shareTheme,
} from '../themes/test-support/theme-requests';
import { submitSupportRequest } from './requests';
import { MODERATOR_EMAIL, type TestBackend, type TestSession } from './test-backend';

/** One HTTP write, which is the same on every attempt. */
export interface Write {
  name: string;
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: object;
  /** Returns no row before the write, and one row for each time that it was applied. */
  effectQuery: RawBuilder<unknown>;
  /** The error status of a repeated deletion. */
  repeatStatus?: number;
}

/** What the writes of one workload share, so that they contend for the same rows. */
interface Fixtures {
  backend: TestBackend;
  moderator: TestSession;
  popularThemeIds: string[];
  photoUpload: ThemeUpload;
}

/** `marker` is unique to the write, and valid as a name or a message. */
type WriteFactory = (fixtures: Fixtures, marker: string, index: number) => Promise<Omit<Write, 'name'>>;

const POPULAR_THEME_COUNT = 4;

const signIn = (backend: TestBackend, marker: string) => backend.signIn(`${marker}@example.com`);
const createKeyHeader = () => ({ [IDEMPOTENCY_KEY_HEADER]: randomUUID() });
const createAddressHeader = (index: number) => ({ 'x-forwarded-for': `192.0.2.${index}` });
const selectPhotoThemes = (name: string) =>
  sql`SELECT FROM themes JOIN theme_images ON theme_id = id WHERE name = ${name}`;
const selectIfAbsent = (query: RawBuilder<unknown>) => sql`SELECT WHERE NOT EXISTS (${query})`;

async function submitOwnTheme(backend: TestBackend, marker: string): Promise<string> {
  const response = await sendRequest(backend, `${marker}@example.com`, 'POST', '/themes', createUpload());
  return response.json().remoteId;
}

async function submitOwnRequest(backend: TestBackend, marker: string): Promise<string> {
  const { headers } = await signIn(backend, marker);
  return (await submitSupportRequest(backend.app, { headers })).json().id;
}

async function createReportedTheme(backend: TestBackend): Promise<string> {
  const { remoteId } = await shareTheme(backend);
  await sendRequest(backend, null, 'POST', `/themes/${remoteId}/report`, {});
  return remoteId;
}

/** Every route that changes stored data, except the two that exchange a single-use sign-in code. */
const WRITE_FACTORIES: Record<string, WriteFactory> = {
  publish: async ({ backend, photoUpload }, marker) => ({
    method: 'POST',
    path: '/themes',
    headers: { ...(await signIn(backend, marker)).headers, ...createKeyHeader() },
    body: { ...photoUpload, name: marker },
    effectQuery: selectPhotoThemes(marker),
  }),

  async withdraw({ backend }, marker) {
    const id = await submitOwnTheme(backend, marker);
    return {
      method: 'DELETE',
      path: `/themes/${id}`,
      headers: (await signIn(backend, marker)).headers,
      effectQuery: selectIfAbsent(sql`SELECT FROM themes WHERE id = ${id}`),
      repeatStatus: 404,
    };
  },

  share: async ({ photoUpload }, marker) => ({
    method: 'POST',
    path: '/shares',
    headers: createKeyHeader(),
    body: { ...photoUpload, name: marker },
    effectQuery: selectPhotoThemes(marker),
  }),

  async revoke({ backend }) {
    const { remoteId, revokeToken } = await shareTheme(backend);
    return {
      method: 'DELETE',
      path: `/shares/${remoteId}`,
      headers: { authorization: `Bearer ${revokeToken}` },
      effectQuery: selectIfAbsent(sql`SELECT FROM themes WHERE id = ${remoteId}`),
      repeatStatus: 404,
    };
  },

  async rate({ backend, popularThemeIds }, marker, index) {
    const { user, headers } = await signIn(backend, marker);
    const stars = 1 + (index % 5);
    return {
      method: 'PUT',
      path: `/themes/${popularThemeIds[0]}/rating`,
      headers,
      body: { stars },
      effectQuery: sql`SELECT FROM theme_ratings WHERE user_id = ${user.id} AND stars = ${stars}`,
    };
  },

  report: async ({ popularThemeIds }, marker, index) => ({
    method: 'POST',
    path: `/themes/${popularThemeIds[0]}/report`,
    headers: createAddressHeader(index),
    body: { details: marker },
    effectQuery: sql`SELECT FROM theme_reports WHERE details = ${marker}`,
  }),

  async download({ backend }, _marker, index) {
    const id = await publishTheme(backend, createUpload({ name: `Download ${index}` }));
    return {
      method: 'GET',
      path: `/themes/${id}/download`,
      headers: {},
      effectQuery: sql`SELECT FROM themes, generate_series(1, downloads) WHERE id = ${id}`,
    };
  },

  async accept({ backend, moderator }, marker) {
    const id = await submitOwnTheme(backend, marker);
    return {
      method: 'POST',
      path: `/moderation/themes/${id}/accept`,
      headers: moderator.headers,
      effectQuery: sql`SELECT FROM theme_terms WHERE theme_id = ${id} AND term = 'dusk'`,
    };
  },

  async reject({ backend, moderator }, marker) {
    const id = await createReportedTheme(backend);
    return {
      method: 'POST',
      path: `/moderation/themes/${id}/reject`,
      headers: moderator.headers,
      body: { reason: marker },
      effectQuery: sql`
        SELECT FROM themes LEFT JOIN theme_reports ON theme_id = id
        WHERE status = 'rejected' AND rejection_reason = ${marker} AND theme_id IS NULL`,
    };
  },

  async dismissReports({ backend, moderator }) {
    const id = await createReportedTheme(backend);
    return {
      method: 'DELETE',
      path: `/moderation/themes/${id}/reports`,
      headers: moderator.headers,
      effectQuery: selectIfAbsent(sql`SELECT FROM theme_reports WHERE theme_id = ${id}`),
    };
  },

  requestSupport: async (_fixtures, marker) => ({
    method: 'POST',
    path: '/support',
    headers: createKeyHeader(),
    body: { topic: 'typing', message: marker },
    effectQuery: sql`SELECT FROM support_requests WHERE message = ${marker}`,
  }),

  reply: async ({ backend, moderator }, marker) => ({
    method: 'POST',
    path: `/moderation/support/${await submitOwnRequest(backend, marker)}/replies`,
    headers: { ...moderator.headers, ...createKeyHeader() },
    body: { message: marker },
    effectQuery: sql`SELECT FROM support_replies WHERE message = ${marker}`,
  }),

  async closeRequest({ backend, moderator }, marker) {
    const id = await submitOwnRequest(backend, marker);
    return {
      method: 'PATCH',
      path: `/moderation/support/${id}`,
      headers: moderator.headers,
      body: { status: 'closed' },
      effectQuery: sql`SELECT FROM support_requests WHERE id = ${id} AND status = 'closed'`,
    };
  },

  rename: async ({ backend }, marker) => ({
    method: 'PATCH',
    path: '/account',
    headers: (await signIn(backend, marker)).headers,
    body: { displayName: marker },
    effectQuery: sql`SELECT FROM users WHERE display_name = ${marker}`,
  }),

  async signOut({ backend }, marker) {
    const { user, headers } = await signIn(backend, marker);
    return {
      method: 'DELETE',
      path: '/auth/session',
      headers,
      effectQuery: selectIfAbsent(sql`SELECT FROM sessions WHERE user_id = ${user.id}`),
      repeatStatus: 401,
    };
  },

  async deleteAccount({ backend, popularThemeIds }, marker) {
    const { user, headers } = await signIn(backend, marker);
    for (const id of popularThemeIds) await rateTheme(backend, id, user.email, 5);
    return {
      method: 'DELETE',
      path: `/account?userId=${user.id}`,
      headers,
      effectQuery: selectIfAbsent(sql`SELECT FROM users WHERE id = ${user.id}`),
    };
  },
};

export const WRITE_KIND_COUNT = Object.keys(WRITE_FACTORIES).length;

/** Stores what the writes need through `backend`, and returns `roundCount` rounds of one write of each kind. */
export async function createWorkload(backend: TestBackend, roundCount: number): Promise<Write[]> {
  const fixtures: Fixtures = {
    backend,
    moderator: await backend.signIn(MODERATOR_EMAIL),
    popularThemeIds: await Promise.all(
      Array.from({ length: POPULAR_THEME_COUNT }, (_, index) =>
        publishTheme(backend, createUpload({ name: `Popular ${index}` })),
      ),
    ),
    photoUpload: createPhotoUpload(await createImage().jpeg().toBuffer()),
  };
  const writes: Write[] = [];
  for (let index = 0; index < roundCount; index++) {
    for (const [kind, createWrite] of Object.entries(WRITE_FACTORIES)) {
      const name = `${kind.toLowerCase()}-${index}`;
      writes.push({ name, ...(await createWrite(fixtures, name, index)) });
    }
  }
  return writes;
}
