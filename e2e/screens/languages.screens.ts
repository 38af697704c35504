import { setFault } from '../support/backend';
import { expect, test } from '../support/fixtures';

const NOT_SET_UP = { isKeyboardEnabled: false, isKeyboardSelected: false };
const FIRST_LAUNCH_STORES = { onboarding: { isComplete: false, stepIndex: 0 } };

test('Onboarding on Android', async ({ phone, page }) => {
  const continueButton = page.getByRole('button', { name: phone.t('onboarding:continue') });
  await phone.launch({ stores: FIRST_LAUNCH_STORES, system: NOT_SET_UP });
  await expect(page.getByText(phone.t('onboarding:enable.pending'))).toBeVisible();
  await phone.capture('onboarding-enable');

  await phone.setSystem({ isKeyboardEnabled: true, isKeyboardSelected: true });
  await continueButton.tap();
  await expect(page.getByText(phone.t('onboarding:switch.done'))).toBeVisible();
  await phone.capture('onboarding-switch');

  await continueButton.tap();
  await expect(page.getByTestId('language-en')).toBeVisible();
  await phone.capture('onboarding-languages');

  await continueButton.tap();
  await expect(page.getByText(phone.t('privacy:sources.note'))).toBeVisible();
  await phone.capture('onboarding-vocabulary');
});

test('Setup on iOS', async ({ phone, page }) => {
  await phone.launch({
    path: '/setup',
    system: { platform: 'ios', hasFullAccess: false, isKeyboardSelected: false },
  });
  await expect(page.getByText(phone.t('onboarding:enable.done'), { exact: true })).toBeVisible();
  await phone.capture('setup-ios');
});

test('Languages', async ({ phone, page }) => {
  const download = (name) =>
    page.getByRole('button', { name: phone.t('languages:row.download', { name }) }).tap();
  await phone.launch({ path: '/languages' });
  await download('پښتو');
  await expect(page.getByTestId('drag-handle-ps')).toBeVisible({ timeout: 60_000 });
  await setFault(phone, { mode: 'unavailable', pathPrefix: '/languages/' });
  await download('Afrikaans');
  await expect(page.getByText(phone.t('languages:failures.unavailable'))).toBeVisible();
  await setFault(phone, { mode: 'slow', pathPrefix: '/languages/' });
  await download('Shqip');
  await page.getByRole('searchbox').scrollIntoViewIfNeeded();
  await phone.capture('languages');

  await page.getByTestId('language-ps').getByRole('button').first().tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.capture('languages-options');

  await phone.setSystem({ isOnline: false });
  await phone.restart('/languages');
  await page.getByRole('searchbox').fill('klingon');
  await phone.hideKeyboard();
  await expect(page.getByText(phone.t('languages:offline'))).toBeVisible();
  await phone.capture('languages-offline-no-results');
});
