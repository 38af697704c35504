import { expect, test } from '../support/fixtures';

const CREATED_AT = '2027-01-01T00:00:00Z';
const SAVED_TEXTS = {
  shortcuts: [
    { id: 1, trigger: 'omw', expansion: 'On my way', createdAt: CREATED_AT },
    {
      id: 2,
      trigger: ';thx',
      expansion: 'Thank you so much for getting back to me so quickly. '.repeat(3),
      createdAt: CREATED_AT,
    },
  ],
  snippets: [],
  customKeys: [
    { id: 1, label: '@me', output: 'name@example.com', slot: 'fifthRow', position: 1, keyId: null },
    { id: 2, label: '🎉', output: 'Congratulations! 🎉', slot: 'fifthRow', position: 2, keyId: null },
    { id: 3, label: '°C', output: '°C', slot: 'longPress', position: 3, keyId: 'c' },
  ],
};

test('Typing', async ({ phone, page }) => {
  await phone.launch({ path: '/typing' });
  await expect(page.getByRole('switch').first()).toBeVisible();
  await phone.capture('typing');

  await page.getByText(phone.t('typing:backup.note')).scrollIntoViewIfNeeded();
  await phone.capture('typing-end');

  await page.getByText(phone.t('typing:layout.description')).tap();
  await page.getByRole('radio', { name: 'Colemak' }).tap();
  await page.getByTestId('preview-key-f').tap();
  await phone.capture('layout-designer');
});

test('Shortcuts and keys', async ({ phone, page }) => {
  const selectTab = (kind) =>
    page.getByRole('tab', { name: phone.t(`shortcuts:${kind}.tab`), exact: true }).tap();
  await phone.launch({ path: '/shortcuts', stores: { 'saved-texts': SAVED_TEXTS } });
  await expect(page.getByText('On my way')).toBeVisible();
  await phone.capture('shortcuts');

  await phone.tapButton(phone.t('shortcuts:shortcuts.add'));
  await page.getByLabel(phone.t('shortcuts:shortcuts.trigger')).fill('on my');
  await phone.tapButton(phone.t('save'));
  await expect(page.getByText(phone.t('shortcuts:rules.triggerSpaces'))).toBeVisible();
  await phone.capture('shortcut-editor-errors');

  await phone.restart('/shortcuts');
  await selectTab('snippets');
  await phone.capture('snippets-empty');

  await selectTab('customKeys');
  await phone.capture('custom-keys');

  await phone.tapButton(/°C/);
  await page.getByTestId('preview-key-c').scrollIntoViewIfNeeded();
  await phone.capture('custom-key-editor');
});

test('Privacy', async ({ phone, page }) => {
  const tapSource = (source) =>
    page.getByRole('switch', { name: phone.t(`privacy:sources.${source}.title`) }).tap();
  await phone.launch({ path: '/privacy/words' });
  await expect(page.getByText(phone.t('privacy:words.empty.title'))).toBeVisible();
  await phone.capture('learned-words-empty');

  await phone.restart('/privacy');
  await tapSource('contacts');
  await expect(page.getByText(phone.t('privacy:wordCount', { count: 8 }))).toHaveCount(2);
  await phone.setSystem({ permissionAnswer: 'deny' });
  await tapSource('sms');
  await expect(page.getByText(phone.t('privacy:sources.sms.denied'))).toBeVisible();
  await phone.capture('privacy');

  await phone.tapButton(phone.t('privacy:viewWords'));
  await expect(page.getByText('Zarmina')).toBeVisible();
  await phone.capture('learned-words');
});
