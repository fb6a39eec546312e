import { spawnSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { TEST_PORTS } from './dev/ports';

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? spawnSync('which', ['chromium']).stdout.toString().trim();
  if (!path) throw new Error('Chromium is missing: put `chromium` on PATH or set CHROMIUM_PATH.');
  return path;
}

const MOCK_PORT = String(TEST_PORTS.mock);

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  reporter: 'list',
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/build-bundles.ts',
  use: {
    baseURL: `http://localhost:${TEST_PORTS.metro}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.ts', fullyParallel: true },
    { name: 'benchmarks', testDir: 'benchmarks/app', testMatch: '*.bench.ts', workers: 1 },
  ],
  webServer: [
    {
      command: 'npx tsx dev/mock-server/index.ts',
      env: { MOCK_PORT },
      port: TEST_PORTS.mock,
    },
    {
      command: `poetry run python manage.py prepare_database && poetry run uvicorn evenbill.asgi:application --port ${TEST_PORTS.server} --log-level warning`,
      cwd: 'server',
      env: {
        DJANGO_SETTINGS_MODULE: 'dev.settings',
        AI_BASE_URL: `http://127.0.0.1:${MOCK_PORT}/v1`,
        AI_API_KEY: 'mock-key',
      },
      port: TEST_PORTS.server,
      stderr: 'ignore',
    },
    {
      // A production build of the dev entry, so that timings and warnings match a release.
      command: `npx expo start dev --no-dev --minify --localhost --port ${TEST_PORTS.metro}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      port: TEST_PORTS.metro,
    },
  ],
});
