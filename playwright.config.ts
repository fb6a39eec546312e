import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: `test-results/${process.pid}`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? 'http://localhost:8081',
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
  ],
});
