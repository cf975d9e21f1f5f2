import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/chromium';

const PORT = 8181;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    timezoneId: 'UTC',
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
