import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,backend,benchmarks,dev/server,frontend/scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
