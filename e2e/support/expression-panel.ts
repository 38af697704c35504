import { expect, type Locator } from '@playwright/test';

import { API_URL } from './addresses';
import { Keyboard } from './keyboard';
import type { Phone } from './phone';

type ExpressionType = 'emoji' | 'gif' | 'sticker' | 'avatar' | 'art';

/** Operates the keyboard's Expression Panel. */
export class ExpressionPanel {
  readonly root: Locator;
  readonly popup: Locator;
  readonly keyboard: Keyboard;

  constructor(private readonly phone: Phone) {
    this.root = phone.page.getByTestId('expression-panel');
    this.popup = phone.page.getByTestId('expression-popup');
    this.keyboard = new Keyboard(phone.page);
  }

  async open() {
    await this.keyboard.tapKey('emoji');
    await expect(this.getCells('emoji').first()).toBeVisible();
  }

  close() {
    return this.root.getByTestId('panel-back').tap();
  }

  selectTab(type: ExpressionType) {
    return this.root.getByTestId(`expression-tab-${type}`).tap();
  }

  selectCategory(name: string) {
    return this.root.getByRole('tab', { name, exact: true }).first().tap();
  }

  getCells(type: ExpressionType): Locator {
    return this.root.getByTestId(`${type}-cell`);
  }

  getCell(name: string | RegExp): Locator {
    return this.root.getByRole('button', { name, exact: true }).first();
  }

  /** Finds the cell by its content, which is the same in every interface language. */
  getEmojiCell(emoji: string): Locator {
    return this.getCells('emoji').filter({ hasText: emoji }).first();
  }

  /** Holds `cell` until its popup opens, and leaves the finger down. */
  async hold(cell: Locator) {
    await this.keyboard.pressAt(await this.keyboard.getCenter(cell));
    await expect(this.popup).toBeVisible();
  }

  async longPress(cell: Locator) {
    await this.hold(cell);
    await this.keyboard.release();
  }

  /** Taps the panel beside the popup. */
  async closePopup() {
    await this.keyboard.pressAt(await this.keyboard.getCenter(this.root.getByTestId('panel-backspace')));
    await expect(this.popup).toBeHidden();
    await this.keyboard.release();
  }

  async typeQuery(query: string) {
    await this.root.getByTestId('query-field').tap();
    await this.keyboard.typeText(query);
  }
}

/** The server renders an image on its first request, which takes a while on a busy machine. */
export async function waitForImages({ page }: Phone) {
  await expect(page.getByTestId('image-loading')).toHaveCount(0, { timeout: 60_000 });
  await expect(page.getByTestId('image-failed')).toHaveCount(0);
}

/** The stored state of one saved avatar GIF. `writeAvatarGif` creates its file. */
export const AVATAR_GIF_STORES = {
  'avatar-gifs': [
    {
      id: 'wave',
      avatarId: 'first',
      animation: 'wave',
      filePath: 'avatars/wave.gif',
      description: 'Avatar waving',
    },
  ],
};

export async function writeAvatarGif({ page }: Phone) {
  const response = await fetch(`${API_URL}/stickers-gifs/preview/gif-hi-waving-hand.gif`);
  await page.evaluate(
    (bytes) => window.phone.device.options.disk.write('shared/avatars/wave.gif', new Uint8Array(bytes)),
    [...new Uint8Array(await response.arrayBuffer())],
  );
}
