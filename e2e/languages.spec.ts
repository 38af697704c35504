import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';

async function downloadLanguage(page, code, name) {
  await page.getByRole('button', { name: `Download ${name}` }).tap();
  await expect(page.getByTestId(`drag-handle-${code}`)).toBeVisible({ timeout: 60_000 });
}

const getActiveHandles = (page) => page.getByTestId(/^drag-handle-/);

test('a downloaded language corrects on the keyboard', async ({ phone, page }) => {
  await phone.launch({ path: '/languages' });
  await downloadLanguage(page, 'es', 'Spanish');
  const field = await phone.openChat();
  const keyboard = new Keyboard(page);

  await keyboard.tapKey('globe');
  await expect(keyboard.getKey('space')).toContainText('Español');
  await keyboard.waitForPredictions();
  await keyboard.typeText('Muchas graicas ');

  await expect(field).toHaveValue('Muchas gracias ');
});

test('a Spanish interface finds a language by its Spanish name', async ({ phone, page }) => {
  await phone.launch({ path: '/languages', system: { locales: ['es-ES'] } });

  await page.getByRole('searchbox').fill('Aleman ');

  await expect(page.getByTestId(/^language-/)).toHaveText([/Alemán.*Deutsch/]);
});

test('a download that fails offline succeeds on Retry', async ({ phone, page }) => {
  await phone.launch({ path: '/languages', system: { isOnline: false } });
  const row = page.getByTestId('language-cy');
  await row.getByRole('button', { name: 'Download Welsh' }).tap();
  await expect(row.getByRole('alert')).toContainText('The download failed');
  await expect(page.getByText('On your keyboard · 1 of 5')).toBeVisible();

  await phone.setSystem({ isOnline: true });
  await row.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByText('On your keyboard · 2 of 5')).toBeVisible({ timeout: 60_000 });
});

test('dragging reorders the languages, and the order survives a restart', async ({ phone, page }) => {
  await phone.launch({ path: '/languages' });
  await downloadLanguage(page, 'af', 'Afrikaans');
  const touch = new Keyboard(page);

  await touch.drag([
    await touch.getCenter(page.getByTestId('drag-handle-af')),
    await touch.getCenter(page.getByTestId('drag-handle-en')),
  ]);
  await touch.release();
  await expect(getActiveHandles(page).first()).toHaveAttribute('data-testid', 'drag-handle-af');
  await phone.restart('/languages');

  await expect(getActiveHandles(page).first()).toHaveAttribute('data-testid', 'drag-handle-af');
});

test("a language's options move it without dragging", async ({ phone, page }) => {
  await phone.launch({ path: '/languages' });
  await downloadLanguage(page, 'af', 'Afrikaans');

  await page.getByTestId('language-af').getByRole('button').first().tap();
  await page.getByRole('button', { name: 'Move up' }).tap();

  await expect(getActiveHandles(page).first()).toHaveAttribute('data-testid', 'drag-handle-af');
});

test('a damaged pack leaves a keyboard that types, and Repair leads to a new download', async ({
  phone,
  page,
}) => {
  const languages = {
    activeLanguages: ['cy'],
    installedPacks: { cy: { version: 1, fileName: 'packs/cy.pack', sizeBytes: 9 } },
  };
  await phone.launch({ stores: { languages } });
  await page.evaluate(() => window.phone.device.options.disk.write('shared/packs/cy.pack', 'truncated'));
  const field = await phone.openChat();
  const keyboard = new Keyboard(page);
  await keyboard.typeText('Helo');
  await expect(field).toHaveValue('Helo');

  await keyboard.root.getByRole('button', { name: 'Repair' }).tap();
  await expect(page.getByText("This language's files are damaged.")).toBeVisible();
  await phone.tapButton('Retry the download of Welsh');
  await expect(page.getByTestId('language-cy').getByRole('img')).toBeVisible();
  await phone.openChat();

  await keyboard.waitForPredictions();
});
