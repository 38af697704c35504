import { API_URL } from './support/addresses';
import { setFault } from './support/backend';
import { AVATAR_GIF_STORES, ExpressionPanel, writeAvatarGif } from './support/expression-panel';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openPanel(phone: Phone, options?: Parameters<Phone['launch']>[0]) {
  await phone.launch(options);
  const field = await phone.openChat();
  const panel = new ExpressionPanel(phone);
  await panel.open();
  return { field, panel };
}

test('Acceptance 9: offline, the GIF tab shows the offline message while emoji still insert', async ({
  phone,
}) => {
  const { field, panel } = await openPanel(phone, { system: { isOnline: false } });

  await panel.selectTab('gif');
  await expect(panel.root.getByText("You're offline")).toBeVisible();
  await expect(panel.root.getByRole('button', { name: 'Retry' })).toBeVisible();

  await panel.selectTab('emoji');
  await panel.getCell('grinning face').tap();
  await expect(field).toHaveValue('😀');
});

test('Acceptance 10: picking medium for the waving hand inserts it and keeps it in recents', async ({
  phone,
}) => {
  const { field, panel } = await openPanel(phone);

  await panel.selectCategory('People');
  await panel.longPress(panel.getCell('waving hand'));
  await panel.popup.getByRole('radio', { name: 'Medium skin tone' }).tap();
  await expect(field).toHaveValue('👋🏽');
  await panel.selectCategory('Recently used');
  await expect(panel.getCells('emoji').first()).toHaveText('👋🏽');

  await phone.restart();
  await phone.openChat();
  await panel.open();
  await expect(panel.root.getByRole('heading').first()).toHaveText('Recently used');
  await expect(panel.getCells('emoji').first()).toHaveText('👋🏽');
});

test('sliding from a long press to a tone and lifting inserts that tone', async ({ phone }) => {
  const { field, panel } = await openPanel(phone);
  await panel.selectCategory('People');
  const cellCenter = await panel.keyboard.getCenter(panel.getCell('waving hand'));
  await panel.hold(panel.getCell('waving hand'));

  const { x } = await panel.keyboard.getCenter(
    panel.popup.getByRole('radio', { name: 'Dark skin tone', exact: true }),
  );
  await panel.keyboard.moveTo({ x, y: cellCenter.y });
  await panel.keyboard.release();

  await expect(field).toHaveValue('👋🏿');
});

test('an emoji stays under the finger when it starts the list of recents', async ({ phone }) => {
  const { field, panel } = await openPanel(phone);
  const { x, y } = await panel.keyboard.getCenter(panel.getCell('grinning face'));

  await phone.page.touchscreen.tap(x, y);
  await expect(panel.root.getByRole('tab', { name: 'Recently used' })).toBeVisible();
  await phone.page.touchscreen.tap(x, y);

  await expect(field).toHaveValue('😀😀');
});

for (const type of ['gif', 'sticker'] as const) {
  test(`a ${type} is sent as rich content to a field that takes images`, async ({ phone, page }) => {
    const { panel } = await openPanel(phone);
    await panel.typeQuery('sloth\n');
    await panel.selectTab(type);
    const altText = await panel.getCells(type).first().getAttribute('aria-label');

    await panel.getCells(type).first().tap();

    const image = page.getByTestId('chat-messages').getByAltText(altText!);
    await expect(image).toHaveJSProperty('naturalWidth', type === 'gif' ? 360 : 512, { timeout: 60_000 });
  });
}

test('a field that takes no images gets a copied link that opens the GIF, and a toast', async ({
  phone,
  page,
}) => {
  const { panel } = await openPanel(phone, { system: { acceptsImages: false } });
  await panel.selectTab('gif');

  await panel.getCells('gif').first().tap();

  await expect(page.getByTestId('keyboard-toast')).toContainText(
    "Link copied, as images can't be added here",
  );
  const [{ value: link }] = await phone.getCalls('copyText');
  expect(link).toContain(API_URL);
  expect((await fetch(link!)).headers.get('content-type')).toBe('image/gif');
});

test('a saved avatar GIF is sent while offline', async ({ phone, page }) => {
  const { panel } = await openPanel(phone, { system: { isOnline: false }, stores: AVATAR_GIF_STORES });
  await writeAvatarGif(phone);
  await panel.selectTab('avatar');

  await panel.getCell('Avatar waving').tap();

  await expect(page.getByTestId('chat-messages').getByAltText('Avatar waving')).toBeVisible();
});

test('one search finds emoji, GIFs and stickers without typing into the field', async ({ phone }) => {
  const { field, panel } = await openPanel(phone);

  await panel.typeQuery('pizza');

  await expect(panel.getCells('emoji').first()).toHaveText('🍕');
  await expect(panel.getCells('gif').first()).toHaveAccessibleName(/Pizza time/);
  await expect(panel.getCells('sticker').first()).toHaveAccessibleName(/pizza/);
  await expect(field).toHaveValue('');
});

test('Retry loads the GIFs once the server has recovered', async ({ phone }) => {
  const { panel } = await openPanel(phone);
  await setFault(phone, { mode: 'unavailable', pathPrefix: '/stickers-gifs' });
  await panel.selectTab('gif');
  await expect(panel.root.getByText("That didn't load")).toBeVisible();

  await setFault(phone, { mode: 'none' });
  await panel.root.getByRole('button', { name: 'Retry' }).tap();

  await expect(panel.getCells('gif').first()).toBeVisible();
});

test('a favourite starred in the app appears on the keyboard', async ({ phone, page }) => {
  await phone.launch({ path: '/expressions' });
  await page.getByRole('button', { name: 'winking face', exact: true }).click();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.openChat();
  const panel = new ExpressionPanel(phone);
  await panel.open();

  await expect(panel.root.getByRole('heading').first()).toHaveText('Favourites');
  await expect(panel.getCells('emoji').first()).toHaveText('😉');
});
