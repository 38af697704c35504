import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { PhoneOptions } from './support/fixtures';

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 600 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 1024, height: 1180 }, deviceScaleFactor: 1 },
  'large-text': { fontScale: 2 },
  rtl: { locale: 'ar' },
  ps: { locale: 'ps' },
  es: { locale: 'es' },
  fr: { locale: 'fr' },
  ru: { locale: 'ru' },
} as const;

export default defineConfig<PhoneOptions>({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use, testMatch: 'screens/*.screens.ts' })),
});
