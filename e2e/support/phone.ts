import AxeBuilder from '@axe-core/playwright';
import type { SystemCall, SystemState } from '@keyloom/stand-ins/system-state';
import { expect, type Page } from '@playwright/test';

import { APP_RESOURCES } from '@/i18n/app-resources';
import { createI18n } from '@/i18n/create-i18n';

import { API_URL } from './addresses';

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

// These rules describe web pages rather than phone screens.
const WEB_PAGE_RULES = ['region', 'page-has-heading-one', 'landmark-one-main', 'scrollable-region-focusable'];

// Keys have the phones' `keyboardkey` role, which ARIA lacks, so the browser sees a label without a role.
function isKeyRoleViolation(ruleId: string, html: string) {
  return ruleId === 'aria-prohibited-attr' && html.includes('data-testid="key-');
}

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

  /** Saves a screenshot and checks the screen's accessibility. */
  async capture(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    const [layoutProblems] = await Promise.all([
      this.page.evaluate(() => window.phone.inspectScreen()),
      this.saveScreenshot(name),
    ]);
    for (const problem of layoutProblems) console.warn(`LAYOUT ${this.variant.name}/${name}: ${problem}`);
    if (!['screens', 'dark'].includes(this.variant.name)) return;
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .disableRules(WEB_PAGE_RULES)
      .analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ html }) => !isKeyRoleViolation(id, html))
        .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
    expect.soft(problems, `Accessibility of ${name}`).toEqual([]);
  }
}
