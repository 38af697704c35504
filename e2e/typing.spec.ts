import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import type { Phone } from './support/phone';

const DEFAULT_HEIGHT = 280;

/** Focuses Home's test field, which requests no capitals. */
async function openTestField(phone: Phone) {
  await phone.launch();
  const keyboard = new Keyboard(phone.page);
  const field = phone.page.getByTestId('test-field');
  await field.tap();
  await keyboard.waitForPredictions();
  return { keyboard, field };
}

async function openChatField(phone: Phone) {
  await phone.launch();
  const keyboard = new Keyboard(phone.page);
  const field = await phone.openChat();
  await keyboard.waitForPredictions();
  return { keyboard, field };
}

function readLearnedWords(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const connection = await window.phone.device.database.open('shared');
    const rows = await connection.getAll<{ word: string }>('SELECT word FROM learned_word', []);
    await connection.close();
    return rows.map(({ word }) => word);
  });
}

async function getHostHeight(page: Page): Promise<number> {
  return (await page.locator('#keyboard').boundingBox())!.height;
}

test('Acceptance 1: "teh " is corrected to "the "', async ({ phone }) => {
  const { keyboard, field } = await openTestField(phone);

  await keyboard.typeText('teh ');

  await expect(field).toHaveValue('the ');
});

test('Acceptance 2: backspace restores "teh", which is not corrected again', async ({ phone }) => {
  const { keyboard, field } = await openTestField(phone);

  await keyboard.typeText('teh \b');
  await expect(field).toHaveValue('teh');

  await keyboard.typeText(' teh ');
  await expect(field).toHaveValue('teh teh ');
});

test('Acceptance 11: the height stops at 130% and survives a restart', async ({ phone, page }) => {
  const { keyboard } = await openChatField(phone);
  expect(await getHostHeight(page)).toBe(DEFAULT_HEIGHT);
  await keyboard.openTool('resize');
  await expect.poll(() => getHostHeight(page)).toBeGreaterThan(DEFAULT_HEIGHT);

  await keyboard.dragResizeHandle(-250);
  await expect(page.getByTestId('resize-value')).toHaveText('130%');
  await page.getByRole('button', { name: 'Done' }).tap();
  await phone.hideKeyboard();
  await phone.restart();
  await phone.openChat();

  await keyboard.waitForPredictions();
  expect(await getHostHeight(page)).toBe(DEFAULT_HEIGHT * 1.3);
});

test('Acceptance 12: a password field shows no suggestions and learns nothing', async ({ phone, page }) => {
  const { keyboard } = await openChatField(phone);
  const passwordField = await phone.openChat('Password');

  await keyboard.typeText('teh quibblet hel');

  await expect(passwordField).toHaveValue('teh quibblet hel');
  await expect(keyboard.suggestions).toHaveCount(0);
  // A word from a text field shows that the writes before it have reached the database.
  await phone.openChat('Message');
  await keyboard.typeText('Hello ');
  await expect.poll(() => readLearnedWords(page)).toEqual([expect.stringMatching(/^hello$/i)]);
});

test('a sentence with capitals, symbols and an accent is typed and sent', async ({ phone, page }) => {
  const { keyboard } = await openChatField(phone);

  await keyboard.typeText('Table for 2 at the caf');
  await keyboard.longPress('e', 'é');
  await keyboard.typeText('?\n');

  await expect(page.getByTestId('chat-messages')).toContainText('Table for 2 at the café?');
});

test('two overlapping thumbs type in touch-down order', async ({ phone }) => {
  const { keyboard, field } = await openTestField(phone);

  await keyboard.rollOver('t', 'h');

  await expect(field).toHaveValue('th');
});

test('a swiped word and a tapped word are separated by a space', async ({ phone }) => {
  const { keyboard, field } = await openTestField(phone);

  await keyboard.swipe('good');
  await keyboard.typeText('day');

  await expect(field).toHaveValue('good day');
});
