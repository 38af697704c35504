import { callApi, createModeratorSession, createSession, launchSignedIn, setFault } from '../support/backend';
import { test } from '../support/fixtures';

const QUESTION = 'Swipe keeps choosing "if" when I mean "of". Can I teach it the difference?';

async function createRequest() {
  const sender = await createSession();
  const { id } = await callApi('POST', '/support', {
    token: sender.token,
    body: { topic: 'typing', message: QUESTION },
  });
  return { id, sender };
}

test('articles and the support form', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/help' });
  await page.getByRole('button', { name: t('help:articles.enable.question') }).click();
  await phone.capture('help-articles');

  await page.getByPlaceholder(t('help:search.label')).fill('zorblax');
  await phone.capture('help-search-empty');

  await page.getByRole('button', { name: t('help:form.title') }).click();
  await page.getByRole('button', { name: t('help:form.send'), exact: true }).click();
  await page.getByText(t('help:form.topicMissing')).waitFor();
  await phone.capture('help-form-invalid');

  await page.getByRole('radio', { name: t('help:topics.typing') }).click();
  await page.getByRole('textbox', { name: t('help:form.message') }).fill(QUESTION);
  await phone.hideKeyboard();
  await page.getByRole('switch', { name: t('help:diagnostics.attach') }).click();
  await page.getByTestId('diagnostics-table').scrollIntoViewIfNeeded();
  await phone.capture('help-form-filled');

  await phone.setSystem({ isOnline: false });
  await page.getByRole('button', { name: t('help:form.send'), exact: true }).click();
  await page.getByTestId('support-request').waitFor();
  await phone.capture('help-requests-failed');
});

test('request list', async ({ phone, page }) => {
  const { t } = phone;
  const { id, sender } = await createRequest();
  await callApi('POST', `/moderation/support/${id}/replies`, {
    token: (await createModeratorSession()).token,
    body: { message: 'Yes. Tap the word you meant above the keys, and Keyloom learns from it.' },
  });
  await callApi('POST', '/support', {
    token: sender.token,
    body: { topic: 'idea', message: 'A cat avatar, please!' },
  });
  await launchSignedIn(phone, { path: '/help/requests', session: sender, system: { isOnline: false } });
  await page.getByText(t('offline.title')).waitFor();
  await phone.capture('help-requests-offline');

  await phone.setSystem({ isOnline: true });
  await setFault(phone, { mode: 'slow' });
  await page.getByRole('button', { name: t('retry') }).click();
  await phone.capture('help-requests-loading');

  await setFault(phone, { mode: 'none' });
  await phone.restart('/help/requests');
  await page.getByText(QUESTION).waitFor();
  await phone.capture('help-requests-answered');
});

test('moderation', async ({ phone, page }) => {
  await createRequest();
  await launchSignedIn(phone, { path: '/moderation', session: await createModeratorSession() });
  const ticket = page.getByRole('button', { name: QUESTION }).first();
  await ticket.waitFor();
  await phone.capture('moderation-support-inbox');

  await ticket.click();
  await page.getByRole('textbox', { name: phone.t('moderation:ticket.replyLabel') }).waitFor();
  await phone.capture('moderation-support-ticket');
});
