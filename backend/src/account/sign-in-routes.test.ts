import { MAX_SIGN_IN_CODE_ATTEMPTS } from '@keyloom/contracts/account';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../durations';
import { deleteExpiredRecords } from '../expired-records';
import { getSignInCode, requestCode, verifyCode } from '../test-support/requests';
import { setUpTestBackend, STORAGE_KINDS } from '../test-support/test-backend';
import { SIGN_IN_LIMITS } from './sign-in-routes';

const EMAIL = 'writer@example.com';

function createIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe.each(STORAGE_KINDS)('sign-in routes on %s', (storageKind) => {
  const getBackend = setUpTestBackend(storageKind);
  const verify = (code: string, email = EMAIL) => verifyCode(getBackend().app, email, code);

  async function receiveCode(email = EMAIL): Promise<string> {
    await requestCode(getBackend().app, email);
    return getSignInCode(getBackend().sentMail.at(-1)!);
  }

  test('the mailed code yields a token that authenticates requests', async () => {
    const { token, user } = (await verify(await receiveCode())).json();

    const response = await getBackend().app.inject({
      url: '/account',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.json()).toEqual({ ...user, email: EMAIL });
  });

  test('email case and surrounding spaces select the same account', async () => {
    const { user } = await getBackend().signIn(EMAIL);

    const response = await verify(await receiveCode('  Writer@Example.COM '), 'WRITER@example.com ');

    expect(response.json().user.id).toBe(user.id);
  });

  test('both spellings of an internationalized domain select the same account', async () => {
    const { user } = await getBackend().signIn('writer@xn--mnchen-3ya.example');

    const response = await verify(await receiveCode('writer@München.example'), 'writer@münchen.example');

    expect(response.json().user).toMatchObject({ id: user.id, email: 'writer@münchen.example' });
  });

  test.each([
    ['fr', /^\d{6} est votre code Keyloom$/],
    ['de', /^\d{6} is your Keyloom code$/],
  ])('the mail for language %s has subject %s', async (language, expectedSubject) => {
    await getBackend().app.inject({ method: 'POST', url: '/auth/code', payload: { email: EMAIL, language } });

    expect(getBackend().sentMail[0].subject).toMatch(expectedSubject);
  });

  test('an incorrect code is refused', async () => {
    const response = await verify(createIncorrectCode(await receiveCode()));

    expect([response.statusCode, response.json().code]).toEqual([400, 'code_incorrect']);
  });

  test("one email's code does not sign in another email", async () => {
    const response = await verify(await receiveCode(), 'reader@example.com');

    expect(response.statusCode).toBe(400);
  });

  test('a code works until just before 10 minutes have passed', async () => {
    const code = await receiveCode();
    getBackend().advanceTime(10 * MINUTE_MS - 1);
    await deleteExpiredRecords(getBackend().dependencies);

    expect((await verify(code)).statusCode).toBe(200);
  });

  test('a code expires after 10 minutes', async () => {
    const code = await receiveCode();
    getBackend().advanceTime(10 * MINUTE_MS);

    expect((await verify(code)).json().code).toBe('code_expired');
  });

  test('the cleanup deletes an expired code', async () => {
    await receiveCode();
    getBackend().advanceTime(10 * MINUTE_MS);

    await deleteExpiredRecords(getBackend().dependencies);

    expect(await getBackend().dependencies.repositories.signInCodes.recordAttempt(EMAIL)).toBeUndefined();
  });

  test('the correct code works on the last attempt', async () => {
    const code = await receiveCode();
    for (let attempt = 1; attempt < MAX_SIGN_IN_CODE_ATTEMPTS; attempt++)
      await verify(createIncorrectCode(code));

    expect((await verify(code)).statusCode).toBe(200);
  });

  test('concurrent incorrect codes get exactly 5 comparisons', async () => {
    const incorrectCode = createIncorrectCode(await receiveCode());

    const responses = await Promise.all(Array.from({ length: 12 }, () => verify(incorrectCode)));

    expect(responses.filter((response) => response.json().code === 'code_incorrect')).toHaveLength(5);
  });

  test('the correct code is refused after 5 incorrect attempts', async () => {
    const code = await receiveCode();
    await Promise.all(
      Array.from({ length: MAX_SIGN_IN_CODE_ATTEMPTS }, () => verify(createIncorrectCode(code))),
    );

    expect((await verify(code)).json().code).toBe('code_attempts_exceeded');
  });

  test('concurrent requests with the correct code yield one session', async () => {
    const code = await receiveCode();

    const responses = await Promise.all(Array.from({ length: 4 }, () => verify(code)));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  test('a new code restores the attempts', async () => {
    const firstCode = await receiveCode();
    await Promise.all(Array.from({ length: 6 }, () => verify(createIncorrectCode(firstCode))));

    expect((await verify(await receiveCode())).statusCode).toBe(200);
  });

  test.each([
    '',
    'writer',
    'writer@example',
    'writer@example.com, reader@example.com',
    'writer@example.com\r\nBcc: reader@example.com',
  ])('email %j is refused without sending mail', async (email) => {
    const response = await requestCode(getBackend().app, email);

    expect(response.statusCode).toBe(400);
    expect(getBackend().sentMail).toEqual([]);
  });

  test('code requests beyond the per-email limit get a 429 with Retry-After', async () => {
    const { maxRequests, windowMs } = SIGN_IN_LIMITS.codesPerEmail;
    await Promise.all(Array.from({ length: maxRequests }, () => requestCode(getBackend().app, EMAIL)));

    const response = await requestCode(getBackend().app, EMAIL.toUpperCase());

    expect([response.statusCode, response.headers['retry-after']]).toEqual([429, String(windowMs / 1000)]);
  });

  test('the per-email limit resets after its window', async () => {
    const { maxRequests, windowMs } = SIGN_IN_LIMITS.codesPerEmail;
    await Promise.all(Array.from({ length: maxRequests + 1 }, () => requestCode(getBackend().app, EMAIL)));

    getBackend().advanceTime(windowMs);

    expect((await requestCode(getBackend().app, EMAIL)).statusCode).toBe(200);
  });
});
