import { expect, test } from './support/fixtures';

const FIRST_LAUNCH = {
  stores: { onboarding: { isComplete: false, stepIndex: 0 } },
  system: { isKeyboardEnabled: false, isKeyboardSelected: false },
};

test("each system step's tick follows the phone's settings", async ({ phone, page }) => {
  await phone.launch(FIRST_LAUNCH);
  await phone.tapButton('Open Settings');
  expect(await phone.getCalls('openKeyboardSettings')).toHaveLength(1);
  await phone.setSystem({ isKeyboardEnabled: true });
  await expect(page.getByText('Keyloom is on')).toBeVisible();

  await phone.tapButton('Continue');
  await phone.tapButton('Choose keyboard');
  expect(await phone.getCalls('showKeyboardPicker')).toHaveLength(1);
  await phone.setSystem({ isKeyboardSelected: true });

  await expect(page.getByText('Keyloom is your keyboard')).toBeVisible();
});

test('onboarding resumes where it stopped', async ({ phone, page }) => {
  await phone.launch(FIRST_LAUNCH);
  await phone.tapButton('Later');
  await expect(page.getByRole('heading', { name: 'Switch to Keyloom' })).toBeVisible();

  await phone.restart();

  await expect(page.getByRole('heading', { name: 'Switch to Keyloom' })).toBeVisible();
});

test("onboarding suggests the phone's languages, finishes offline and leads to Home", async ({
  phone,
  page,
}) => {
  await phone.launch({ ...FIRST_LAUNCH, system: { isOnline: false, locales: ['en-GB', 'cy-GB'] } });
  await phone.tapButton('Continue');
  await phone.tapButton('Continue');
  await expect(page.getByRole('heading', { name: "Your phone's languages" })).toBeVisible();
  await expect(page.getByTestId(/^language-/).nth(1)).toContainText('Cymraeg');

  await phone.tapButton('Continue');
  await phone.tapButton('Skip');

  expect(await phone.getCalls('requestPermission')).toEqual([]);
  await expect(page.getByTestId('home-screen')).toBeVisible();
});
