import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './support/addresses';
import { findChromium } from './support/find-chromium';

export default defineConfig({
  outputDir: '../.output/e2e',
  fullyParallel: true,
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'features', testMatch: '*.spec.ts' },
    // Each screenshot scenario also checks the accessibility of what it captures.
    { name: 'screens', testMatch: 'screens/*.screens.ts' },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Phones draw text without hinting, which would round the width of each glyph.
      args: [
        '--font-render-hinting=none',
        '--disable-gpu',
        '--disable-quic',
        '--overscroll-history-navigation=0',
      ],
    },
  },
  webServer: {
    command: 'npx tsx support/serve.mts',
    url: PREVIEW_URL,
    timeout: 900_000,
  },
});
