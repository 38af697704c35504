import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { importSettingsFile } from '../support/settings';

const SETTINGS_FILE = readFileSync('frontend/src/root/test-support/version-1/settings-file.json', 'utf8');

test('Typing', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });
  await expect(page.getByRole('switch').first()).toBeVisible();
  await phone.capture('typing');

  await page.getByText(phone.t('typing:backup.note')).scrollIntoViewIfNeeded();
  await phone.capture('typing-end');

  await importSettingsFile(phone, SETTINGS_FILE);
  await expect(page.getByText(phone.t('typing:backup.confirmMessage'))).toBeVisible();
  await phone.capture('typing-import');

  await phone.tapButton(phone.t('cancel'));
  await importSettingsFile(phone, JSON.stringify({ ...JSON.parse(SETTINGS_FILE), snippets: [{ text: '' }] }));
  await expect(page.getByText(phone.t('typing:backup.nothingChanged'))).toBeVisible();
  await phone.capture('typing-import-refused');

  await phone.tapButton(phone.t('done'));
  await page.getByText(phone.t('typing:layout.description')).tap();
  await page.getByRole('radio', { name: 'Colemak' }).tap();
  await page.getByTestId('preview-key-f').tap();
  await phone.capture('layout-designer');

  await phone.setSystem({ isStorageFull: true });
  await page.getByRole('radio', { name: 'Dvorak' }).tap();
  await expect(page.getByText(phone.t('storage.saveFailed'))).toBeVisible();
  await phone.capture('layout-designer-save-failed');
});
