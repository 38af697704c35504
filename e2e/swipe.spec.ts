import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import type { Phone } from './support/phone';

/** Focuses the chat field, which requests sentence capitals, and swipes each of `paths`. */
async function swipeInChat(phone: Phone, ...paths: string[]) {
  await phone.launch();
  const keyboard = new Keyboard(phone.page);
  const field = await phone.openChat();
  await keyboard.waitForPredictions();
  for (const path of paths) await keyboard.swipe(path);
  return { keyboard, field };
}

test('swiped words get their spaces, capitals, apostrophes and double letters', async ({ phone }) => {
  const { field } = await swipeInChat(phone, 'please', 'dont', 'cal', 'tomorow');

  await expect(field).toHaveValue("Please don't call tomorrow");
});

test('a swipe shows its trail and its word before the finger lifts', async ({ phone, page }) => {
  const { keyboard, field } = await swipeInChat(phone);

  await keyboard.swipe('thank', { lifts: false });

  await expect(keyboard.suggestions).toHaveText(['Thank']);
  await expect(page.getByTestId('swipe-trail')).toBeVisible();
  await expect(field).toHaveValue('');
});

test('an alternative from the strip replaces the swiped word', async ({ phone }) => {
  const { keyboard, field } = await swipeInChat(phone, 'going', 'to');

  await keyboard.suggestions.filter({ hasText: /^too$/ }).tap();

  await expect(field).toHaveValue('Going too');
});

test('backspace removes the whole swiped word', async ({ phone }) => {
  const { keyboard, field } = await swipeInChat(phone, 'good', 'morning');

  await keyboard.tapKey('backspace');

  await expect(field).toHaveValue('Good ');
});
