import { MAX_SIGN_IN_CODE_ATTEMPTS } from '@keyloom/contracts/account';

import {
  callApi,
  createEmail,
  createModeratorSession,
  launchSignedIn,
  readSignInCode,
  setFault,
  submitEmail,
} from '../support/backend';
import { test } from '../support/fixtures';

const CODES_PER_EMAIL = 5;

function createQueuedRating(userId: string | null) {
  const payload = { remoteId: 'dusk', stars: 5 };
  return { idempotencyKey: 'rating', userId, type: 'rateTheme', subject: 'dusk', payload };
}

test('sign-in email', async ({ phone, page }) => {
  const { t } = phone;
  const email = createEmail();
  await phone.launch({ path: '/account', stores: { 'offline-queue': [createQueuedRating(null)] } });
  await page.getByText(t('account:signedOut.title')).waitFor();
  await phone.capture('account-signed-out');

  await phone.tapButton(t('account:signIn.title'));
  const emailField = page.getByLabel(t('account:signIn.emailLabel'), { exact: true });
  await emailField.waitFor();
  await phone.capture('account-sign-in-email');

  await emailField.fill('ana@example');
  await phone.tapButton(t('account:signIn.sendCode'));
  await page.getByText(t('account:signIn.emailInvalid')).waitFor();
  await phone.capture('account-sign-in-invalid-email');

  await phone.setSystem({ isOnline: false });
  await emailField.fill(email);
  await phone.tapButton(t('account:signIn.sendCode'));
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('account-sign-in-offline');

  await phone.setSystem({ isOnline: true });
  for (let index = 0; index < CODES_PER_EMAIL; index++)
    await callApi('POST', '/auth/code', { body: { email } });
  await phone.tapButton(t('retry'));
  await page.getByText(t('account:errors.rateLimited', { count: 15 })).waitFor();
  await phone.capture('account-sign-in-rate-limited');
});

test('sign-in code', async ({ phone, page }) => {
  const { t } = phone;
  const email = createEmail();
  await phone.launch({ path: '/account' });
  await phone.tapButton(t('account:signIn.title'));
  const codeField = await submitEmail(phone, email);
  await codeField.fill('481');
  await phone.capture('account-sign-in-code');

  const incorrectCode = (await readSignInCode(email)) === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < MAX_SIGN_IN_CODE_ATTEMPTS; attempt++) {
    await codeField.fill('0');
    await codeField.fill(incorrectCode);
    await page.getByText(t('account:signIn.errors.code_incorrect')).waitFor();
  }
  await phone.capture('account-sign-in-incorrect-code');

  await codeField.fill(incorrectCode);
  await page.getByText(t('account:signIn.errors.code_attempts_exceeded')).waitFor();
  await phone.capture('account-sign-in-too-many-attempts');

  await phone.tapButton(t('account:signIn.resend'));
  await page.getByText(t('account:signIn.codeResent')).waitFor();
  await phone.capture('account-sign-in-resent');

  // A used code gets the same error as an expired one.
  const code = await readSignInCode(email);
  await callApi('POST', '/auth/verify', { body: { email, code } });
  await codeField.fill(code);
  await page.getByText(t('account:signIn.errors.code_expired')).waitFor();
  await phone.capture('account-sign-in-expired-code');

  await setFault(phone, { mode: 'slow' });
  await codeField.fill(code);
  await phone.capture('account-sign-in-verifying');
});

test('signed-in account', async ({ phone, page }) => {
  const { t } = phone;
  const session = await createModeratorSession();
  await launchSignedIn(phone, {
    path: '/account',
    session,
    system: { isOnline: false },
    stores: { 'offline-queue': [createQueuedRating(session.user.id)] },
  });
  const nameField = page.getByLabel(t('account:name.label'));
  await nameField.waitFor();
  await phone.capture('account-signed-in');

  await phone.tapButton(t('account:signOut.action'));
  await page.getByText(t('account:signOut.question')).waitFor();
  await phone.capture('account-sign-out');

  await phone.tapButton(t('cancel'));
  await phone.tapButton(t('account:deletion.action'));
  await page.getByText(t('account:deletion.question')).waitFor();
  await phone.capture('account-delete');

  await phone.tapButton(t('cancel'));
  await nameField.fill('Night Owl');
  await phone.tapButton(t('account:name.save'));
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('account-name-offline');
});
