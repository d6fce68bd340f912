import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

// The runner only compiles the benchmark's TypeScript and serves the preview. Nothing is asserted.
export default defineConfig(baseConfig, {
  testDir: 'benchmark',
  testMatch: 'main.ts',
  timeout: 3_600_000,
});
