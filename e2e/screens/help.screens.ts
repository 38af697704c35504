import { callApi, createModeratorSession, createSession, launchSignedIn, setFault } from '../support/backend';
import { test } from '../support/fixtures';

const QUESTION = 'Swipe keeps choosing "if" when I mean "of". Can I teach it the difference?';

const DIAGNOSTICS = {
  appVersion: '1.0.0',
  platform: 'android',
  osVersion: '35',
  interfaceLanguage: 'en',
  activeLanguages: ['en', 'es'],
  isKeyboardEnabled: true,
  isKeyboardSelected: true,
  hasFullAccess: true,
  enabledFeatures: ['autocorrect', 'swipe'],
};

async function createRequest() {
  const sender = await createSession();
  const { id } = await callApi('POST', '/support', {
    token: sender.token,
    body: { topic: 'typing', message: QUESTION, diagnostics: DIAGNOSTICS },
  });
  return { id, sender };
}

test('articles and the support form', async ({ phone, page }) => {
  const { t } = phone;
  await phone.launch({ path: '/help' });
  await page.getByRole('button', { name: t('help:articles.enable.question') }).click();
  await phone.capture('help-articles');

  await page.getByPlaceholder(t('help:search.label')).fill('GIF');
  await phone.hideKeyboard();
  await page.getByRole('button', { name: t('help:articles.gifs.question') }).click();
  await phone.capture('help-search-results');

  await page.getByPlaceholder(t('help:search.label')).fill('zorblax');
  await phone.capture('help-search-empty');

  await page.getByRole('button', { name: t('help:form.title') }).click();
  await page.getByRole('button', { name: t('help:form.send'), exact: true }).click();
  await page.getByText(t('help:form.topicMissing')).waitFor();
  await phone.capture('help-form-invalid');

  await phone.restart('/help/requests');
  await page.getByText(t('help:requests.emptyTitle')).waitFor();
  await phone.capture('help-requests-empty');

  await phone.tapButton(t('help:requests.new'));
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

  await phone.restart('/help/requests');
  await phone.setSystem({ isOnline: true });
  await setFault(phone, { mode: 'unavailable' });
  await phone.tapButton(t('help:requests.resend'));
  await page.getByText(t('account:errors.unavailable')).waitFor();
  await phone.capture('help-requests-resend-failed');

  await setFault(phone, { mode: 'none' });
  await phone.tapButton(t('help:requests.resend'));
  await page.getByText(t('help:requests.sentSignedOut')).waitFor();
  await phone.capture('help-requests-resent');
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

  await phone.setSystem({ isOnline: false });
  await phone.restart('/help/requests');
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('help-requests-answered-offline');
});

test('moderation', async ({ phone, page }) => {
  const { t } = phone;
  const { sender } = await createRequest();
  await phone.launch({ path: '/moderation' });
  await page.getByText(t('moderation:restricted.title')).waitFor();
  await phone.capture('moderation-restricted');

  await launchSignedIn(phone, { path: '/moderation', session: await createModeratorSession() });
  const ticket = page
    .getByRole('button', { name: QUESTION })
    .filter({ hasText: sender.user.displayName })
    .first();
  await ticket.waitFor();
  await phone.capture('moderation-support-inbox');

  // Scenarios share one inbox, so an empty one needs a fixed response.
  await page.route('**/support?status=closed', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('radio', { name: t('moderation:support.status.closed') }).click();
  await page.getByText(t('moderation:support.empty.closed.title')).waitFor();
  await phone.capture('moderation-support-empty');

  await page.getByRole('radio', { name: t('moderation:support.status.open') }).click();
  await setFault(phone, { mode: 'unavailable', pathPrefix: '/moderation/support/' });
  await ticket.click();
  await page.getByText(t('account:errors.unavailable')).waitFor();
  await phone.capture('moderation-support-ticket-error');

  await setFault(phone, { mode: 'none' });
  await phone.tapButton(t('retry'));
  const replyField = page.getByRole('textbox', { name: t('moderation:ticket.replyLabel') });
  await replyField.waitFor();
  await phone.capture('moderation-support-ticket');

  await replyField.fill('Tap the word you meant above the keys.');
  await phone.hideKeyboard();
  await phone.setSystem({ isOnline: false });
  await phone.tapButton(t('moderation:ticket.sendReply'));
  await page.getByText(t('account:errors.offline')).waitFor();
  await phone.capture('moderation-support-reply-offline');
});
