import type { SystemCall, SystemState } from '@keyloom/stand-ins/system-state';
import { expect, type Page } from '@playwright/test';

import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';

import { API_URL } from './addresses';
import { findLargeTextProblems, findScreenProblems, findWcagViolations } from './screen-checks';

type LaunchOptions = {
  /** A link path such as `/help`. */
  path?: string;
  system?: Partial<SystemState>;
  /** Initial state by store name, at version 1. Onboarding is complete unless it is given here. */
  stores?: Record<string, unknown>;
};

/** The Playwright project's name and the system settings that it starts the phone with. */
type Variant = { name: string; locale: string; fontScale: number };

type ChatFieldName =
  'Message' | 'Note' | 'Password' | 'URL' | 'Email' | 'Number' | 'Phone' | 'Date' | 'Incognito';

/** Drives the simulated phone of the browser preview. */
export class Phone {
  /** Translates in the phone's language, so that one scenario serves every locale. */
  readonly t;

  constructor(
    readonly page: Page,
    private readonly variant: Variant,
  ) {
    this.t = createI18n(APP_RESOURCES, [variant.locale]).t;
  }

  async launch({ path = '/', system = {}, stores = {} }: LaunchOptions = {}) {
    const states = Object.entries({ onboarding: { isComplete: true, stepIndex: 0 }, ...stores });
    const initialFiles = Object.fromEntries(
      states.map(([name, state]) => [`key-value/${name}`, JSON.stringify({ version: 1, state })]),
    );
    const { locale, fontScale } = this.variant;
    await this.page.addInitScript(
      ({ setup, systemState }) => {
        window.phoneSetup = setup;
        localStorage['system-state'] ??= JSON.stringify(systemState);
      },
      {
        setup: { apiBaseUrl: API_URL, initialFiles },
        systemState: { locales: [locale], fontScale, ...system },
      },
    );
    await this.restart(path);
  }

  /** Ends both processes and starts them again on the same storage. */
  async restart(path = '/') {
    await this.page.waitForFunction(() => !window.phone?.device.options.disk.pendingChangeCount);
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.phone !== undefined);
  }

  setSystem(changes: Partial<SystemState>) {
    return this.page.evaluate((state) => window.phone.device.state.setState(state), changes);
  }

  getCalls(name: SystemCall['name']): Promise<SystemCall[]> {
    return this.page.evaluate((callName) => window.phone.device.getCalls(callName), name);
  }

  tapButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).tap();
  }

  /** Brings the demo chat to the front, focuses one of its fields and returns it. */
  async openChat(fieldName: ChatFieldName = 'Message') {
    await this.setSystem({ foregroundApp: 'chat' });
    await this.page.getByLabel('Field type').selectOption(fieldName);
    const field = this.page.getByTestId('chat-field');
    await field.tap();
    return field;
  }

  async hideKeyboard() {
    await this.page.evaluate(() => window.phone.host.hideKeyboard());
    await expect(this.page.locator('#keyboard')).toBeHidden();
  }

  saveScreenshot(name: string) {
    return this.page.screenshot({ path: `.output/screenshots/${this.variant.name}/${name}.png` });
  }

  /** Checks the current screen. A screenshot variant saves a picture, and the test run checks 200% text instead. */
  async capture(name: string) {
    const { page, variant } = this;
    await page.evaluate(() => document.fonts.ready);
    const isTestRun = variant.name === 'screens';
    const [problems, violations] = await Promise.all([
      findScreenProblems(page),
      isTestRun || variant.name === 'dark' ? findWcagViolations(page) : [],
      isTestRun || this.saveScreenshot(name),
    ]);
    expect.soft(violations, `Accessibility of ${name}`).toEqual([]);
    if (isTestRun) {
      const largeTextProblems = await findLargeTextProblems(page);
      expect.soft([...problems, ...largeTextProblems], `Layout of ${name}`).toEqual([]);
    } else {
      for (const problem of problems) console.warn(`LAYOUT ${variant.name}/${name}: ${problem}`);
    }
  }
}
