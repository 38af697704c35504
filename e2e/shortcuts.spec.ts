import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';

async function addShortcut(phone, trigger, expansion) {
  await phone.tapButton('Add shortcut');
  await phone.page.getByLabel('When I type').fill(trigger);
  await phone.page.getByLabel('Replace it with').fill(expansion);
  await phone.tapButton('Save');
}

test('Acceptance 4: a shortcut expands after a space', async ({ phone, page }) => {
  await phone.launch({ path: '/shortcuts' });
  await addShortcut(phone, 'omw', 'On my way');
  await expect(page.getByRole('button', { name: /On my way/ })).toBeVisible();
  await phone.tapButton('Back');
  const field = page.getByTestId('test-field');

  await field.tap();
  await new Keyboard(page).typeText('omw ');

  await expect(field).toHaveValue('On my way ');
});

test('a trigger that differs only in case is refused, and the draft stays', async ({ phone, page }) => {
  await phone.launch({ path: '/shortcuts' });
  await addShortcut(phone, 'omw', 'On my way');

  await addShortcut(phone, 'OMW', 'Oh my word');

  await expect(page.getByText('Another shortcut already uses these letters.')).toBeVisible();
  await expect(page.getByLabel('Replace it with')).toHaveValue('Oh my word');
});

test('a deleted shortcut leaves the list', async ({ phone, page }) => {
  await phone.launch({ path: '/shortcuts' });
  await addShortcut(phone, 'omw', 'On my way');

  await phone.tapButton(/On my way/);
  await phone.tapButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByText('Type less, say more')).toBeVisible();
});

test('a long-press key types its text', async ({ phone, page }) => {
  await phone.launch({ path: '/shortcuts' });
  await page.getByRole('tab', { name: 'Keys' }).tap();
  await phone.tapButton('Add key');
  await page.getByLabel('Label on the key').fill('@me');
  await page.getByLabel('What it types').fill('name@example.com');
  await phone.hideKeyboard();
  await page.getByRole('tab', { name: 'Long press' }).tap();
  await page.getByTestId('preview-key-m').tap();
  await phone.tapButton('Save');
  await expect(page.getByText(/Hold “m” · .name@example\.com/)).toBeVisible();
  const field = await phone.openChat();

  await new Keyboard(page).longPress('m', '@me');

  await expect(field).toHaveValue('name@example.com');
});
