import { completeSignIn } from './support/backend';
import { ExpressionPanel } from './support/expression-panel';
import { expect, test } from './support/fixtures';
import { createOwnTheme, createThemeStores, publishTheme, runThemeAction } from './support/themes';

const TYPED_MARKER = 'zorblax';
const CONTACT_MARKER = 'Quixalot';
const SMS_MARKER = 'vrumble';
const MARKER_PATTERN = new RegExp([TYPED_MARKER, CONTACT_MARKER, SMS_MARKER].join('|'), 'i');
const OWN_THEME = createOwnTheme();

/** Every call that a user can cause. The test fails if its journey misses one. */
const EXPECTED_CALLS = [
  'GET /languages',
  'GET /languages/cy',
  'GET /stickers-gifs',
  'GET /stickers-gifs/.+',
  'GET /themes',
  'GET /themes/[^/]+',
  'GET /themes/[^/]+/download',
  'PUT /themes/[^/]+/rating',
  'POST /themes/[^/]+/report',
  'POST /themes',
  'POST /shares',
  'POST /auth/code',
  'POST /auth/verify',
  'GET /account',
  '(PUT|PATCH) /account',
  'POST /support',
  'GET /support',
  'DELETE /account',
];

async function learnMarkers(phone) {
  const { page } = phone;
  await page.getByRole('switch', { name: 'Contacts' }).tap();
  await page.getByRole('switch', { name: 'SMS' }).tap();
  await expect(page.getByRole('button', { name: 'Read again' })).toHaveCount(2);
  await phone.openChat();
  const { keyboard } = new ExpressionPanel(phone);
  await keyboard.waitForPredictions();
  await keyboard.typeText(`My ${TYPED_MARKER} ${TYPED_MARKER} `);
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

async function browseMarket(phone) {
  const { page } = phone;
  await phone.restart('/market');
  await page.getByTestId('market-card').first().waitFor();
  await phone.restart(`/s/${await publishTheme()}`);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await completeSignIn(phone);
  await expect(page.getByTestId('rating-statistic')).toContainText('1 rating');
  await phone.tapButton('Report this theme');
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await phone.tapButton('Send report');
  await page.getByText('A moderator will take a look.').waitFor();
  await phone.tapButton('Install');
  await page.getByText('is on your keyboard.').waitFor();
}

async function publishAndShareTheme(phone) {
  await phone.restart('/themes');
  await runThemeAction(phone, OWN_THEME.name, 'publish');
  await phone.page.getByText('Pending', { exact: true }).waitFor();
  await runThemeAction(phone, OWN_THEME.name, 'share');
  await phone.tapButton('Create link');
  await phone.page.getByTestId('share-link').waitFor();
}

async function downloadLanguage(phone) {
  await phone.restart('/languages');
  await phone.tapButton('Download Welsh');
  await phone.page.getByTestId('drag-handle-cy').waitFor();
}

async function sendDiagnostics(phone) {
  const { page } = phone;
  await phone.restart('/help/contact');
  await page.getByRole('radio', { name: 'Typing' }).click();
  await page.getByRole('switch', { name: 'Attach diagnostics' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Swipe skips letters on my phone');
  await phone.tapButton('Send');
  await page.getByTestId('support-request').waitFor();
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

async function exportSettings(phone) {
  await phone.restart('/typing');
  await phone.tapButton('Export to a file');
  await expect.poll(() => phone.getCalls('shareFile')).toHaveLength(1);
}

test('learned words reach no request, export or file other than their database', async ({ phone, page }) => {
  test.slow();
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await phone.launch({
    path: '/privacy',
    system: { contactNames: [CONTACT_MARKER], smsMessages: [`See you at the ${SMS_MARKER}`] },
    stores: createThemeStores(OWN_THEME),
  });

  await learnMarkers(phone);
  await sendGif(phone);
  await browseMarket(phone);
  await publishAndShareTheme(phone);
  await downloadLanguage(phone);
  await sendDiagnostics(phone);
  await renameAndDeleteAccount(phone);
  await exportSettings(phone);

  const calls = requests.map((request) => `${request.method()} ${new URL(request.url()).pathname}`);
  const missedCalls = EXPECTED_CALLS.filter(
    (pattern) => !calls.some((call) => new RegExp(`^${pattern}$`).test(call)),
  );
  expect(missedCalls).toEqual([]);
  const sentTexts = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(sentTexts.filter((text) => MARKER_PATTERN.test(text))).toEqual([]);
  const markersByFile = await page.evaluate((source) => {
    const { disk } = window.phone.device.options;
    const findMarkers = (path) =>
      new Set(disk.readText(path).toLowerCase().match(new RegExp(source, 'gi'))).size;
    return disk
      .listPaths()
      .map((path) => [path, findMarkers(path)])
      .filter(([, markerCount]) => markerCount > 0);
  }, MARKER_PATTERN.source);
  expect(markersByFile).toEqual([['no-backup/shared.db', 3]]);
});
