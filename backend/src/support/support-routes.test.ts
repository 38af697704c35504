import { randomUUID } from 'node:crypto';

import type { Diagnostics, SupportThread, SupportTicket } from '@keyloom/contracts/support';
import { beforeEach, describe, expect, test } from 'vitest';

import { submitSupportRequest } from '../test-support/requests';
import {
  MODERATOR_EMAIL,
  setUpTestBackend,
  STORAGE_KINDS,
  type TestSession,
} from '../test-support/test-backend';

const DIAGNOSTICS: Diagnostics = {
  appVersion: '1.0.0',
  platform: 'android',
  osVersion: '35',
  interfaceLanguage: 'en',
  activeLanguages: ['en', 'ps'],
  isKeyboardEnabled: true,
  isKeyboardSelected: false,
  hasFullAccess: true,
  enabledFeatures: ['swipe'],
};

describe.each(STORAGE_KINDS)('support routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);
  let writer: TestSession;
  let moderator: TestSession;

  beforeEach(async () => {
    writer = await getBackend().signIn('writer@example.com');
    moderator = await getBackend().signIn(MODERATOR_EMAIL);
  });

  const submit = (headers = {}, fields = {}) =>
    submitSupportRequest(getBackend().app, {
      headers,
      payload: { topic: 'typing', message: 'Hello', ...fields },
    });
  const listThreads = async ({ headers }: TestSession): Promise<SupportThread[]> =>
    (await getBackend().app.inject({ url: '/support', headers })).json().items;
  const getInbox = (query = {}) =>
    getBackend().app.inject({ url: '/moderation/support', query, headers: moderator.headers });
  const listTickets = async (query = {}): Promise<SupportTicket[]> => (await getInbox(query)).json().items;
  const sendReply = (id: string, message: string, idempotencyKey = randomUUID()) =>
    getBackend().app.inject({
      method: 'POST',
      url: `/moderation/support/${id}/replies`,
      headers: { ...moderator.headers, 'idempotency-key': idempotencyKey },
      payload: { message },
    });

  test('a signed-out request reaches the inbox', async () => {
    const response = await submit();

    expect(response.statusCode).toBe(201);
    expect(await listTickets()).toMatchObject([{ message: 'Hello', senderName: null, diagnostics: null }]);
  });

  test('concurrent requests with one idempotency key are stored once', async () => {
    const headers = { 'idempotency-key': randomUUID() };

    const responses = await Promise.all([submit(headers), submit(headers), submit(headers)]);

    expect(responses.map((response) => response.statusCode)).toEqual([201, 201, 201]);
    expect(await listTickets()).toHaveLength(1);
  });

  test('a signed-out request that is repeated signed in belongs to that account', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    await submit(headers);

    await submit({ ...headers, ...writer.headers });

    expect(await listThreads(writer)).toHaveLength(1);
  });

  test("a repeat by another account does not change a request's sender", async () => {
    const headers = { 'idempotency-key': randomUUID() };
    await submit({ ...headers, ...writer.headers });

    await submit({ ...headers, ...moderator.headers });

    expect(await listThreads(moderator)).toEqual([]);
  });

  test('an idempotency key with different content is refused', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    await submit(headers);

    expect((await submit(headers, { message: 'Other' })).statusCode).toBe(409);
  });

  test('diagnostics keep only allowlisted fields', async () => {
    await submit({}, { diagnostics: { ...DIAGNOSTICS, learnedWords: ['zorblax'] } });

    expect((await listTickets())[0].diagnostics).toEqual(DIAGNOSTICS);
  });

  test('a message with SQL, HTML and non-Latin text is stored unchanged', async () => {
    const message = `'); DELETE FROM users; --\n<b>سلام</b> 👋 $1 \\`;

    await submit(writer.headers, { message });

    expect(await listThreads(writer)).toMatchObject([{ message }]);
  });

  test("a user does not see another user's requests", async () => {
    await submit(writer.headers);
    await submit();

    expect(await listThreads(await getBackend().signIn('reader@example.com'))).toEqual([]);
  });

  test('the sender sees replies in order', async () => {
    const { id } = (await submit(writer.headers)).json();

    await sendReply(id, 'First');
    await sendReply(id, 'Second');

    expect((await listThreads(writer))[0].replies).toMatchObject([
      { message: 'First' },
      { message: 'Second' },
    ]);
  });

  test('a reply moves the request from the open to the closed list', async () => {
    const { id } = (await submit(writer.headers)).json();

    await sendReply(id, 'Answer');

    expect(await listTickets({ status: 'open' })).toEqual([]);
    expect(await listTickets({ status: 'closed' })).toMatchObject([{ id }]);
  });

  test('a repeated reply is stored and mailed once', async () => {
    const { id } = (await submit(writer.headers)).json();
    const idempotencyKey = randomUUID();

    await sendReply(id, 'Answer', idempotencyKey);
    const response = await sendReply(id, 'Answer', idempotencyKey);

    expect(response.json().replies).toHaveLength(1);
    expect(getBackend().sentMail).toMatchObject([{ to: 'writer@example.com' }]);
  });

  test('a reply to a signed-out request is refused', async () => {
    const { id } = (await submit()).json();

    expect((await sendReply(id, 'Answer')).json().code).toBe('sender_signed_out');
  });

  test('a reply to an unknown request gets a 404', async () => {
    expect((await sendReply(randomUUID(), 'Answer')).statusCode).toBe(404);
  });

  test('a moderator closes a request without a reply', async () => {
    const { id } = (await submit()).json();

    await getBackend().app.inject({
      method: 'PATCH',
      url: `/moderation/support/${id}`,
      headers: moderator.headers,
      payload: { status: 'closed' },
    });

    expect(await listTickets()).toEqual([]);
  });

  test('pages list each request once, newest first', async () => {
    for (const message of ['1', '2', '3']) await submit({}, { message });

    const firstPage = (await getInbox({ limit: '2' })).json();
    const secondPage = (await getInbox({ limit: '2', cursor: firstPage.nextCursor })).json();

    expect(firstPage.items).toMatchObject([{ message: '3' }, { message: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ message: '1' }], nextCursor: null });
  });

  test('a malformed cursor is refused', async () => {
    expect((await getInbox({ cursor: 'malformed' })).json().code).toBe('invalid_cursor');
  });

  test("account deletion deletes the account's requests", async () => {
    await submit(writer.headers);

    await getBackend().app.inject({ method: 'DELETE', url: '/account', headers: writer.headers });

    expect(await listTickets()).toEqual([]);
  });
});
