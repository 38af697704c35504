import type { Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { callApi, createModeratorSession, launchSignedIn, setFault } from '../support/backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { createOwnTheme, publishTheme, submitTheme } from '../support/themes';

async function waitForImages({ page }: Phone) {
  await page.waitForFunction(
    () => document.images.length > 0 && [...document.images].slice(0, 8).every((image) => image.complete),
  );
}

/** The queues are shared with other tests and variants, so the phone receives only the themes in `remoteIds`. */
function filterModerationQueues({ page }: Phone, remoteIds: string[]) {
  return page.route(`${API_URL}/moderation/{themes,reports}`, async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const ownItems = items.filter(({ remoteId }) => remoteIds.includes(remoteId));
    await route.fulfill({ response, json: { items: ownItems, nextCursor: null } });
  });
}

test('Theme Market', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/market' });
  await waitForImages(phone);
  await phone.capture('market-top');

  await phone.tapButton(t('market:filters.color'));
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

  await phone.tapButton(t('market:empty.action'));
  const searchResults = page.waitForResponse(/q=/);
  await page.getByRole('searchbox').fill(t('themes:designs.forest'));
  await searchResults;
  await phone.hideKeyboard();
  await waitForImages(phone);
  await phone.capture('market-search');
});

test('Theme Market without its server', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/market', system: { isOnline: false } });
  await page.getByText(t('offline.title')).waitFor();
  await phone.capture('market-offline');

  await setFault(phone, { mode: 'unavailable', pathPrefix: '/themes' });
  await phone.setSystem({ isOnline: true });
  await phone.tapButton(t('retry'));
  await page.getByText(t('error.title')).waitFor();
  await phone.capture('market-error');

  await setFault(phone, { mode: 'slow', pathPrefix: '/themes' });
  await page.getByRole('tab', { name: t('market:tabs.new') }).click();
  await phone.capture('market-loading');

  await setFault(phone, { mode: 'none' });
  await page.route(/cursor=/, (route) => route.abort());
  await page.getByRole('tab', { name: t('market:tabs.top') }).click();
  const retryButton = page.getByRole('button', { name: t('retry') });
  await expect(async () => {
    await page.getByTestId('market-card').last().scrollIntoViewIfNeeded();
    await retryButton.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass();
  await phone.capture('market-next-page-failed');
});

test('Theme Detail', async ({ phone, page }) => {
  const { t } = phone;
  await launchSignedIn(phone, {
    path: `/s/${await publishTheme(createOwnTheme({ name: 'Night Harbour' }))}`,
  });
  await page.getByTestId('trial-field').waitFor();
  await phone.capture('detail-unrated');

  await phone.tapButton(t('market:report.title'));
  await page.getByRole('radio', { name: t('market:report.reasons.copyright') }).click();
  await phone.capture('detail-report');
  await phone.tapButton(t('close'));

  await phone.setSystem({ isOnline: false });
  await page.getByRole('radio', { name: t('market:rating.stars', { count: 4 }) }).click();
  await phone.tapButton(t('market:install.available'));
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('detail-offline-actions');

  await phone.setSystem({ isOnline: true });
  await page.getByText(t('market:rating.saved')).waitFor();
  const downloadRoute = new Promise<Route>((resolve) => void page.route(/\/download$/, resolve));
  await phone.tapButton(t('market:install.available'));
  await phone.capture('detail-installing');

  await (await downloadRoute).continue();
  await page.getByRole('button', { name: t('market:install.active') }).waitFor();
  await phone.capture('detail-installed');
});

test('Theme links', async ({ phone, page }) => {
  const { t } = phone;
  const body = createOwnTheme({ name: 'ليل الميناء 🌙' });
  const { remoteId, revokeToken } = await callApi('POST', '/shares', { body });
  await setFault(phone, { mode: 'slow', pathPrefix: '/themes' });
  await phone.launch({ path: `/s/${remoteId}` });
  await page.getByText(t('market:detail.title'), { exact: true }).waitFor();
  await phone.capture('detail-loading');

  await setFault(phone, { mode: 'none' });
  await phone.restart(`/s/${remoteId}`);
  await page.getByText(t('market:detail.unlisted')).waitFor();
  await phone.capture('detail-shared');

  await page.goto(`${API_URL}/s/${remoteId}`);
  await phone.saveScreenshot('share-page');

  await callApi('DELETE', `/shares/${remoteId}`, { token: revokeToken });
  await page.reload();
  await phone.saveScreenshot('share-page-revoked');

  await phone.restart(`/s/${remoteId}`);
  await page.getByText(t('market:detail.unavailableTitle')).waitFor();
  await phone.capture('detail-unavailable');
});

test('Theme moderation', async ({ phone, page }) => {
  const { t } = phone;
  const getPreview = (remoteId: string) => page.getByTestId(`moderation-card-${remoteId}`).locator('img');
  const [pendingId, reportedId] = [await submitTheme(), await publishTheme()];
  await callApi('POST', `/themes/${reportedId}/report`, {
    body: { reason: 'copyright', details: 'This is my painting.' },
  });
  await filterModerationQueues(phone, [pendingId, reportedId]);
  await launchSignedIn(phone, { path: '/moderation', session: await createModeratorSession() });

  await page.getByRole('tab', { name: t('market:moderation.themes.title') }).click();
  await expect(getPreview(pendingId)).toHaveJSProperty('naturalWidth', 720);
  await phone.capture('market-moderation-queue');

  await page.getByRole('tab', { name: t('market:moderation.reports.title') }).click();
  await expect(getPreview(reportedId)).toHaveJSProperty('naturalWidth', 720);
  await phone.capture('market-moderation-reports');
  await phone.tapButton(t('market:moderation.reports.reject'));
  await phone.capture('market-moderation-reason');

  await phone.tapButton(t('close'));
  await page.getByRole('tab', { name: t('market:moderation.themes.title') }).click();
  await phone.tapButton(t('market:moderation.themes.approve'));
  await page.getByText(t('market:moderation.themes.emptyTitle')).waitFor();
  await phone.capture('market-moderation-empty');
});
