import { ExpressionPanel, waitForImages } from '../support/expression-panel';
import { expect, test } from '../support/fixtures';

test('Expression Panel', async ({ phone }) => {
  const { t } = phone;
  const panel = new ExpressionPanel(phone);
  await phone.launch();
  await phone.openChat();
  await panel.open();
  await phone.capture('panel-emoji');

  await panel.selectCategory(t('expressions:emojiCategories.people'));
  await panel.longPress(panel.getCell('waving hand'));
  await phone.capture('panel-tones');
  await panel.popup.getByLabel(t('expressions:tones.medium'), { exact: true }).tap();

  for (const type of ['gif', 'sticker'] as const) {
    await panel.selectTab(type);
    await expect(panel.getCells(type).first()).toBeVisible();
    await waitForImages(phone);
    await phone.capture(`panel-${type}`);
  }
  await panel.selectTab('avatar');
  await phone.capture('panel-avatar-empty');
  await panel.selectTab('art');
  await phone.capture('panel-art');
  await panel.selectCategory(t('expressions:artCategories.happyFaces'));
  await phone.capture('panel-art-faces');

  await phone.setSystem({ isOnline: false });
  await panel.selectTab('gif');
  await phone.capture('panel-offline');
});

test('Expression Panel search', async ({ phone }) => {
  const panel = new ExpressionPanel(phone);
  await phone.launch({ system: { acceptsImages: false } });
  await phone.openChat();
  await panel.open();
  await panel.typeQuery('love');
  await expect(panel.getCells('gif').first()).toBeVisible();
  await waitForImages(phone);
  await phone.capture('panel-search-typing');

  await panel.keyboard.tapKey('enter');
  await waitForImages(phone);
  await phone.capture('panel-search-results');
  await panel.selectTab('gif');
  await expect(panel.getCells('gif').first()).toBeVisible();
  await waitForImages(phone);
  await panel.getCells('gif').first().tap();
  await phone.capture('panel-link-copied');
});

test('Expression Panel at 70% height', async ({ phone, page }) => {
  const panel = new ExpressionPanel(phone);
  await phone.launch();
  await phone.openChat();
  await panel.keyboard.openTool('resize');
  const handle = await panel.keyboard.getCenter(page.getByTestId('resize-handle'));
  await panel.keyboard.drag([handle, { x: handle.x, y: handle.y + 130 }]);
  await panel.keyboard.release();
  await page.getByRole('button', { name: phone.t('keyboard:resize.done') }).click();
  await panel.open();
  await phone.capture('panel-short-emoji');

  await panel.selectTab('gif');
  await expect(panel.getCells('gif').first()).toBeVisible();
  await waitForImages(phone);
  await phone.capture('panel-short-gif');

  await phone.setSystem({ isOnline: false });
  await phone.capture('panel-short-offline');
  await panel.selectTab('emoji');
  await panel.typeQuery('handshake');
  await phone.capture('panel-short-search');
  await panel.longPress(panel.getCell('handshake'));
  await phone.capture('panel-short-pair-tones');
});

test('Emoji and expressions screen', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/expressions' });
  await expect(page.getByTestId('emoji-cell').first()).toBeVisible();
  await phone.capture('expressions-emoji');

  await page.getByRole('button', { name: t('expressions:tabs.favorites') }).click();
  await phone.capture('expressions-favorites-empty');
  await page.getByRole('tab', { name: t('expressions:tabs.art'), exact: true }).click();
  await phone.capture('expressions-art');

  await page.getByRole('tab', { name: t('expressions:tabs.emoji'), exact: true }).click();
  await page.getByRole('searchbox').fill('hello');
  await phone.hideKeyboard();
  await expect(page.getByTestId('gif-cell').first()).toBeVisible();
  await waitForImages(phone);
  await phone.capture('expressions-search');

  await page.getByTestId('emoji-cell').first().click();
  await phone.capture('expressions-emoji-sheet');
  await page.getByRole('button', { name: t('common:close'), exact: true }).click();
  await page.getByTestId('gif-cell').first().click();
  await waitForImages(phone);
  await phone.capture('expressions-gif-sheet');
  await page.getByRole('button', { name: t('common:close'), exact: true }).click();

  await page.getByRole('button', { name: t('expressions:options.title') }).click();
  await phone.capture('expressions-options');
});
