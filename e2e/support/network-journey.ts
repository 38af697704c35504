import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callApi, completeSignIn, createEmail } from './backend';
import { ExpressionPanel } from './expression-panel';
import type { Phone } from './phone';
import { createLandscapePhoto, createOwnTheme, publishTheme, runThemeAction, submitTheme } from './themes';

async function publishPhotoTheme() {
  const imageBase64 = (await createLandscapePhoto()).toString('base64');
  const theme = createOwnTheme({
    background: { type: 'image', value: 'photo.jpg', sampleColors: ['#2b1a4d'], dimming: 0 },
    design: undefined,
  });
  return publishTheme({ ...theme, imageBase64 });
}

async function sendGif(phone) {
  const panel = new ExpressionPanel(phone);
  await panel.open();
  await panel.typeQuery('sloth\n');
  await panel.selectTab('gif');
  await panel.getCells('gif').first().tap();
  await expect(phone.page.getByTestId('chat-messages').getByRole('img')).toBeVisible({ timeout: 60_000 });
  await phone.setSystem({ foregroundApp: 'keyloom' });
}

async function browseMarket(phone, remoteId, email) {
  const { page } = phone;
  await phone.restart('/market');
  await page.getByTestId('market-card').first().waitFor();
  await phone.restart(`/s/${remoteId}`);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await completeSignIn(phone, email);
  await expect(page.getByTestId('rating-statistic')).toContainText('1 rating');
  await phone.tapButton('Report this theme');
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await phone.tapButton('Send report');
  await page.getByText('A moderator will take a look.').waitFor();
  await phone.tapButton('Install');
  await page.getByText('is on your keyboard.').waitFor();
}

async function publishAndShareTheme(phone, themeName) {
  await phone.restart('/themes');
  await runThemeAction(phone, themeName, 'publish');
  await phone.page.getByText('Pending', { exact: true }).waitFor();
  await runThemeAction(phone, themeName, 'share');
  await phone.tapButton('Create link');
  await phone.tapButton('Turn off link');
  await phone.page.getByText('The link is off').waitFor();
  await phone.restart('/themes');
  await runThemeAction(phone, themeName, 'withdraw');
  await phone.page.getByRole('button', { name: 'Withdraw', exact: true }).last().click();
  await phone.page.getByText('Pending', { exact: true }).waitFor({ state: 'hidden' });
}

async function downloadLanguage(phone) {
  await phone.restart('/languages');
  await phone.tapButton('Download Welsh');
  await phone.page.getByTestId('drag-handle-cy').waitFor();
}

async function sendDiagnostics(phone, message) {
  const { page } = phone;
  await phone.restart('/help/contact');
  await page.getByRole('radio', { name: 'Typing' }).click();
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await phone.tapButton('Send');
  await page.getByTestId('support-request').waitFor();
}

async function moderateThemes(phone, reportedId) {
  const { page } = phone;
  const [acceptedId, rejectedId] = [await submitTheme(), await submitTheme()];
  const decideTheme = (remoteId, name) =>
    page.getByTestId(`moderation-card-${remoteId}`).getByRole('button', { name }).click();
  await phone.restart('/moderation');
  await page.getByRole('tab', { name: 'Themes' }).click();
  await decideTheme(acceptedId, 'Accept');
  await page.getByText('is now in the market.').waitFor();
  await decideTheme(rejectedId, 'Reject');
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await page.getByText('was rejected.').waitFor();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await decideTheme(reportedId, 'Keep theme');
  await page.getByText('its reports are closed.').waitFor();
}

async function answerSupportRequest(phone, message) {
  const { page } = phone;
  await phone.restart('/moderation');
  await page.getByRole('button', { name: message }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Try a slower swipe.');
  await phone.tapButton('Send reply');
  await phone.tapButton('Reopen');
  await page.getByRole('button', { name: 'Close without replying' }).waitFor();
}

async function signOutAndIn(phone) {
  const { page } = phone;
  await phone.restart('/account');
  await phone.tapButton('Sign out');
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await phone.tapButton('Sign in');
  await completeSignIn(phone);
}

async function renameAndDeleteAccount(phone) {
  const { page } = phone;
  await phone.restart('/account');
  await page.getByLabel('Display name').fill('Night Owl');
  await phone.tapButton('Save name');
  await page.getByRole('heading', { name: 'Night Owl' }).waitFor();
  await phone.tapButton(/Delete account/);
  await phone.tapButton('Delete for good');
  await page.getByText('Your account was deleted.').waitFor();
}

/** Uses every feature that calls the server. `themeName` is one of the phone's own themes. */
export async function callEveryRoute(phone: Phone, themeName: string) {
  const email = createEmail();
  await callApi('POST', '/dev/moderators', { body: { email } });
  const remoteId = await publishPhotoTheme();
  const supportMessage = `Swipe skips letters ${randomUUID()}`;

  await sendGif(phone);
  await browseMarket(phone, remoteId, email);
  await publishAndShareTheme(phone, themeName);
  await downloadLanguage(phone);
  await sendDiagnostics(phone, supportMessage);
  await moderateThemes(phone, remoteId);
  await answerSupportRequest(phone, supportMessage);
  await signOutAndIn(phone);
  await renameAndDeleteAccount(phone);
}
