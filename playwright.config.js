import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, getDatabaseUrl, PREVIEW_PORT } from './e2e/support/addresses';
import { LAUNCH_OPTIONS } from './e2e/support/browser';

const PYTHON = 'poetry -P server run python';
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const reuseExistingServer = !process.env.CI;

export default defineConfig({
  // The tests share one server and its database.
  workers: 1,
  timeout: 120_000,
  // The report marks a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: API_URL,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 45_000,
    timezoneId: 'Europe/Paris',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'map-page', testDir: 'e2e/map-page', use: PHONE },
    { name: 'app', testDir: 'e2e/app', use: PHONE },
    // The console's tests change the sample content, so they run after those that read it.
    { name: 'console', testDir: 'e2e/console', use: { viewport: { width: 1400, height: 900 } } },
    {
      name: 'app-screenshots',
      testDir: 'e2e/screenshots',
      testIgnore: 'console-*',
      fullyParallel: true,
      use: { ...PHONE, deviceScaleFactor: 1.5 },
    },
    { name: 'console-screenshots', testDir: 'e2e/screenshots', testMatch: 'console-*' },
  ],
  webServer: [
    {
      command: `${PYTHON} -m dev.server.prepare --reset && ${PYTHON} -m dev.server.serve`,
      env: { API_PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl() },
      url: `${API_URL}/health`,
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      command: `sirv dev/.data/preview --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      reuseExistingServer,
    },
  ],
});
