import { expect, test } from '../support/fixtures';
import { Keyboard } from '../support/keyboard';

test('Home', async ({ phone, page }) => {
  await phone.launch();
  await expect(page.getByText(phone.t('home:hero.on'))).toBeVisible();
  await phone.capture('home');

  await page.getByTestId('test-field').tap();
  const keyboard = new Keyboard(page);
  await keyboard.waitForPredictions();
  await keyboard.typeText('time for pizza');
  await expect(keyboard.root.getByText('🍕')).toBeVisible();
  await phone.capture('home-typing');

  await phone.hideKeyboard();
  await phone.setSystem({ isKeyboardEnabled: false });
  await expect(page.getByText(phone.t('home:hero.notEnabled'))).toBeVisible();
  await phone.capture('home-keyboard-off');

  await page.getByRole('button', { name: phone.t('home:licences') }).tap();
  await expect(page.getByText(phone.t('licences:introduction'))).toBeVisible();
  await phone.capture('licences');

  await page.getByText('wordfreq').scrollIntoViewIfNeeded();
  await phone.capture('licences-language-data');
});
