import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 600 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 1024, height: 1180 }, deviceScaleFactor: 1 },
  rtl: { locale: 'ar' },
} as const;

export default defineConfig({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use, testMatch: 'screens/*.screens.ts' })),
});
