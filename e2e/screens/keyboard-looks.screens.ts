import { DEFAULT_DARK_THEME, DEFAULT_LIGHT_THEME, type Theme } from '@keyloom/contracts/theme';
import { getLanguage } from '@keyloom/engine/languages';

import { CONFIGURATION_FILE_NAME } from '@/storage/keyboard-configuration';

import { writeDiskFile } from '../support/disk';
import { expect, test } from '../support/fixtures';
import { Keyboard } from '../support/keyboard';
import type { Phone } from '../support/phone';
import { createLandscapePhoto } from '../support/themes';

const PHOTO_FILE_NAME = 'themes/photo.jpg';
const TRANSLUCENT_KEYS = {
  keyColor: '#ffffff',
  keyTextColor: '#ffffff',
  keyOpacity: 16,
  accentColor: '#ffe08a',
};

const THEMES: Record<string, Theme> = {
  light: DEFAULT_LIGHT_THEME,
  dark: DEFAULT_DARK_THEME,
  gradient: {
    ...DEFAULT_DARK_THEME,
    ...TRANSLUCENT_KEYS,
    background: { type: 'color', value: '#3b2a7a' },
    design: { kind: 'linear', colors: ['#3b2a7a', '#a83a7c', '#e8705f'], seed: 1 },
  },
  photo: {
    ...DEFAULT_DARK_THEME,
    ...TRANSLUCENT_KEYS,
    background: { type: 'image', value: PHOTO_FILE_NAME, sampleColors: ['#a87a92', '#3a2c6b'], dimming: 30 },
  },
};

/** Rewrites the keyboard's configuration as the app does, which is far quicker than a launch for each look. */
async function configureKeyboard({ page }: Phone, changes: object) {
  await page.evaluate(
    async ({ path, newValues }) => {
      const { device, host } = window.phone;
      const { disk } = device.options;
      const configuration = JSON.parse(disk.readText(path)!);
      await disk.write(
        path,
        JSON.stringify({ ...configuration, ...newValues, revision: configuration.revision + 1 }),
      );
      host.emit({ type: 'fieldStart', field: host.getFocusedField()! });
    },
    { path: `shared/${CONFIGURATION_FILE_NAME}`, newValues: changes },
  );
}

test('keyboard themes and key shapes', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();
  await keyboard.typeText('Good');
  await writeDiskFile(page, `shared/${PHOTO_FILE_NAME}`, await createLandscapePhoto());

  for (const [themeName, theme] of Object.entries(THEMES)) {
    for (const keyShape of ['square', 'rounded', 'circle']) {
      const radius = await keyboard.getKey('q').evaluate((key) => getComputedStyle(key).borderRadius);
      await configureKeyboard(phone, { theme: { ...theme, keyShape } });
      await expect(keyboard.getKey('q')).not.toHaveCSS('border-radius', radius);
      await phone.capture(`keyboard-theme-${themeName}-${keyShape}`);
    }
  }
  await page.getByTestId('tools-button').tap();
  await phone.capture('keyboard-theme-photo-tools');
});

test('keyboard scripts, without packs', async ({ phone, page }) => {
  await phone.launch();
  const keyboard = new Keyboard(page);
  await phone.openChat();
  await keyboard.waitForPredictions();

  for (const code of ['ar', 'ps', 'he', 'hi', 'bn', 'ru', 'el', 'vi']) {
    await configureKeyboard(phone, { activeLanguages: [code, 'en'] });
    await expect(keyboard.getKey('space')).toHaveText(getLanguage(code).nativeName);
    await phone.capture(`keyboard-script-${code}`);
  }
  await configureKeyboard(phone, { activeLanguages: ['en', 'ps', 'bn', 'ru', 'vi'] });
  await keyboard.openTool('languages');
  await expect(page.getByTestId('language-bn')).toBeVisible();
  await phone.capture('keyboard-languages');
});
