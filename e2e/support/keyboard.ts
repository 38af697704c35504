import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

type Point = { x: number; y: number };

const SWIPE_STEP_DP = 24;
/** Chromium treats a lift in motion as a fling, and the next tap then ends the fling instead of clicking. */
const REST_BEFORE_LIFT_MS = 150;
const KEY_IDS: Record<string, string> = { ' ': 'space', '\n': 'enter', '\b': 'backspace' };

/** Operates the on-screen keyboard with real touch events. A key's id is its lower-case output or its action. */
export class Keyboard {
  readonly root: Locator;
  readonly suggestions: Locator;
  private client: CDPSession | undefined;
  private hasMoved = false;

  constructor(private readonly page: Page) {
    this.root = page.getByTestId('keyboard');
    this.suggestions = page.getByTestId('suggestion');
  }

  getKey(keyId: string): Locator {
    return this.page.getByTestId(`key-${keyId}`);
  }

  /** Waits for next-word predictions in a text field, which show that the language pack has loaded. */
  async waitForPredictions() {
    await expect(this.suggestions.first()).toBeVisible();
  }

  async tapKey(keyId: string) {
    const { x, y } = await this.getCenter(this.getKey(keyId));
    await this.page.touchscreen.tap(x, y);
  }

  async doubleTapKey(keyId: string) {
    const { x, y } = await this.getCenter(this.getKey(keyId));
    await this.page.touchscreen.tap(x, y);
    await this.page.touchscreen.tap(x, y);
  }

  /** Uses shift and the symbol layers as `text` needs. `\n` is enter and `\b` is backspace. */
  async typeText(text: string) {
    for (const character of text) {
      const keyId = KEY_IDS[character] ?? character.toLowerCase();
      await this.showKey(keyId);
      const hasCase = character.toLowerCase() !== character.toUpperCase();
      if (hasCase && (await this.getKey(keyId).getAttribute('aria-label')) !== character)
        await this.tapKey('shift');
      await this.tapKey(keyId);
    }
  }

  /** Presses the second key before the first is released. */
  async rollOver(firstKeyId: string, secondKeyId: string) {
    const first = { ...(await this.getCenter(this.getKey(firstKeyId))), id: 0 };
    const second = { ...(await this.getCenter(this.getKey(secondKeyId))), id: 1 };
    await this.sendTouch('touchStart', [first]);
    await this.sendTouch('touchStart', [first, second]);
    await this.sendTouch('touchEnd', [first]);
    await this.release();
  }

  /** Holds a key until its popup opens, slides to `alternate` and lifts. */
  async longPress(keyId: string, alternate: string) {
    await this.pressAt(await this.getCenter(this.getKey(keyId)));
    await this.moveTo(await this.getCenter(this.page.getByTestId(`alternate-${alternate}`)));
    await this.release();
  }

  /** Draws a path through the letters of `word`. With `lifts: false` the finger stays down until `release`. */
  async swipe(word: string, { lifts = true } = {}) {
    const points = await Promise.all([...word].map((letter) => this.getCenter(this.getKey(letter))));
    await this.drag(points);
    if (lifts) await this.release();
  }

  /** Puts a finger on the first point and moves it through the others, without lifting it. */
  async drag([start, ...waypoints]: Point[]) {
    await this.pressAt(start);
    let from = start;
    for (const to of waypoints) {
      const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / SWIPE_STEP_DP);
      for (let step = 1; step <= stepCount; step += 1) {
        const progress = step / stepCount;
        await this.moveTo({ x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress });
      }
      from = to;
    }
  }

  /** `toolId` is one of search, expressions, fonts, clipboard, languages, resize, oneHanded, split, incognito. */
  async openTool(toolId: string) {
    await this.page.getByTestId('tools-button').tap();
    await this.page.getByTestId('panel-back').waitFor();
    await this.page.getByTestId(`tool-${toolId}`).tap();
  }

  /** A negative `offsetY` makes the keyboard taller. */
  async dragResizeHandle(offsetY: number) {
    const handle = await this.getCenter(this.page.getByTestId('resize-handle'));
    await this.drag([handle, { ...handle, y: handle.y + offsetY }]);
    await this.release();
  }

  async getCenter(locator: Locator): Promise<Point> {
    await locator.waitFor();
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  pressAt(point: Point) {
    return this.sendTouch('touchStart', [point]);
  }

  moveTo(point: Point) {
    this.hasMoved = true;
    return this.sendTouch('touchMove', [point]);
  }

  async release() {
    if (this.hasMoved) await this.page.waitForTimeout(REST_BEFORE_LIFT_MS);
    this.hasMoved = false;
    await this.sendTouch('touchEnd', []);
  }

  private async sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) {
    this.client ??= await this.page.context().newCDPSession(this.page);
    await this.client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  private async showKey(keyId: string) {
    await this.getKey('space').waitFor();
    for (const layer of ['letters', 'symbols', 'moreSymbols']) {
      if (await this.getKey(keyId).isVisible()) return;
      if (await this.getKey(`layer-${layer}`).isVisible()) await this.tapKey(`layer-${layer}`);
    }
  }
}
