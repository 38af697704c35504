import { randomUUID } from 'node:crypto';

import type { Session } from '@keyloom/contracts/account';
import type { Fault } from '@keyloom/dev-server/fault-schema';
import { expect } from '@playwright/test';

import { API_URL, INBOX_URL } from './addresses';
import type { Phone } from './phone';

/** Tests share one server, so each uses its own account. */
export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the API as another client, and returns the JSON of a successful response. */
export async function callApi(
  method: string,
  path: string,
  options: { body?: unknown; token?: string } = {},
) {
  const { body, token } = options;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : undefined;
}

export function createSession(email = createEmail()): Promise<Session> {
  return callApi('POST', '/dev/sessions', { body: { email } });
}

export async function createModeratorSession(): Promise<Session> {
  const email = createEmail();
  await callApi('POST', '/dev/moderators', { body: { email } });
  return createSession(email);
}

/** Launches the app with a stored session, by default that of a new account, and returns the session. */
export async function launchSignedIn(
  phone: Phone,
  { path, session, ...options }: Parameters<Phone['launch']>[0] & { session?: Session } = {},
): Promise<Session> {
  const storedSession = session ?? (await createSession());
  await phone.launch(options);
  await phone.page.evaluate(
    (json) => window.phone.device.options.disk.write('keychain/session', json),
    JSON.stringify({ version: 1, session: storedSession }),
  );
  await phone.restart(path);
  return storedSession;
}

/** Applies `fault` to the requests of this phone only. */
export async function setFault(phone: Phone, fault: Fault): Promise<void> {
  const userAgent = await phone.page.evaluate(() => navigator.userAgent);
  await callApi('PUT', '/dev/faults', { body: { ...fault, userAgent } });
}

export async function readSignInCode(email: string): Promise<string> {
  const [latestMail] = await (await fetch(`${INBOX_URL}/messages?to=${encodeURIComponent(email)}`)).json();
  return /\d{6}/.exec(latestMail.text)![0];
}

/** Submits `email` on the open Sign-in screen, and returns the code field. */
export async function submitEmail({ page, t }: Phone, email: string) {
  await page.getByLabel(t('account:signIn.emailLabel'), { exact: true }).fill(email);
  await page.getByRole('button', { name: t('account:signIn.sendCode') }).click();
  const codeField = page.getByLabel(t('account:signIn.codeLabel'));
  await codeField.waitFor();
  return codeField;
}

/** Completes the open Sign-in screen with the mailed code. */
export async function completeSignIn(phone: Phone, email = createEmail()): Promise<void> {
  const codeField = await submitEmail(phone, email);
  await codeField.fill(await readSignInCode(email));
  await expect(phone.page.getByTestId('sign-in-screen')).toBeHidden();
}
