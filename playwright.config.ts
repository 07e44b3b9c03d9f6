import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const port = process.env.PREVIEW_PORT ?? '8090';
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dist/preview';
const baseURL = `http://127.0.0.1:${port}`;
const executablePath = findChromium();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath },
  },
  webServer: {
    command: `node dev/server/serve-preview.js ${previewDirectory} ${port}`,
    url: baseURL,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      timeout: 0,
      // Hermes has no JIT compiler either.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
});
