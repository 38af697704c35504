import { CATEGORY_IDS } from '@/features/avatar/editor/part-categories';

import { AVATAR_STORES, getOption, openComposer, RENDERING_TIMEOUT } from '../support/avatars';
import { expect, test } from '../support/fixtures';

test('Avatar editor', async ({ phone }) => {
  const { t } = phone;
  await phone.launch({ path: '/avatar' });
  await expect(phone.page.getByText(t('avatar:welcome.title'))).toBeVisible();
  await phone.capture('avatar-welcome');

  await phone.tapButton(t('avatar:welcome.action'));
  await expect(phone.page.getByTestId('avatar-preview')).toBeVisible();
  for (const categoryId of CATEGORY_IDS) {
    await getOption(phone, t(`avatar:categories.${categoryId}`)).tap();
    await phone.capture(`avatar-editor-${categoryId}`);
  }

  await phone.setSystem({ isStorageFull: true });
  await phone.tapButton(t('avatar:editor.save'));
  await phone.capture('avatar-editor-save-failed');
});

test('Avatar GIF', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/avatar', stores: AVATAR_STORES });
  await expect(page.getByText(t('avatar:tabs.moves'), { exact: true })).toBeVisible();
  await phone.capture('avatar-moves');
  await page.getByText(t('avatar:tabs.gifs'), { exact: true }).tap();
  await phone.capture('avatar-gifs-empty');
  await phone.tapButton(t('avatar:gifs.emptyAction'));

  await phone.tapButton(t('avatar:moves.laugh.name'));
  await phone.tapButton(t('common:share'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture('avatar-gif-rendering');
  await expect.poll(() => phone.getCalls('shareFile'), RENDERING_TIMEOUT).toHaveLength(1);

  await phone.setSystem({ isStorageFull: true });
  await phone.tapButton(t('avatar:maker.save'));
  await expect(page.getByText(t('animation:failures.output'))).toBeVisible();
  await phone.capture('avatar-gif-failed');

  await phone.setSystem({ isStorageFull: false });
  await phone.tapButton(t('avatar:maker.save'));
  await expect(page.getByText(t('avatar:maker.savedMessage'))).toBeVisible();
  await phone.capture('avatar-gif-saved');
  await phone.restart('/avatar');
  await page.getByText(t('avatar:tabs.gifs'), { exact: true }).tap();
  const texts = { move: t('avatar:moves.laugh.name'), caption: t('avatar:moves.laugh.caption') };
  await phone.tapButton(t('avatar:gifs.captionedDescription', texts));
  await phone.capture('avatar-saved-gif');
});

test('Animated message', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/animated-message' });
  await phone.tapButton(t('animation:copy'));
  await phone.capture('animated-message-empty');
  await page.getByRole('textbox', { name: t('animation:message') }).fill('صباح الخير ☀️');
  await page.getByRole('textbox', { name: t('animation:message') }).press('Enter');
  await expect(getOption(phone, t('animation:effects.bounce'))).toContainText('صباح');
  await phone.capture('animated-message');

  const { keyboard } = await openComposer(phone);
  await keyboard.typeText('see you soon');
  await expect(getOption(phone, t('animation:effects.bounce'))).toContainText('soon');
  await phone.capture('composer-typing');
  await getOption(phone, t('animation:effects.hearts')).tap();
  await phone.capture('composer-preview');
  await page
    .locator('#keyboard')
    .getByRole('button', { name: t('animation:send') })
    .tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture('composer-rendering');
  await expect(page.getByTestId('chat-messages').getByAltText('see you soon')).toBeVisible(RENDERING_TIMEOUT);
  await phone.capture('composer-sent');
});
