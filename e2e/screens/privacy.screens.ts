import { expect, test } from '../support/fixtures';
import { setQueryFault } from '../support/settings';

const tapSource = (phone, source) =>
  phone.page.getByRole('switch', { name: phone.t(`privacy:sources.${source}.title`) }).tap();
const openBlockedWords = (phone) => phone.page.getByText(phone.t('privacy:blocked.description')).tap();

test('Privacy', async ({ phone, page }) => {
  await phone.launch({ path: '/privacy/words' });
  await expect(page.getByText(phone.t('privacy:words.empty.title'))).toBeVisible();
  await phone.capture('learned-words-empty');

  await phone.restart('/privacy');
  await tapSource(phone, 'contacts');
  await expect(page.getByText(phone.t('privacy:wordCount', { count: 8 }))).toHaveCount(2);
  await phone.setSystem({ permissionAnswer: 'deny' });
  await tapSource(phone, 'sms');
  await expect(page.getByText(phone.t('privacy:sources.sms.denied'))).toBeVisible();
  await phone.capture('privacy');

  await phone.tapButton(phone.t('privacy:clear.action'));
  await expect(page.getByText(phone.t('privacy:clear.message'))).toBeVisible();
  await phone.capture('privacy-clear');

  await phone.tapButton(phone.t('cancel'));
  await phone.tapButton(phone.t('privacy:viewWords'));
  await expect(page.getByText('Adeyemi')).toBeVisible();
  await phone.capture('learned-words');

  await phone.tapButton(phone.t('privacy:words.delete', { word: 'Adeyemi' }));
  await expect(page.getByText(phone.t('privacy:words.deleteMessage'))).toBeVisible();
  await phone.capture('learned-words-delete');

  await phone.tapButton(phone.t('cancel'));
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(phone.t('privacy:words.noResults.title'))).toBeVisible();
  await phone.capture('learned-words-no-results');
});

test('Removed suggestions', async ({ phone, page }) => {
  await phone.launch({ path: '/privacy' });
  await openBlockedWords(phone);
  await expect(page.getByText(phone.t('privacy:blocked.empty.title'))).toBeVisible();
  await phone.capture('removed-suggestions-empty');

  await page.evaluate(async () => {
    const connection = await window.phone.device.database.open('shared');
    await connection.execute('BEGIN');
    await connection.execute(
      "INSERT INTO blocked_word (language, word) VALUES ('en', 'ducking'), ('es', 'vale')",
    );
    await connection.execute('COMMIT');
  });
  await phone.restart('/privacy/removed');
  await expect(page.getByText('ducking')).toBeVisible();
  await phone.capture('removed-suggestions');
});

test('Privacy while the database stalls or fails', async ({ phone, page }) => {
  await phone.launch({ path: '/privacy' });
  await expect(page.getByText(phone.t('privacy:wordCount', { count: 0 }))).toBeVisible();
  await setQueryFault(phone, 'fail');
  await tapSource(phone, 'contacts');
  await expect(page.getByText(phone.t('privacy:sources.failed'))).toBeVisible();
  await phone.capture('privacy-import-failed');

  await phone.tapButton(phone.t('privacy:viewWords'));
  await expect(page.getByText(phone.t('error.title'))).toBeVisible();
  await phone.capture('learned-words-error');

  await phone.restart('/privacy');
  await expect(page.getByText(phone.t('privacy:wordCount', { count: 0 }))).toHaveCount(2);
  await setQueryFault(phone, 'stall');
  await tapSource(phone, 'sms');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture('privacy-importing');

  await phone.tapButton(phone.t('privacy:viewWords'));
  await expect(page.getByRole('searchbox')).toBeVisible();
  await phone.capture('learned-words-loading');
});
