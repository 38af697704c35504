import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import {
  callApi,
  completeSignIn,
  createModeratorSession,
  createSession,
  launchSignedIn,
} from './support/backend';
import { expect, test } from './support/fixtures';

async function fillForm(page: Page): Promise<string> {
  const message = `Swipe skips letters <b>${randomUUID()}</b>`;
  await page.getByRole('radio', { name: 'Typing' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  return message;
}

const sendForm = (page: Page) => page.getByRole('button', { name: 'Send', exact: true }).click();

async function findTickets(message: string) {
  const { token } = await createModeratorSession();
  const { items } = await callApi('GET', '/moderation/support?limit=100', { token });
  return items.filter((ticket: { message: string }) => ticket.message === message);
}

test('articles can be searched and read offline', async ({ phone, page }) => {
  await phone.launch({ path: '/help', system: { isOnline: false } });

  await page.getByPlaceholder('Search help').fill('autocorrect');
  await page.getByRole('button', { name: 'How do I undo an auto-correction?' }).click();

  await expect(page.getByText('Press backspace straight after the correction.')).toBeVisible();
});

test('the draft survives a restart', async ({ phone, page }) => {
  await phone.launch({ path: '/help/contact' });
  const message = await fillForm(page);
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await expect(page.getByTestId('diagnostics-table')).toBeVisible();

  await phone.restart('/help/contact');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(message);
  await expect(page.getByRole('radio', { name: 'Typing' })).toBeChecked();
});

test('a signed-out request carries no diagnostics unless they are attached', async ({ phone, page }) => {
  await phone.launch({ path: '/help/contact' });
  const message = await fillForm(page);

  await sendForm(page);

  await expect(page.getByTestId('support-request')).toContainText('Sent without an account');
  expect(await findTickets(message)).toMatchObject([
    { topic: 'typing', senderName: null, diagnostics: null },
  ]);
});

test('the preview has one row for each diagnostics field that is sent', async ({ phone, page }) => {
  await phone.launch({ path: '/help/contact' });
  await fillForm(page);
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  const rowCount = await page.getByTestId('diagnostics-table').locator('> *').count();

  const [request] = await Promise.all([page.waitForRequest(`${API_URL}/support`), sendForm(page)]);

  expect(Object.keys(request.postDataJSON().diagnostics)).toHaveLength(rowCount);
});

test('a request whose response was lost is resent after a restart and stored once', async ({
  phone,
  page,
}) => {
  await phone.launch({ path: '/help/contact' });
  const message = await fillForm(page);
  await page.route(`${API_URL}/support`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendForm(page);
  await expect(page.getByTestId('support-request')).toContainText('Not sent');

  await phone.restart('/help/requests');
  await page.getByRole('button', { name: 'Resend' }).click();

  await expect(page.getByTestId('support-request')).toContainText('Sent without an account');
  expect(await findTickets(message)).toHaveLength(1);
});

test("one account's failed request is hidden from the next account", async ({ phone, page }) => {
  await launchSignedIn(phone, { path: '/help/contact', system: { isOnline: false } });
  await fillForm(page);
  await sendForm(page);
  await expect(page.getByRole('button', { name: 'Resend' })).toBeVisible();
  await phone.restart('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await phone.setSystem({ isOnline: true });

  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(phone);
  await page.getByRole('button', { name: 'My requests' }).click();

  await expect(page.getByText('No requests yet')).toBeVisible();
});

test("a moderator's reply reaches the sender's request list", async ({ phone, page }) => {
  const sender = await createSession();
  const message = `Which languages have swipe? ${randomUUID()}`;
  await callApi('POST', '/support', { token: sender.token, body: { topic: 'languages', message } });
  await launchSignedIn(phone, { path: '/account', session: await createModeratorSession() });

  await page.getByRole('button', { name: 'Moderation' }).click();
  await page.getByRole('button', { name: message }).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('All of them.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText('Reply sent')).toBeVisible();
  await launchSignedIn(phone, { path: '/help/requests', session: sender });

  await expect(page.getByTestId('support-request')).toContainText('All of them.');
});

test('a reply that was read once stays readable offline after a restart', async ({ phone, page }) => {
  const sender = await createSession();
  const { id } = await callApi('POST', '/support', {
    token: sender.token,
    body: { topic: 'idea', message: 'Hi' },
  });
  const { token } = await createModeratorSession();
  await callApi('POST', `/moderation/support/${id}/replies`, { token, body: { message: 'Thank you!' } });
  await launchSignedIn(phone, { path: '/help/requests', session: sender });
  await page.getByText('Thank you!').waitFor();

  await phone.setSystem({ isOnline: false });
  await phone.restart('/help/requests');

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByText('Thank you!')).toBeVisible();
});

test('an ordinary account cannot open the moderation area', async ({ phone, page }) => {
  await launchSignedIn(phone, { path: '/moderation' });

  await expect(page.getByText('For moderators only')).toBeVisible();
});
