import type { ExpressionTab } from '@/expressions/browser/tabs';

import { setFault } from '../support/backend';
import {
  AVATAR_GIF_STORES,
  ExpressionPanel,
  waitForImages,
  writeAvatarGif,
} from '../support/expression-panel';
import { expect, test } from '../support/fixtures';

test('Expression Panel', async ({ phone }) => {
  const { t } = phone;
  const panel = new ExpressionPanel(phone);
  await phone.launch();
  await phone.openChat();
  await panel.open();
  await phone.capture('panel-emoji');

  await panel.selectCategory(t('expressions:emojiCategories.people'));
  await panel.longPress(panel.getEmojiCell('👋'));
  await phone.capture('panel-tones');
  await panel.popup.getByLabel(t('expressions:tones.medium'), { exact: true }).tap();
  await panel.selectCategory(t('expressions:emojiCategories.food'));
  await panel.longPress(panel.getEmojiCell('🍉'));
  await phone.capture('panel-favorite-popup');
  await phone.tapButton(t('expressions:favorites.add'));
  await panel.closePopup();
  await panel.selectCategory(t('expressions:sections.recent'));
  await phone.capture('panel-recents');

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
  await panel.selectCategory(t('expressions:artCategories.stars'));
  await phone.capture('panel-art-symbols');

  await phone.setSystem({ isOnline: false });
  await panel.selectTab('gif');
  await phone.capture('panel-offline');
});

test('Expression Panel with a failing server', async ({ phone, page }) => {
  const { t } = phone;
  const panel = new ExpressionPanel(phone);
  await phone.launch();
  await phone.openChat();
  await panel.open();
  await setFault(phone, { mode: 'slow', pathPrefix: '/stickers-gifs' });
  await panel.selectTab('sticker');
  await phone.capture('panel-loading');

  await setFault(phone, { mode: 'unavailable', pathPrefix: '/stickers-gifs' });
  await panel.selectTab('gif');
  await expect(panel.root.getByText(t('expressions:failed.title'))).toBeVisible();
  await phone.capture('panel-server-error');

  await setFault(phone, { mode: 'unavailable', pathPrefix: '/stickers-gifs/' });
  await phone.tapButton(t('expressions:retry'));
  await expect(page.getByTestId('image-failed').first()).toBeVisible();
  await panel.getCells('gif').first().tap();
  await expect(page.getByText(t('expressions:send.failed'))).toBeVisible();
  await phone.capture('panel-images-failed');

  await setFault(phone, { mode: 'slow', pathPrefix: '/stickers-gifs/full' });
  await panel.selectCategory(t('expressions:topics.greetings'));
  await expect(page.getByTestId('image-loaded').first()).toBeVisible({ timeout: 60_000 });
  await panel.getCells('gif').first().tap();
  await phone.capture('panel-sending');
});

test('Expression Panel on iOS without Full Access', async ({ phone, page }) => {
  const panel = new ExpressionPanel(phone);
  await phone.launch({
    system: { platform: 'ios', hasFullAccess: false, acceptsImages: false },
    stores: AVATAR_GIF_STORES,
  });
  await writeAvatarGif(phone);
  await phone.openChat();
  await panel.open();
  await panel.selectTab('gif');
  await phone.capture('panel-no-full-access');

  await panel.selectTab('avatar');
  await waitForImages(phone);
  await phone.capture('panel-avatar');
  await panel.getCells('avatar').tap();
  await expect(page.getByText(phone.t('expressions:send.needsFullAccess'))).toBeVisible();
  await phone.capture('panel-avatar-not-copied');
  await phone.tapButton(phone.t('animation:title'));
  await phone.capture('composer-no-full-access');
});

test('Expression Panel search', async ({ phone }) => {
  const panel = new ExpressionPanel(phone);
  await phone.launch({ system: { acceptsImages: false } });
  await phone.openChat();
  await panel.open();
  await panel.typeQuery('');
  await phone.capture('panel-search-empty');
  await panel.keyboard.typeText('qqq');
  await expect(
    panel.root.getByText(phone.t('expressions:search.emptyTitle', { query: 'qqq' })),
  ).toBeVisible();
  await phone.capture('panel-search-typing-no-results');
  await panel.keyboard.tapKey('enter');
  await phone.capture('panel-search-no-results');

  await phone.tapButton(phone.t('keyboard:search.clear'));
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
  await panel.longPress(panel.getEmojiCell('🤝'));
  await phone.capture('panel-short-pair-tones');
});

test('Emoji and expressions screen', async ({ phone, page }) => {
  const { t } = phone;
  const selectTab = (tab: ExpressionTab) =>
    page
      .getByRole('tab', { name: t(`expressions:tabs.${tab}`) })
      .first()
      .click();
  await phone.launch({ path: '/expressions' });
  await expect(page.getByTestId('emoji-cell').first()).toBeVisible();
  await phone.capture('expressions-emoji');

  await page.getByRole('button', { name: t('expressions:tabs.favorites') }).click();
  await phone.capture('expressions-favorites-empty');
  await selectTab('art');
  await phone.capture('expressions-art');

  await selectTab('avatar');
  await phone.capture('expressions-avatar-empty');
  for (const type of ['sticker', 'gif'] as const) {
    await selectTab(type);
    await expect(page.getByTestId(`${type}-cell`).first()).toBeVisible();
    await waitForImages(phone);
    await phone.capture(`expressions-${type}`);
  }

  await selectTab('emoji');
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
  await phone.tapButton(t('expressions:favorites.add'));
  await phone.setSystem({ isOnline: false });
  await phone.tapButton(t('expressions:details.share'));
  await expect(page.getByText(t('expressions:details.offline'))).toBeVisible();
  await phone.capture('expressions-share-failed');
  await page.getByRole('button', { name: t('common:close'), exact: true }).click();
  await phone.capture('expressions-search-offline');
  await selectTab('gif');
  await phone.capture('expressions-offline');
  await phone.tapButton(t('expressions:tabs.favorites'));
  await phone.capture('expressions-favorites');

  await page.getByRole('button', { name: t('expressions:options.title') }).click();
  await phone.capture('expressions-options');
});
