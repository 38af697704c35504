import { AVATAR_STORES, decodeGif, getOption, RENDERING_TIMEOUT } from './support/avatars';
import { ExpressionPanel } from './support/expression-panel';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const WAVE_DESCRIPTION = 'Avatar: Wave, “Hi!”';

async function openWave(phone: Phone) {
  await phone.launch({ path: '/avatar', stores: AVATAR_STORES });
  await phone.tapButton('Wave');
}

async function saveGif(phone: Phone) {
  await phone.tapButton('Save to keyboard');
  await expect(phone.page.getByRole('button', { name: 'Saved' })).toBeVisible(RENDERING_TIMEOUT);
}

async function openSavedGifs(phone: Phone) {
  await phone.restart('/avatar');
  await phone.page.getByText('Your GIFs').tap();
}

test('a new avatar keeps its parts after a restart', async ({ phone }) => {
  await phone.launch({ path: '/avatar' });
  await phone.tapButton('Create your avatar');
  await getOption(phone, 'Square face').tap();
  await getOption(phone, 'Light brown').tap();
  await phone.tapButton('Save avatar');
  await expect(getOption(phone, 'Avatar 1')).toBeChecked();

  await phone.restart('/avatar');
  await phone.tapButton('Edit avatar');

  await expect(getOption(phone, 'Square face')).toBeChecked();
  await expect(getOption(phone, 'Light brown')).toBeChecked();
});

test('an avatar that cannot be saved stays in the editor', async ({ phone, page }) => {
  await phone.launch({ path: '/avatar' });
  await phone.tapButton('Create your avatar');
  await getOption(phone, 'Square face').tap();
  await phone.setSystem({ isStorageFull: true });

  await phone.tapButton('Save avatar');

  await expect(page.getByText("That change couldn't be saved.")).toBeVisible();
  await expect(getOption(phone, 'Square face')).toBeChecked();
});

test('a saved GIF loops, has differing frames and is sent from the keyboard', async ({ phone, page }) => {
  await openWave(phone);
  await saveGif(phone);

  const panel = new ExpressionPanel(phone);
  await phone.openChat();
  await panel.open();
  await panel.selectTab('avatar');
  await panel.getCell(WAVE_DESCRIPTION).tap();

  const sentImage = page.getByTestId('chat-messages').getByAltText(WAVE_DESCRIPTION);
  expect(await decodeGif(phone, await sentImage.getAttribute('src'))).toEqual({
    width: 288,
    height: 288,
    loopCount: 0,
    frameCount: 20,
    distinctFrameCount: 20,
  });
});

test('Cancel stops the rendering and saves nothing', async ({ phone, page }) => {
  await openWave(phone);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await phone.tapButton('Save to keyboard');
  await expect(page.getByRole('progressbar')).toBeVisible();

  await phone.tapButton('Cancel');
  await page.clock.resume();

  await expect(page.getByRole('button', { name: 'Save to keyboard' })).toBeEnabled();
  await openSavedGifs(phone);
  await expect(page.getByText('No GIFs yet')).toBeVisible();
});

test('a save on a full phone says why, and succeeds once there is space', async ({ phone, page }) => {
  await openWave(phone);
  await phone.setSystem({ isStorageFull: true });
  await phone.tapButton('Save to keyboard');
  await expect(page.getByText("The GIF couldn't be saved.")).toBeVisible(RENDERING_TIMEOUT);

  await phone.setSystem({ isStorageFull: false });
  await saveGif(phone);

  await expect(page.getByText("The GIF couldn't be saved.")).toBeHidden();
});

test('a deleted GIF leaves the studio', async ({ phone, page }) => {
  await openWave(phone);
  await saveGif(phone);
  await openSavedGifs(phone);

  await phone.tapButton(WAVE_DESCRIPTION);
  await phone.tapButton('Delete GIF');
  await phone.tapButton('Delete');

  await expect(page.getByText('No GIFs yet')).toBeVisible();
});
