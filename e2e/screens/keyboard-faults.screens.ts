import { DEFAULT_SETTINGS } from '@/storage/models/settings';

import { writeDiskFile } from '../support/disk';
import { expect, test } from '../support/fixtures';
import { Keyboard } from '../support/keyboard';

test('keyboard notices and the render error', async ({ phone, page }) => {
  await phone.launch({
    stores: { settings: { ...DEFAULT_SETTINGS, narration: true } },
    system: { voiceLanguages: [] },
  });
  const keyboard = new Keyboard(page);
  const toast = page.getByTestId('keyboard-toast');
  await phone.openChat();
  await keyboard.waitForPredictions();

  await keyboard.openTool('search');
  await phone.capture('keyboard-search-empty');
  await page.getByTestId('query-back').tap();

  await keyboard.typeText('Hi ');
  await expect(toast).toHaveText(phone.t('keyboard:notices.noVoice', { language: 'English' }));
  await phone.capture('keyboard-no-voice');

  await phone.setSystem({ isStorageFull: true });
  await keyboard.typeText('you ');
  await expect(toast).toHaveText(phone.t('keyboard:notices.databaseFailed'));
  await phone.capture('keyboard-storage-full');

  // Resizing sets the host's height from an effect, whose exception reaches the error boundary.
  await page.evaluate(() => {
    window.phone.host.setHeight = () => {
      throw new Error('Simulated failure of setHeight');
    };
  });
  await toast.tap();
  await keyboard.openTool('resize');
  await expect(page.getByText(phone.t('keyboard:crash.title'))).toBeVisible();
  await phone.capture('keyboard-render-error');
});

test('keyboard with a damaged pack', async ({ phone, page }) => {
  const installedPacks = { cy: { version: 1, fileName: 'packs/cy.pack', sizeBytes: 9 } };
  await phone.launch({ stores: { languages: { activeLanguages: ['cy'], installedPacks } } });
  await writeDiskFile(page, 'shared/packs/cy.pack', Buffer.from('truncated'));
  await phone.restart();
  await phone.openChat();

  await expect(page.getByLabel(phone.t('keyboard:strip.repair'))).toBeVisible();
  await phone.capture('keyboard-damaged-pack');
});

test('keyboard on iOS without Full Access', async ({ phone, page }) => {
  await phone.launch({ system: { platform: 'ios', hasFullAccess: false } });
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();

  await keyboard.openTool('clipboard');
  await phone.capture('keyboard-ios-full-access');
  await page.getByTestId('panel-back').tap();
  await keyboard.openTool('themes');
  await expect(page.getByTestId('keyboard-toast')).toBeVisible();
  await phone.capture('keyboard-ios-open-app');
});
