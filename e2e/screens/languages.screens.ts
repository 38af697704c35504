import { setFault } from '../support/backend';
import { expect, test } from '../support/fixtures';

const getName = (phone, code) => phone.t(`languages:names.${code}`);
const downloadLanguage = (phone, code) =>
  phone.tapButton(phone.t('languages:row.download', { name: getName(phone, code) }));
const openOptions = (page, code) => page.getByTestId(`language-${code}`).getByRole('button').first().tap();

test('Languages', async ({ phone, page, locale }) => {
  await phone.launch({ path: '/languages', system: { locales: [locale!, 'cy-GB', 'af-ZA'] } });
  await setFault(phone, { mode: 'unavailable', pathPrefix: '/languages/' });
  await downloadLanguage(phone, 'af');
  await expect(page.getByText(phone.t('languages:failures.unavailable'))).toBeVisible();
  await setFault(phone, { mode: 'slow', pathPrefix: '/languages/' });
  await downloadLanguage(phone, 'cy');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture('languages-downloading-and-failed');

  await openOptions(page, 'de');
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.capture('languages-download-sheet');

  await phone.setSystem({ isOnline: false });
  await phone.restart('/languages');
  await page.getByRole('searchbox').fill('klingon');
  await phone.hideKeyboard();
  await expect(page.getByText(phone.t('languages:offline'))).toBeVisible();
  await phone.capture('languages-offline-no-results');
});

test('Languages at the limit', async ({ phone, page }) => {
  const codes = ['ps', 'vi', 'ur', 'pa', 'cy'];
  await phone.launch({ path: '/languages' });
  for (const code of codes) {
    await downloadLanguage(phone, code);
    const key = code === 'cy' ? 'languages:installed.inactive' : 'languages:installed.active';
    await expect(page.getByText(phone.t(key, { name: getName(phone, code) }))).toBeVisible({
      timeout: 60_000,
    });
  }
  await page.getByRole('searchbox').scrollIntoViewIfNeeded();
  await phone.capture('languages-limit');

  await phone.restart('/languages');
  await openOptions(page, 'ps');
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.capture('languages-options');

  await phone.tapButton(phone.t('languages:options.remove'));
  await expect(page.getByText(phone.t('languages:remove.message'))).toBeVisible();
  await phone.capture('languages-remove');

  await phone.restart();
  await expect(page.getByText(phone.t('home:hero.on'))).toBeVisible();
  await phone.capture('home-five-languages');
});
