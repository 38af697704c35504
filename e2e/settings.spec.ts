import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import { importSettingsFile } from './support/settings';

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

test('the other typing switches reach the keyboard and survive a restart', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });
  const names = [
    'Prediction',
    'Emoji suggestions',
    'Swipe typing',
    'Auto-capitals',
    'Double-space period',
    'Fifth row',
    'Key sound',
    'Vibration',
    'Voice narration',
  ];
  for (const name of names) await page.getByRole('switch', { name }).tap();
  await phone.restart();
  const keyboard = new Keyboard(page);
  const field = await phone.openChat();
  await expect(keyboard.getKey('fifth-1')).toBeVisible();

  const tapKeys = async (keyIds) => {
    for (const keyId of keyIds) await keyboard.tapKey(keyId);
  };
  // A pending correction shows that the pack has loaded.
  await tapKeys('teh');
  await keyboard.waitForPredictions();
  await tapKeys(['space', ...'pizza']);
  await expect(page.getByTestId(/suggestion$/)).toHaveCount(0);
  await tapKeys(['space', 'space']);
  await keyboard.swipe('hello');

  await expect(field).toHaveValue(/^the pizza {2}.?$/);
  expect((await phone.getCalls('speak'))[0]).toMatchObject({ value: 'the' });
  expect((await phone.getCalls('playKeyFeedback'))[0]).toMatchObject({
    details: { sound: expect.any(String), vibrates: false },
  });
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
  const content = await page.evaluate(async (url) => (await fetch(url)).text(), uri!);
  await fifthRow.tap();

  await importSettingsFile(phone, content);
  await phone.tapButton('Import');

  await expect(fifthRow).toBeChecked();
});

test('a file of another app names its fault', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });

  await importSettingsFile(phone, '{"name":"other"}');

  await expect(page.getByRole('alert')).toHaveText("It wasn't exported from Keyloom.");
});
