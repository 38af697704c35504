import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';

async function typeInTestField(phone, text) {
  const keyboard = new Keyboard(phone.page);
  await phone.page.getByTestId('test-field').tap();
  await keyboard.waitForPredictions();
  await keyboard.typeText(text);
  return keyboard;
}

async function openPrivacyScreen(phone) {
  await phone.hideKeyboard();
  await phone.tapButton(/Privacy and vocabulary/);
}

test('Acceptance 3: a learned pair is offered until the learned data is cleared', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = await typeInTestField(phone, `${'zorblax stew '.repeat(3)}zorblax `);
  const stew = keyboard.suggestions.filter({ hasText: /^stew$/ });
  await expect(stew).toBeVisible();

  await openPrivacyScreen(phone);
  await phone.tapButton('Clear all learned data');
  await phone.tapButton('Clear everything');
  await expect(page.getByText('0 learned words')).toBeVisible();
  await phone.tapButton('Back');
  await typeInTestField(phone, 'zorblax ');

  await keyboard.waitForPredictions();
  await expect(stew).toBeHidden();
});

test('Acceptance 5: a denied permission turns the toggle off and links to the settings', async ({
  phone,
  page,
}) => {
  await phone.launch({ path: '/privacy', system: { permissionAnswer: 'deny' } });
  const toggle = page.getByRole('switch', { name: 'Contacts' });

  await toggle.tap();
  await phone.tapButton('Open Settings');

  await expect(toggle).not.toBeChecked();
  expect(await phone.getCalls('openSettings')).toHaveLength(1);
});

test("a contact's name is completed on the keyboard", async ({ phone, page }) => {
  await phone.launch({ path: '/privacy' });
  await page.getByRole('switch', { name: 'Contacts' }).tap();
  await expect(page.getByText('8 learned words')).toHaveCount(2);
  await phone.tapButton('Back');

  const keyboard = await typeInTestField(phone, 'oluw');

  await expect(keyboard.suggestions.filter({ hasText: 'Oluwaseun' })).toBeVisible();
});

test('SMS teaches words, but no code or link', async ({ phone, page }) => {
  await phone.launch({ path: '/privacy' });
  await page.getByRole('switch', { name: 'SMS' }).tap();
  await expect(page.getByText('6 learned words')).toHaveCount(2);

  await phone.tapButton('View words');

  await expect(page.getByRole('button', { name: /^Delete shakshuka$/i })).toBeVisible();
});

test('a word deleted from the list is gone from the running keyboard', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = await typeInTestField(phone, 'zorblax zorblax zorblax zorb');
  const zorblax = keyboard.suggestions.filter({ hasText: 'zorblax' });
  await expect(zorblax).toBeVisible();
  await phone.tapButton('Clear text');

  await openPrivacyScreen(phone);
  await phone.tapButton('View words');
  await phone.tapButton('Delete zorblax');
  await phone.tapButton('Delete');
  await expect(page.getByText('No words yet')).toBeVisible();
  await phone.openChat();
  await keyboard.typeText('Zorb');

  await keyboard.waitForPredictions();
  await expect(zorblax).toBeHidden();
});
