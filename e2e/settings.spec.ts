import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';

async function importFile(phone, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Import from a file');
  await (
    await fileChooser
  ).setFiles({ name: 'settings.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

test('turning auto-correct off reaches the keyboard and survives a restart', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });
  await page.getByRole('switch', { name: 'Auto-correct' }).tap();
  await phone.restart();
  const keyboard = new Keyboard(page);
  const field = await phone.openChat();
  await keyboard.waitForPredictions();

  await keyboard.typeText('Teh ');

  await expect(field).toHaveValue('Teh ');
});

test('the sample is spoken at the chosen rate', async ({ phone }) => {
  await phone.launch({ path: '/typing' });

  await phone.tapButton('Play a sample');

  await expect.poll(() => phone.getCalls('speak')).toMatchObject([{ details: { language: 'en', rate: 1 } }]);
});

test('a key dragged in the layout designer moves on the keyboard', async ({ phone, page }) => {
  await phone.launch({ path: '/typing/layout' });
  const keyboard = new Keyboard(page);

  await keyboard.drag([
    await keyboard.getCenter(page.getByTestId('preview-key-q')),
    await keyboard.getCenter(page.getByTestId('preview-key-l')),
  ]);
  await keyboard.release();
  await phone.openChat();

  const getX = async (keyId) => (await keyboard.getCenter(keyboard.getKey(keyId))).x;
  await expect.poll(async () => (await getX('q')) > (await getX('k'))).toBe(true);
});

test('an exported file restores the settings', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });
  const fifthRow = page.getByRole('switch', { name: 'Fifth row' });
  await fifthRow.tap();
  await phone.tapButton('Export to a file');
  await expect.poll(() => phone.getCalls('shareFile')).toHaveLength(1);
  const [{ value: uri }] = await phone.getCalls('shareFile');
  const content = await page.evaluate(async (url) => (await fetch(url)).text(), uri);
  await fifthRow.tap();

  await importFile(phone, content);
  await phone.tapButton('Import');

  await expect(fifthRow).toBeChecked();
});

test('a file of another app names its fault', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });

  await importFile(phone, '{"name":"other"}');

  await expect(page.getByRole('alert')).toHaveText("It wasn't exported from Keyloom.");
});
