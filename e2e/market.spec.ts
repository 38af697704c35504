import { API_URL } from './support/addresses';
import { callApi, completeSignIn, createModeratorSession, launchSignedIn } from './support/backend';
import { expect, test } from './support/fixtures';
import { createOwnTheme, publishTheme, submitTheme } from './support/themes';

test('Acceptance 8: rating 4 and then 2 keeps the count, and the average reflects 2', async ({
  phone,
  page,
}) => {
  const remoteId = await publishTheme();
  await callApi('PUT', `/dev/themes/${remoteId}/ratings`, { body: { stars: [5] } });
  await launchSignedIn(phone, { path: `/s/${remoteId}` });
  const statistic = page.getByTestId('rating-statistic');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(statistic).toHaveText(/4\.5\s*2 ratings/);
  await page.getByRole('radio', { name: '2 stars' }).click();

  await expect(statistic).toHaveText(/3\.5\s*2 ratings/);
});

test('rating while signed out opens Sign-in, and then counts', async ({ phone, page }) => {
  await phone.launch({ path: `/s/${await publishTheme()}` });

  await page.getByRole('radio', { name: '5 stars' }).click();
  await completeSignIn(phone);

  await expect(page.getByTestId('rating-statistic')).toHaveText(/5\.0\s*1 rating/);
});

test('a rating made offline shows as queued until the network returns', async ({ phone, page }) => {
  await launchSignedIn(phone, { path: `/s/${await publishTheme()}` });
  await page.getByText('Rate this theme').waitFor();
  await phone.setSystem({ isOnline: false });

  await page.getByRole('radio', { name: '3 stars' }).click();
  await expect(page.getByText('Queued.')).toBeVisible();
  await phone.setSystem({ isOnline: true });

  await expect(page.getByTestId('rating-statistic')).toHaveText(/3\.0\s*1 rating/);
});

test('a theme is found, tried and installed without an account', async ({ phone, page }) => {
  await phone.launch({ path: '/market' });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('twilight mountains');
  await expect(page.getByTestId('market-card')).toHaveCount(1);
  await page.getByTestId('market-card').click();

  await page.getByTestId('preview-key-h').click();
  await page.getByTestId('preview-key-i').click();
  await expect(page.getByTestId('trial-field')).toHaveText('hi');
  await page.getByRole('button', { name: 'Install', exact: true }).click();
  await page.getByText('is on your keyboard.').waitFor();

  await phone.restart('/themes');
  await expect(page.getByRole('radio', { name: /^Twilight/ })).toBeChecked();
});

test('scrolling to the end loads the next page', async ({ phone, page }) => {
  await phone.launch({ path: '/market' });
  const nextPageRequest = page.waitForRequest(/\/themes\?.*cursor=/);
  const cards = page.getByTestId('market-card');

  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    expect(await cards.count()).toBeGreaterThan(30);
  }).toPass();

  expect((await (await nextPageRequest).response())?.ok()).toBe(true);
});

test('the offline market offers Retry', async ({ phone, page }) => {
  await phone.launch({ path: '/market', system: { isOnline: false } });
  await expect(page.getByText("You're offline")).toBeVisible();

  await phone.setSystem({ isOnline: true });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('market-card').first()).toBeVisible();
});

test('a name with markup stays text in the app and on the share page', async ({ phone, page }) => {
  const name = '<b>Hi</b> & "{{x}}" $t(back)';
  const remoteId = await publishTheme(createOwnTheme({ name }));

  await phone.launch({ path: `/s/${remoteId}` });
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('button', { name: 'Install' }).click();
  await expect(page.getByText(`“${name}” is on your keyboard.`)).toBeVisible();

  await page.goto(`${API_URL}/s/${remoteId}`);
  await expect(page.getByRole('heading')).toHaveText(name);
});

test('a moderator accepts a pending theme into the market', async ({ phone, page }) => {
  const remoteId = await submitTheme();
  await launchSignedIn(phone, { path: '/moderation', session: await createModeratorSession() });
  const card = page.getByTestId(`moderation-card-${remoteId}`);

  await page.getByRole('tab', { name: 'Themes' }).click();
  await card.getByRole('button', { name: 'Accept' }).click();

  await expect(card).toBeHidden();
  expect(await callApi('GET', `/themes/${remoteId}`)).toMatchObject({ status: 'published' });
});

test('a reported theme reaches a moderator, who takes it down', async ({ phone, page }) => {
  const remoteId = await publishTheme();
  await launchSignedIn(phone, { path: `/s/${remoteId}`, session: await createModeratorSession() });
  await page.getByRole('button', { name: 'Report this theme' }).click();
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('A moderator will take a look.').waitFor();

  await phone.restart('/moderation');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByTestId(`moderation-card-${remoteId}`).getByRole('button', { name: 'Take down' }).click();
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take down' }).click();
  await page.getByText('was taken down.').waitFor();

  expect((await fetch(`${API_URL}/themes/${remoteId}`)).status).toBe(404);
});
