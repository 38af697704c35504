import { callApi, createModeratorSession, launchSignedIn } from '../support/backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  createLandscapePhoto,
  createOwnTheme,
  createThemeStores,
  pickPhoto,
  publishTheme,
  runThemeAction,
  submitTheme,
} from '../support/themes';

async function waitForImages({ page }: Phone) {
  await page.waitForFunction(
    () => document.images.length > 0 && [...document.images].slice(0, 8).every((image) => image.complete),
  );
}

test('My themes', async ({ phone, page }) => {
  const { t } = phone;
  const rejected = createOwnTheme({
    name: 'A rather long name for a theme',
    design: { kind: 'hearts', colors: ['#7a1f4d', '#9c2a5e', '#5d2a8c'], seed: 1 },
    publishState: 'rejected',
    rejectionReason: 'Its letters are too hard to read.',
  });
  await phone.launch({
    path: '/themes',
    stores: createThemeStores(createOwnTheme({ name: 'Harbour', publishState: 'pending' }), rejected),
  });
  await page.getByTestId('theme-tile-Harbour').waitFor();
  await phone.capture('themes-library');

  await page.getByRole('button', { name: t('themes:library.menu', { name: rejected.name }) }).click();
  await phone.capture('themes-menu');
  await page.getByRole('button', { name: t('close') }).click();

  await runThemeAction(phone, 'Harbour', 'edit');
  await page.getByRole('button', { name: t('themes:actions.share'), exact: true }).click();
  await phone.capture('themes-share');
  await page.getByRole('button', { name: t('themes:share.create') }).click();
  await page.getByTestId('share-link').waitFor();
  await phone.capture('themes-share-link');
  await page.getByRole('button', { name: t('close') }).click();
  await page.getByRole('button', { name: t('back'), exact: true }).click();

  await page.getByRole('button', { name: t('themes:links.title') }).click();
  await phone.capture('themes-links');
});

test('Theme Editor', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/themes' });
  await page.getByText(t('themes:library.emptyTitle')).waitFor();
  await phone.capture('themes-empty');

  await page.getByRole('button', { name: t('themes:library.create') }).click();
  await page.getByText(t('themes:background.palette')).waitFor();
  await phone.capture('themes-editor-design');

  await pickPhoto(phone, await createLandscapePhoto());
  await page.getByTestId('crop-frame').locator('img').waitFor({ state: 'attached' });
  await phone.capture('themes-editor-crop');
  await page.getByRole('button', { name: t('themes:photo.use') }).click();
  await page.getByTestId('theme-image').locator('img').waitFor({ state: 'attached' });
  await phone.capture('themes-editor-photo');

  await page.getByRole('tab', { name: t('themes:editor.tabs.keys') }).click();
  await phone.capture('themes-editor-keys');

  await page.getByRole('tab', { name: t('themes:editor.tabs.accent') }).click();
  await page
    .getByRole('button', { name: t('themes:color.custom', { field: t('themes:accent.color') }) })
    .click();
  await phone.capture('themes-editor-picker');

  await page.getByRole('tab', { name: t('themes:editor.tabs.text') }).click();
  await page.getByRole('radio', { name: t('themes:color.names.violet') }).click();
  await page.getByText(t('themes:contrast.banner')).waitFor();
  await phone.capture('themes-editor-text');
});

test('Theme Market', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/market' });
  await waitForImages(phone);
  await phone.capture('market-top');

  await page.getByTestId('market-card').first().click();
  await page.getByTestId('trial-field').waitFor();
  await phone.capture('market-detail');
  await page.getByRole('button', { name: t('market:report.title') }).click();
  await phone.capture('market-report');
  await page.getByRole('button', { name: t('close') }).click();
  await page.getByRole('button', { name: t('back'), exact: true }).click();

  await page.getByRole('button', { name: t('market:filters.color') }).click();
  const filteredList = page.waitForResponse(/color=teal/);
  await page.getByRole('radio', { name: t('market:filters.colors.teal') }).click();
  await filteredList;
  await waitForImages(phone);
  await phone.capture('market-filters');

  await page.getByRole('tab', { name: t('market:tabs.search') }).click();
  await page.getByRole('searchbox').fill('zebra');
  await page.getByText(t('market:empty.message')).waitFor();
  await phone.hideKeyboard();
  await phone.capture('market-no-results');
});

test('Theme moderation', async ({ phone, page }) => {
  const { t } = phone;
  const [pendingId, reportedId] = [await submitTheme(), await publishTheme()];
  await callApi('POST', `/themes/${reportedId}/report`, {
    body: { reason: 'copyright', details: 'This is my painting.' },
  });
  await launchSignedIn(phone, { path: '/moderation', session: await createModeratorSession() });

  await page.getByRole('tab', { name: t('market:moderation.themes.title') }).click();
  await expect(page.getByTestId(`moderation-card-${pendingId}`).locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
  await phone.capture('market-moderation-queue');

  await page.getByRole('tab', { name: t('market:moderation.reports.title') }).click();
  const reportedCard = page.getByTestId(`moderation-card-${reportedId}`);
  await expect(reportedCard.locator('img')).toHaveJSProperty('naturalWidth', 720);
  await phone.capture('market-moderation-reports');
  await reportedCard.getByRole('button', { name: t('market:moderation.reports.reject') }).click();
  await phone.capture('market-moderation-reason');
});
