import { DEFAULT_DARK_THEME, type Theme } from '@keyloom/contracts/theme';

import { DEFAULT_SETTINGS } from '@/storage/models/settings';

import { expect, test } from '../support/fixtures';
import { Keyboard } from '../support/keyboard';

const CREATED_AT = '2026-01-01T00:00:00Z';

const SAVED_TEXTS = {
  shortcuts: [{ id: 1, trigger: 'omw', expansion: 'On my way', createdAt: CREATED_AT }],
  snippets: [
    { id: 1, text: 'My address is 14 Alder Way, flat 3. Ring the top bell.', createdAt: CREATED_AT },
  ],
  customKeys: [],
};

const GRADIENT_THEME: Theme = {
  ...DEFAULT_DARK_THEME,
  id: 'gradient',
  origin: 'own',
  background: { type: 'color', value: '#3b2a7a' },
  design: { kind: 'linear', colors: ['#3b2a7a', '#a83a7c', '#e8705f'], seed: 1 },
  keyColor: '#ffffff',
  keyTextColor: '#ffffff',
  keyOpacity: 16,
  accentColor: '#ffe08a',
};

test('keyboard layers', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();
  await phone.capture('keyboard-start');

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
  for (const fieldName of ['Email', 'Phone'] as const) {
    await phone.openChat(fieldName);
    await phone.capture(`keyboard-${fieldName.toLowerCase()}`);
  }
});

test('keyboard panels', async ({ phone, page }) => {
  const clip = { text: 'Table for two at 7:30, under the name Okafor', isSensitive: false };
  await phone.launch({ stores: { 'saved-texts': SAVED_TEXTS }, system: { clip } });
  const keyboard = new Keyboard(page);
  const closePanel = () => page.getByTestId('panel-back').tap();
  await phone.openChat();

  await page.getByTestId('tools-button').tap();
  await phone.capture('keyboard-tools');
  await page.getByTestId('tool-fonts').tap();
  await phone.capture('keyboard-fonts');
  await closePanel();

  await keyboard.openTool('clipboard');
  await phone.capture('keyboard-clipboard-off');
  await page.getByLabel(phone.t('keyboard:clipboard.turnOn')).tap();
  await page.getByLabel(phone.t('keyboard:clipboard.pin'), { exact: true }).tap();
  await expect(page.getByLabel(phone.t('keyboard:clipboard.unpin'))).toBeVisible();
  await phone.capture('keyboard-clipboard');
  await closePanel();

  await keyboard.openTool('search');
  await keyboard.typeText('way');
  await phone.capture('keyboard-search');
  await keyboard.tapKey('enter');
  await phone.capture('keyboard-search-results');
  await closePanel();

  await keyboard.openTool('resize');
  await phone.capture('keyboard-resize');
  await page.getByLabel(phone.t('keyboard:resize.done'), { exact: true }).last().tap();
  await keyboard.openTool('oneHanded');
  await phone.capture('keyboard-one-handed');
});

test('keyboard with a theme, the fifth row and two languages', async ({ phone, page }) => {
  await phone.launch({
    stores: {
      settings: { ...DEFAULT_SETTINGS, fifthRow: true },
      themes: { themeId: GRADIENT_THEME.id, themes: [GRADIENT_THEME] },
      languages: { activeLanguages: ['en', 'ps'], installedPacks: {} },
    },
  });
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();

  await keyboard.swipe('thanks', { lifts: false });
  await phone.capture('keyboard-swipe');
  await keyboard.release();

  await keyboard.pressAt(await keyboard.getCenter(keyboard.getKey('globe')));
  await expect(page.getByTestId('language-ps')).toBeVisible();
  await keyboard.release();
  await phone.capture('keyboard-languages');
  await page.getByTestId('language-ps').tap();
  await phone.capture('keyboard-pashto');
});
