import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEVICES } from './support/captureScreen';
import { getChromiumOptions } from './support/chromium';
import { API_URL, APP_URL, ARTIFACTS_DIRECTORY } from './support/environment';
import { ROOT_DIRECTORY } from '../dev/scripts/environment';

export default defineConfig({
  outputDir: path.join(ARTIFACTS_DIRECTORY, 'playwright'),
  reporter: 'list',
  forbidOnly: true,
  // The tests share one database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: APP_URL,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: DEVICES.phone.width, height: DEVICES.phone.height },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      // No capture changes what another one shows, so `npm run screenshots` adds workers.
      fullyParallel: true,
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npx tsx e2e/support/startServices.ts',
    cwd: ROOT_DIRECTORY,
    url: `${API_URL}/health`,
    timeout: 600_000,
  },
});
