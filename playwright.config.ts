import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium.mjs';
import { PREVIEW_PORT, PREVIEW_URL } from './scripts/previewConfig.mjs';

export default defineConfig({
  testDir: 'e2e',
  // Playwright clears outputDir, so concurrent runs need one each.
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  workers: 2,
  // The timeouts only end a stuck test. They leave room for seeding sample data on a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run build:preview && npm run serve:preview',
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});
