import { createEmail, launchSignedIn, readSignInCode, submitEmail } from '../support/backend';
import { test } from '../support/fixtures';

test('sign-in', async ({ phone, page }) => {
  const { t } = phone;
  const email = createEmail();
  await phone.launch({ path: '/account' });
  await page.getByText(t('account:signedOut.title')).waitFor();
  await phone.capture('account-signed-out');

  await page.getByRole('button', { name: t('account:signIn.title') }).click();
  const emailField = page.getByLabel(t('account:signIn.emailLabel'), { exact: true });
  await emailField.waitFor();
  await phone.capture('account-sign-in-email');

  await phone.setSystem({ isOnline: false });
  await emailField.fill(email);
  await page.getByRole('button', { name: t('account:signIn.sendCode') }).click();
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('account-sign-in-offline');

  await phone.setSystem({ isOnline: true });
  const codeField = await submitEmail(phone, email);
  await codeField.fill('481');
  await phone.capture('account-sign-in-code');

  await codeField.fill((await readSignInCode(email)) === '000000' ? '000001' : '000000');
  await page.getByText(t('account:signIn.errors.code_incorrect')).waitFor();
  await phone.capture('account-sign-in-incorrect-code');
});

test('signed-in account', async ({ phone, page }) => {
  const { t } = phone;
  await launchSignedIn(phone, { path: '/account' });
  const deleteButton = page.getByRole('button', { name: t('account:deletion.action') });
  await deleteButton.waitFor();
  await phone.capture('account-signed-in');

  await deleteButton.click();
  await page.getByText(t('account:deletion.question')).waitFor();
  await phone.capture('account-delete');
});
