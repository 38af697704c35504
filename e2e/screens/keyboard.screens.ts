import { DEFAULT_SETTINGS } from '@/storage/models/settings';

import { expect, test } from '../support/fixtures';
import { Keyboard } from '../support/keyboard';

const SPLIT_SCREEN_WIDTH = 600;
const CREATED_AT = '2026-01-01T00:00:00Z';

const SAVED_TEXTS = {
  shortcuts: [{ id: 1, trigger: 'omw', expansion: 'On my way', createdAt: CREATED_AT }],
  snippets: [
    { id: 1, text: 'My address is 14 Alder Way, flat 3. Ring the top bell.', createdAt: CREATED_AT },
  ],
  customKeys: [
    { id: 1, label: 'Hi', output: 'Hi there!', slot: 'fifthRow', keyId: null, position: 0 },
    { id: 2, label: 'Mail', output: 'ana@example.org', slot: 'fifthRow', keyId: null, position: 1 },
    { id: 3, label: '¯\\_', output: '¯\\_(ツ)_/¯', slot: 'longPress', keyId: 's', position: 2 },
  ],
};

test('keyboard layers', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();
  await phone.capture('keyboard-start');

  await keyboard.doubleTapKey('shift');
  await phone.capture('keyboard-caps-lock');
  await keyboard.tapKey('shift');

  await keyboard.typeText('I could go for pizza');
  await expect(page.getByTestId('emoji-suggestion').first()).toBeVisible();
  await keyboard.pressAt(await keyboard.getCenter(keyboard.getKey('x')));
  await phone.capture('keyboard-typing');
  await keyboard.release();

  await keyboard.pressAt(await keyboard.getCenter(keyboard.getKey('e')));
  await expect(page.getByTestId('alternates-popup')).toBeVisible();
  await phone.capture('keyboard-alternates');
  await keyboard.release();

  const backspace = await keyboard.getCenter(keyboard.getKey('backspace'));
  await keyboard.drag([backspace, { ...backspace, x: backspace.x - 70 }]);
  await phone.capture('keyboard-deletion');
  await keyboard.release();

  await keyboard.tapKey('layer-symbols');
  await phone.capture('keyboard-symbols');
  await keyboard.tapKey('layer-moreSymbols');
  await phone.capture('keyboard-more-symbols');
  await keyboard.tapKey('layer-letters');
  await keyboard.tapKey('shift');
  await keyboard.pressAt(await keyboard.getCenter(keyboard.suggestions.first()));
  await expect(page.getByLabel(phone.t('keyboard:strip.remove'))).toBeVisible();
  await keyboard.release();
  await phone.capture('keyboard-shift-and-removal');

  for (const fieldName of ['URL', 'Email', 'Password', 'Incognito', 'Number', 'Phone', 'Date'] as const) {
    await phone.openChat(fieldName);
    await phone.capture(`keyboard-${fieldName.toLowerCase()}`);
  }
});

test('keyboard panels', async ({ phone, page }) => {
  const clip = { text: 'Table for two at 7:30, under the name Okafor', isSensitive: false };
  await phone.launch({ stores: { 'saved-texts': SAVED_TEXTS }, system: { clip } });
  const keyboard = new Keyboard(page);
  await phone.openChat();

  await page.getByTestId('tools-button').tap();
  await phone.capture('keyboard-tools');
  await page.getByTestId('tool-fonts').tap();
  await phone.capture('keyboard-fonts');
  await page.getByTestId('font-boldScript').tap();
  await keyboard.typeText('Happy birthd');
  await phone.capture('keyboard-font-style');

  await keyboard.openTool('clipboard');
  await phone.capture('keyboard-clipboard-off');
  await page.getByLabel(phone.t('keyboard:clipboard.turnOn')).tap();
  await page.getByLabel(phone.t('keyboard:clipboard.pin'), { exact: true }).tap();
  await expect(page.getByLabel(phone.t('keyboard:clipboard.unpin'))).toBeVisible();
  await phone.capture('keyboard-clipboard');
  await page.getByLabel(phone.t('keyboard:clipboard.unpin')).tap();
  await page.getByLabel(phone.t('keyboard:clipboard.remove')).tap();
  await expect(page.getByText(phone.t('keyboard:clipboard.emptyTitle'))).toBeVisible();
  await phone.capture('keyboard-clipboard-empty');
  await phone.setSystem({ clip: { text: 'Gate B14, boarding at 18:05', isSensitive: false } });
  await phone.openChat('Note');
  await expect(page.getByTestId('clip-offer')).toBeVisible();
  await phone.capture('keyboard-clip-offer');

  await keyboard.openTool('search');
  await keyboard.typeText('zq');
  await phone.capture('keyboard-search-no-matches');
  await keyboard.tapKey('enter');
  await phone.capture('keyboard-search-no-results');
  await page.getByTestId('query-field').tap();
  await page.getByLabel(phone.t('keyboard:search.clear'), { exact: true }).tap();
  await keyboard.typeText('way');
  await phone.capture('keyboard-search');
  await keyboard.tapKey('enter');
  await phone.capture('keyboard-search-results');
});

test('keyboard with the fifth row', async ({ phone, page }) => {
  await phone.launch({
    stores: { settings: { ...DEFAULT_SETTINGS, fifthRow: true }, 'saved-texts': SAVED_TEXTS },
  });
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();

  const rowCenter = await keyboard.getCenter(keyboard.getKey('fifth-6'));
  for (const pageName of ['digits', 'punctuation', 'custom-keys']) {
    await phone.capture(`keyboard-fifth-row-${pageName}`);
    await keyboard.drag([rowCenter, { ...rowCenter, x: rowCenter.x - 48 }]);
    await keyboard.release();
  }
  await keyboard.swipe('thanks', { lifts: false });
  // The trail fades by the clock, faster than a capture.
  await page.clock.setFixedTime(Date.now());
  await phone.capture('keyboard-swipe');
  await keyboard.release();
});

test('keyboard sizes and modes', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = new Keyboard(page);
  const finishResizing = () =>
    keyboard.root.getByLabel(phone.t('keyboard:resize.done'), { exact: true }).last().tap();
  await phone.openChat();
  await keyboard.waitForPredictions();

  await keyboard.openTool('oneHanded');
  await phone.capture('keyboard-one-handed');
  await page.getByLabel(phone.t('keyboard:oneHanded.exit')).tap();
  if (page.viewportSize()!.width >= SPLIT_SCREEN_WIDTH) {
    await keyboard.openTool('split');
    await phone.capture('keyboard-split');
    await keyboard.openTool('split');
  }

  for (const [percentage, dragY] of [
    [130, -120],
    [70, 250],
  ]) {
    await keyboard.openTool('resize');
    await keyboard.dragResizeHandle(dragY);
    await phone.capture(`keyboard-resize-${percentage}`);
    await finishResizing();
    await phone.capture(`keyboard-height-${percentage}`);
  }
  await page.getByTestId('tools-button').tap();
  await phone.capture('keyboard-height-70-tools');
  await page.getByTestId('tool-search').tap();
  await phone.capture('keyboard-height-70-search');
});
