import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots.capture.ts',
  fullyParallel: true,
  timeout: 1_200_000,
  use: { trace: 'off', actionTimeout: 20_000, deviceScaleFactor: 2 },
});
