import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './phone';

export { expect };

export type PhoneOptions = { fontScale: number };

export const test = baseTest.extend<PhoneOptions & { phone: Phone }>({
  fontScale: [1, { option: true }],

  // The API's fault switch selects clients by user agent, so each test has its own.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  userAgent: ({}, provide) => provide(`Mozilla/5.0 (Linux; Android 15) Chrome Mobile test-${randomUUID()}`),

  phone: async ({ page, locale, fontScale }, provide, testInfo) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page, { name: testInfo.project.name, locale: locale ?? 'en-US', fontScale }));
    expect(uncaughtErrors).toEqual([]);
  },
});
