import { API_URL } from './support/addresses';
import {
  callApi,
  completeSignIn,
  createEmail,
  launchSignedIn,
  readSignInCode,
  setFault,
  submitEmail,
} from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openSignIn(phone: Phone) {
  await phone.launch({ path: '/account' });
  await phone.page.getByRole('button', { name: 'Sign in' }).click();
}

test('a sign-in by mailed code survives a restart', async ({ phone, page }) => {
  const email = createEmail();
  await openSignIn(phone);

  await completeSignIn(phone, email.toUpperCase());
  await phone.restart('/account');

  await expect(page.getByText(email)).toBeVisible();
});

test('an incorrect code is explained, and the pasted correct one then works', async ({ phone, page }) => {
  const email = createEmail();
  await openSignIn(phone);
  const codeField = await submitEmail(phone, email);
  const code = await readSignInCode(email);

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await phone.setSystem({ clip: { text: `${code} is your Keyloom code`, isSensitive: false } });
  await page.getByRole('button', { name: 'Paste code' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a slow server shows the offline message, and Retry continues the sign-in', async ({ phone, page }) => {
  await page.clock.install();
  await openSignIn(phone);
  await setFault(phone, { mode: 'slow', pathPrefix: '/auth' });
  await page.getByLabel('Email', { exact: true }).fill(createEmail());

  await Promise.all([
    page.waitForRequest('**/auth/code'),
    page.getByRole('button', { name: 'Send code' }).click(),
  ]);
  await page.clock.fastForward(10_000);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await setFault(phone, { mode: 'none' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('a 401 opens Sign-in and then resumes the name change', async ({ phone, page }) => {
  const accountResponse = page.waitForResponse(
    (response) => response.request().resourceType() === 'fetch' && response.url().endsWith('/account'),
  );
  const { token, user } = await launchSignedIn(phone, { path: '/account' });
  await accountResponse;
  await callApi('DELETE', '/auth/session', { token });

  await page.getByLabel('Display name').fill('Night Owl');
  await page.getByRole('button', { name: 'Save name' }).click();
  await completeSignIn(phone, user.email);

  await expect(page.getByRole('heading', { name: 'Night Owl' })).toBeVisible();
});

test('sign-out works offline and survives a restart', async ({ phone, page }) => {
  await launchSignedIn(phone, { path: '/account', system: { isOnline: false } });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await phone.restart('/account');

  await expect(page.getByText('Not signed in')).toBeVisible();
});

test('a confirmed deletion removes the account from the server', async ({ phone, page }) => {
  const { user } = await launchSignedIn(phone, { path: '/account' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  const newSession = await callApi('POST', '/dev/sessions', { body: { email: user.email } });
  expect(newSession.user.id).not.toBe(user.id);
});

test('a deletion whose response was lost succeeds when it is repeated', async ({ phone, page }) => {
  await launchSignedIn(phone, { path: '/account' });
  await page.route(`${API_URL}/account?*`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
  await page.getByText("You're offline.").waitFor();

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});
