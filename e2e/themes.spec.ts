import { randomBytes } from 'node:crypto';

import { THEME_IMAGE_MAX_BYTES } from '@keyloom/contracts/theme';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { callApi, completeSignIn, launchSignedIn, setFault } from './support/backend';
import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import type { Phone } from './support/phone';
import {
  createLandscapePhoto,
  createOwnTheme,
  createThemeStores,
  moderateTheme,
  pickPhoto,
  runThemeAction,
} from './support/themes';

function getTile(page: Page, name: string) {
  return page.getByTestId(`theme-tile-${name}`);
}

async function usePhoto(phone: Phone, photo: Buffer) {
  await pickPhoto(phone, photo);
  await phone.page.getByRole('button', { name: 'Use photo' }).click();
  await phone.page.getByText('Colours from your photo').waitFor();
}

async function readPreviewImage(page: Page): Promise<Buffer> {
  const image = page.getByTestId('theme-image').locator('img');
  const response = await image.evaluate(async (element: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(element.src)).arrayBuffer()),
  ]);
  return Buffer.from(response);
}

/** A portrait photo as a camera stores it: sideways, with an EXIF rotation. Upright, it is red above blue. */
async function createSidewaysPhoto(): Promise<Buffer> {
  const redHalf = await sharp({ create: { width: 600, height: 600, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  return sharp({ create: { width: 1200, height: 600, channels: 3, background: 'blue' } })
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test('Acceptance 6: a theme made from a gallery image appears in the grid and on the keyboard', async ({
  phone,
  page,
}) => {
  await phone.launch({ path: '/themes' });
  await expect(page.getByText('No themes of your own yet')).toBeVisible();

  await page.getByRole('button', { name: 'Create a theme' }).click();
  await usePhoto(phone, await createLandscapePhoto());
  await page.getByRole('button', { name: 'Save theme' }).click();

  await expect(getTile(page, 'My theme').getByRole('radio')).toBeChecked();
  await phone.openChat();
  await expect(new Keyboard(page).root.getByTestId('theme-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1440,
  );
});

test('Acceptance 7: Publish opens Sign-in, and the theme is then pending', async ({ phone, page }) => {
  await phone.launch({ path: '/theme-editor' });

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await completeSignIn(phone);

  await expect(getTile(page, 'My theme').getByText('Pending')).toBeVisible();
});

test('dragging the crop selects that part of a rotated photo', async ({ phone, page }) => {
  await phone.launch({ path: '/theme-editor' });
  await pickPhoto(phone, await createSidewaysPhoto());
  const touch = new Keyboard(page);
  const center = await touch.getCenter(page.getByTestId('crop-frame'));

  await touch.drag([center, { x: center.x, y: center.y + 200 }]);
  await touch.release();
  await page.getByRole('button', { name: 'Use photo' }).click();

  const { channels } = await sharp(await readPreviewImage(page)).stats();
  expect(channels[0].min).toBeGreaterThan(240);
});

test('a huge, noisy photo is shrunk to the size limit', async ({ phone, page }) => {
  const raw = { width: 4000, height: 3000, channels: 3 } as const;
  const photo = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .jpeg()
    .toBuffer();
  await phone.launch({ path: '/theme-editor' });

  await usePhoto(phone, photo);

  expect(photo.length).toBeGreaterThan(THEME_IMAGE_MAX_BYTES);
  expect((await readPreviewImage(page)).length).toBeLessThanOrEqual(THEME_IMAGE_MAX_BYTES);
});

test('dragging in the colour picker sets the hex code', async ({ phone, page }) => {
  await phone.launch({ path: '/theme-editor' });
  await page.getByRole('tab', { name: 'Accent' }).click();
  await page.getByRole('button', { name: 'Accent colour: pick any colour' }).click();
  const touch = new Keyboard(page);
  const center = await touch.getCenter(page.getByTestId('saturation-pad'));

  await touch.drag([center, { x: center.x, y: center.y + 100 }]);
  await touch.release();

  await expect(page.getByLabel('Hex code')).toHaveValue('#000000');
});

test('leaving the editor with unsaved changes asks first', async ({ phone, page }) => {
  await phone.launch({ path: '/theme-editor' });
  await page.getByRole('button', { name: 'Shuffle' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a publish made offline shows as queued, and is sent after a restart online', async ({
  phone,
  page,
}) => {
  const theme = createOwnTheme();
  await launchSignedIn(phone, {
    path: '/themes',
    stores: createThemeStores(theme),
    system: { isOnline: false },
  });

  await runThemeAction(phone, theme.name, 'publish');
  await expect(getTile(page, theme.name).getByText('Queued')).toBeVisible();
  await page.getByText("It will be sent when you're back online.").waitFor();
  await phone.restart('/themes');
  await phone.setSystem({ isOnline: true });

  await expect(getTile(page, theme.name).getByText('Pending')).toBeVisible();
});

test('a refused publish marks the theme rejected, and it can be sent again', async ({ phone, page }) => {
  const theme = createOwnTheme();
  await launchSignedIn(phone, { path: '/themes', stores: createThemeStores(theme) });
  await setFault(phone, { mode: 'refuse', pathPrefix: '/themes' });

  await runThemeAction(phone, theme.name, 'publish');
  await expect(getTile(page, theme.name).getByText('Rejected')).toBeVisible();
  await setFault(phone, { mode: 'none' });
  await runThemeAction(phone, theme.name, 'publish');

  await expect(getTile(page, theme.name).getByText('Pending')).toBeVisible();
});

test("the creator sees a moderator's rejection reason", async ({ phone, page }) => {
  const theme = createOwnTheme();
  const { token } = await launchSignedIn(phone, { path: '/themes', stores: createThemeStores(theme) });
  await runThemeAction(phone, theme.name, 'publish');
  await getTile(page, theme.name).getByText('Pending').waitFor();
  const [{ remoteId }] = (await callApi('GET', '/submissions', { token })).items;

  await moderateTheme(remoteId, 'reject', { reason: 'Too dark to read.' });
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Themes' }).click();

  await expect(getTile(page, theme.name).getByText('Too dark to read.')).toBeVisible();
});

test('withdrawing a theme removes it from the server and keeps it on the phone', async ({ phone, page }) => {
  const theme = createOwnTheme();
  const { token } = await launchSignedIn(phone, { path: '/themes', stores: createThemeStores(theme) });
  await runThemeAction(phone, theme.name, 'publish');
  await getTile(page, theme.name).getByText('Pending').waitFor();

  await runThemeAction(phone, theme.name, 'withdraw');
  await page.getByRole('button', { name: 'Withdraw', exact: true }).last().click();

  await expect(getTile(page, theme.name).getByText('Pending')).toBeHidden();
  await expect(getTile(page, theme.name)).toBeVisible();
  expect((await callApi('GET', '/submissions', { token })).items).toEqual([]);
});

test('deleting the account clears the badge of its theme', async ({ phone, page }) => {
  const theme = createOwnTheme();
  await launchSignedIn(phone, { path: '/themes', stores: createThemeStores(theme) });
  await runThemeAction(phone, theme.name, 'publish');
  await getTile(page, theme.name).getByText('Pending').waitFor();
  await phone.restart('/account');

  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');

  await page.getByText('Your account was deleted.').waitFor();
  await phone.restart('/themes');
  await expect(getTile(page, theme.name)).toBeVisible();
  await expect(getTile(page, theme.name).getByText('Pending')).toBeHidden();
});

test('a shared photo theme is announced, and installs from its link without an account', async ({
  phone,
  page,
}) => {
  await phone.launch({ path: '/theme-editor' });
  await usePhoto(phone, await createLandscapePhoto());

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Your photo will leave this phone.')).toBeVisible();
  await page.getByRole('button', { name: 'Create link' }).click();
  await phone.restart(new URL(await page.getByTestId('share-link').innerText()).pathname);
  await page.getByRole('button', { name: 'Install' }).click();
  await page.getByText('is on your keyboard.').waitFor();

  await phone.openChat();
  await expect(new Keyboard(page).root.getByTestId('theme-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1440,
  );
});

test('a share whose response was lost gives the same link when it is repeated', async ({ phone, page }) => {
  const theme = createOwnTheme();
  await phone.launch({ path: '/themes', stores: createThemeStores(theme) });
  await runThemeAction(phone, theme.name, 'share');
  let lostLink = '';
  await page.route(
    '**/shares',
    async (route) => {
      lostLink = (await (await route.fetch()).json()).url;
      await route.abort();
    },
    { times: 1 },
  );
  await phone.tapButton('Create link');
  await page.getByText("You're offline.").waitFor();

  await phone.tapButton('Create link');

  await expect(page.getByTestId('share-link')).toContainText(lostLink);
});

test('a link that was turned off no longer opens', async ({ phone, page }) => {
  const theme = createOwnTheme();
  await phone.launch({ path: '/themes', stores: createThemeStores(theme) });
  await runThemeAction(phone, theme.name, 'share');
  await page.getByRole('button', { name: 'Create link' }).click();
  const link = await page.getByTestId('share-link').innerText();

  await page.getByRole('button', { name: 'Turn off link' }).click();
  await page.getByText('The link is off').waitFor();
  await phone.restart(new URL(link).pathname);

  await expect(page.getByText('This theme is no longer available')).toBeVisible();
});
