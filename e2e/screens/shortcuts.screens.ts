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
    { id: 3, trigger: 'سلام', expansion: 'السلام عليكم ورحمة الله 🌙', createdAt: CREATED_AT },
  ],
  snippets: [],
  customKeys: [
    { id: 1, label: '@me', output: 'name@example.com', slot: 'fifthRow', position: 1, keyId: null },
    { id: 2, label: '🎉', output: 'Congratulations! 🎉', slot: 'fifthRow', position: 2, keyId: null },
    { id: 3, label: '°C', output: '°C', slot: 'longPress', position: 3, keyId: 'c' },
  ],
};

const selectTab = (phone, kind) =>
  phone.page.getByRole('tab', { name: phone.t(`shortcuts:${kind}.tab`), exact: true }).tap();

test('Shortcuts and keys', async ({ phone, page }) => {
  await phone.launch({ path: '/shortcuts', stores: { 'saved-texts': SAVED_TEXTS } });
  await expect(page.getByRole('button', { name: /omw/ })).toBeVisible();
  await phone.capture('shortcuts');

  await phone.tapButton(phone.t('shortcuts:shortcuts.add'));
  await page.getByLabel(phone.t('shortcuts:shortcuts.trigger')).fill('on my');
  await phone.tapButton(phone.t('save'));
  await expect(page.getByText(phone.t('shortcuts:rules.triggerSpaces'))).toBeVisible();
  await phone.capture('shortcut-editor-errors');

  await phone.tapButton(phone.t('back'));
  await expect(page.getByText(phone.t('discard.message'))).toBeVisible();
  await phone.capture('shortcut-editor-discard');

  await phone.restart('/shortcuts');
  await selectTab(phone, 'snippets');
  await phone.capture('snippets-empty');

  await phone.tapButton(phone.t('shortcuts:snippets.add'));
  await page
    .getByRole('textbox', { name: phone.t('shortcuts:snippets.text'), exact: true })
    .fill(`Flat 4, 12 Baker Street\nLondon\n${'w'.repeat(90)}`);
  await phone.capture('snippet-editor');

  await phone.tapButton(phone.t('save'));
  await expect(page.getByRole('button', { name: /Baker Street/ })).toBeVisible();
  await phone.capture('snippets');

  await selectTab(phone, 'customKeys');
  await phone.capture('custom-keys');

  await phone.tapButton(/°C/);
  await page.getByTestId('preview-key-c').scrollIntoViewIfNeeded();
  await phone.capture('custom-key-editor');

  await phone.tapButton(phone.t('delete'));
  await expect(page.getByText(phone.t('shortcuts:deleteMessage'))).toBeVisible();
  await phone.capture('custom-key-delete');
});

test('A full fifth row', async ({ phone, page }) => {
  const labels = ['WWWW', '👍🏽👍🏽👍🏽👍🏽', 'سلام', '@me', '€', '→', 'brb', '¯_ツ', 'नमस्ते', '…'];
  const customKeys = labels.map((label, id) => ({
    id,
    label,
    output: label,
    slot: 'fifthRow',
    position: id,
    keyId: null,
  }));
  await phone.launch({
    path: '/shortcuts',
    stores: { 'saved-texts': { shortcuts: [], snippets: [], customKeys } },
  });
  await expect(page.getByText(phone.t('shortcuts:shortcuts.emptyTitle'))).toBeVisible();
  await phone.capture('shortcuts-empty');

  await selectTab(phone, 'customKeys');
  await phone.tapButton(phone.t('shortcuts:customKeys.add'));
  await page.getByLabel(phone.t('shortcuts:customKeys.label')).fill('ok');
  await page.getByLabel(phone.t('shortcuts:customKeys.output')).fill('Okay');
  await phone.hideKeyboard();
  await phone.tapButton(phone.t('save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('custom-key-limit');
});
