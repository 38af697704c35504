import { expect, test } from '../support/fixtures';

const NOT_SET_UP = { isKeyboardEnabled: false, isKeyboardSelected: false };
const FIRST_LAUNCH_STORES = { onboarding: { isComplete: false, stepIndex: 0 } };

test('Onboarding on Android', async ({ phone, page }) => {
  const continueButton = page.getByRole('button', { name: phone.t('onboarding:continue') });
  await phone.launch({ stores: FIRST_LAUNCH_STORES, system: NOT_SET_UP });
  await expect(page.getByText(phone.t('onboarding:enable.pending'))).toBeVisible();
  await phone.capture('onboarding-enable');

  await phone.setSystem({ isKeyboardEnabled: true });
  await continueButton.tap();
  await expect(page.getByText(phone.t('onboarding:switch.pending'))).toBeVisible();
  await phone.capture('onboarding-switch-pending');

  await phone.setSystem({ isKeyboardSelected: true });
  await expect(page.getByText(phone.t('onboarding:switch.done'))).toBeVisible();
  await phone.capture('onboarding-switch');

  await continueButton.tap();
  await expect(page.getByTestId('language-en')).toBeVisible();
  await phone.capture('onboarding-languages');

  await continueButton.tap();
  await expect(page.getByText(phone.t('privacy:sources.note'))).toBeVisible();
  await phone.capture('onboarding-vocabulary');
});

test('Onboarding, setup and privacy on iOS without Full Access', async ({ phone, page }) => {
  await phone.launch({
    stores: FIRST_LAUNCH_STORES,
    system: { platform: 'ios', hasFullAccess: false, isKeyboardSelected: false },
  });
  await expect(page.getByText(phone.t('onboarding:fullAccess.pending'))).toBeVisible();
  await phone.capture('onboarding-enable-ios');

  for (const key of ['continue', 'continue', 'continue', 'finish'] as const)
    await phone.tapButton(phone.t(`onboarding:${key}`));
  await expect(page.getByText(phone.t('home:hero.notSelected'))).toBeVisible();
  await phone.capture('home-other-keyboard');

  await phone.tapButton(phone.t('home:hero.finishSetup'));
  await expect(page.getByText(phone.t('onboarding:enable.done'), { exact: true })).toBeVisible();
  await phone.capture('setup-ios');

  await phone.restart('/privacy');
  await expect(page.getByText(phone.t('privacy:noFullAccess'))).toBeVisible();
  await phone.capture('privacy-ios');
});
