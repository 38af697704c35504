import sharp from 'sharp';

import { callApi, createSession, launchSignedIn, setFault } from '../support/backend';
import { test } from '../support/fixtures';
import {
  createLandscapePhoto,
  createOwnTheme,
  createThemeStores,
  moderateTheme,
  pickPhoto,
  runThemeAction,
} from '../support/themes';

const STICKER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">
  <circle cx="300" cy="200" r="150" fill="#ffb347"/></svg>`;

test('My themes', async ({ phone, page }) => {
  const { t } = phone;
  const session = await createSession();
  async function submitOwnTheme(overrides: Parameters<typeof createOwnTheme>[0]) {
    const body = createOwnTheme(overrides);
    return { ...body, remoteId: (await callApi('POST', '/themes', { body, token: session.token })).remoteId };
  }
  const published = await submitOwnTheme({ name: 'Harbour' });
  const rejected = await submitOwnTheme({
    name: 'A rather long name for a theme',
    design: { kind: 'hearts', colors: ['#7a1f4d', '#9c2a5e', '#5d2a8c'], seed: 1 },
  });
  const pending = await submitOwnTheme({
    name: 'غابة الليل 🌲',
    design: { kind: 'forest', colors: ['#1b6b5e', '#031514', '#2f8068'], seed: 9 },
  });
  const remote = await submitOwnTheme({ name: 'From my tablet' });
  const queued = createOwnTheme({ name: 'Ink', design: undefined });
  await moderateTheme(published.remoteId, 'accept');
  await moderateTheme(remote.remoteId, 'accept');
  await moderateTheme(rejected.remoteId, 'reject', { reason: 'Its letters are too hard to read.' });
  const stores = createThemeStores(published, rejected, pending, queued);
  await launchSignedIn(phone, { path: '/themes', session, stores });
  await page.getByText(t('themes:library.remote')).waitFor();
  await phone.tapButton(t('themes:library.menu', { name: rejected.name }));
  await phone.capture('themes-menu-rejected');
  await phone.tapButton(t('close'));

  await phone.tapButton(t('themes:library.menu', { name: published.name }));
  await phone.capture('themes-menu-published');
  await phone.tapButton(t('themes:actions.delete'));
  await phone.capture('themes-delete');
  await phone.tapButton(t('cancel'));
  await phone.tapButton(t('close'));

  await phone.setSystem({ isOnline: false });
  await runThemeAction(phone, queued.name, 'publish');
  await page.getByText(t('themes:publish.queued')).waitFor();
  await phone.capture('themes-library');
});

test('A slow withdrawal', async ({ phone, page }) => {
  const { t } = phone;
  await launchSignedIn(phone, {
    path: '/themes',
    stores: createThemeStores(createOwnTheme({ name: 'Harbour' })),
  });
  await runThemeAction(phone, 'Harbour', 'publish');
  await page.getByText(t('themes:status.pending'), { exact: true }).waitFor();
  await setFault(phone, { mode: 'slow', pathPrefix: '/themes' });

  await runThemeAction(phone, 'Harbour', 'withdraw');
  await page.getByText(t('themes:withdraw.message')).waitFor();
  await page
    .getByRole('button', { name: t('themes:actions.withdraw'), exact: true })
    .last()
    .click();
  await page.getByText(t('themes:withdraw.sending')).waitFor();
  await phone.capture('themes-withdrawing');
});

test('A publish that waits for sign-in', async ({ phone, page }) => {
  const { t } = phone;
  const stores = createThemeStores(createOwnTheme({ name: 'Harbour' }));
  await phone.launch({ path: '/themes', stores, system: { isOnline: false } });
  await runThemeAction(phone, 'Harbour', 'publish');
  await page.getByText(t('themes:status.queued'), { exact: true }).waitFor();
  await phone.restart('/themes');
  await phone.tapButton(t('themes:library.menu', { name: 'Harbour' }));
  await phone.capture('themes-menu-queued');

  await phone.tapButton(t('account:signIn.title'));
  await page.getByTestId('sign-in-screen').waitFor();
});

test('Theme sharing', async ({ phone, page }) => {
  const { t } = phone;
  const stores = createThemeStores(createOwnTheme({ name: 'Harbour' }));
  await phone.launch({ path: '/themes', stores, system: { isOnline: false } });
  await runThemeAction(phone, 'Harbour', 'share');
  await phone.tapButton(t('themes:share.create'));
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('themes-share-offline');

  await phone.setSystem({ isOnline: true });
  await phone.tapButton(t('themes:share.create'));
  await page.getByTestId('share-link').waitFor();
  await phone.capture('themes-share-link');

  await phone.tapButton(t('close'));
  await phone.tapButton(t('close'));
  await phone.tapButton(t('themes:links.title'));
  await page.getByLabel(t('themes:links.field')).fill('https://example.com/harbour');
  await phone.hideKeyboard();
  await phone.tapButton(t('themes:links.open'));
  await phone.capture('themes-links-invalid');

  await phone.tapButton(t('close'));
  await runThemeAction(phone, 'Harbour', 'share');
  await phone.tapButton(t('themes:share.revoke'));
  await page.getByText(t('themes:share.revoked')).waitFor();
  await phone.capture('themes-share-revoked');
});

test('Theme Editor', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/themes' });
  await page.getByText(t('themes:library.emptyTitle')).waitFor();
  await phone.capture('themes-empty');

  await phone.tapButton(t('themes:library.create'));
  await page.getByText(t('themes:background.palette')).waitFor();
  await phone.capture('editor-design');

  await pickPhoto(phone, await createLandscapePhoto());
  await page.getByTestId('crop-frame').locator('img').waitFor({ state: 'attached' });
  await phone.capture('editor-crop');

  await phone.tapButton(t('themes:photo.use'));
  await page.getByTestId('theme-image').locator('img').waitFor({ state: 'attached' });
  await phone.tapButton(t('themes:actions.publish'));
  await phone.capture('editor-publish-photo');
  await phone.tapButton(t('cancel'));

  await page.getByRole('tab', { name: t('themes:editor.tabs.keys') }).click();
  await phone.capture('editor-keys');

  await page.getByRole('tab', { name: t('themes:editor.tabs.accent') }).click();
  await phone.tapButton(t('themes:color.custom', { field: t('themes:accent.color') }));
  await phone.capture('editor-picker');

  await page.getByLabel(t('themes:color.hex')).fill('orange');
  await page.getByText(t('themes:color.invalid')).waitFor();
  await phone.capture('editor-hex-invalid');
  await phone.hideKeyboard();

  await page.getByRole('tab', { name: t('themes:editor.tabs.text') }).click();
  await page.getByRole('radio', { name: t('themes:color.names.violet') }).click();
  await page.getByText(t('themes:contrast.banner')).waitFor();
  await phone.capture('editor-low-contrast');

  await phone.tapButton(t('themes:editor.save'));
  await phone.capture('editor-contrast-warning');
});

test('Theme Editor with bad input and full storage', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/theme-editor' });
  await phone.tapButton(t('themes:editor.rename'));
  await page.getByLabel(t('themes:editor.name')).fill(' 🌙 ');
  await phone.tapButton(t('done'));
  await phone.capture('editor-name-invalid');
  await phone.tapButton(t('close'));

  await pickPhoto(phone, Buffer.from('This is not a photo.'));
  await page.getByText(t('themes:photo.openFailed')).waitFor();
  await phone.capture('editor-photo-unreadable');

  await pickPhoto(phone, await sharp(Buffer.from(STICKER_SVG)).png().toBuffer());
  await phone.setSystem({ isStorageFull: true });
  await phone.tapButton(t('themes:photo.use'));
  await page.getByText(t('themes:photo.saveFailed')).waitFor();
  await phone.capture('editor-photo-failed');

  await phone.setSystem({ isStorageFull: false });
  await phone.tapButton(t('themes:photo.use'));
  await page.getByTestId('theme-image').locator('img').waitFor({ state: 'attached' });
  await phone.setSystem({ isStorageFull: true });
  await phone.tapButton(t('themes:editor.save'));
  await page.getByText(t('storage.saveFailed')).waitFor();
  await phone.capture('editor-save-failed');
});
