import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from '../dev/server/ports';
import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: { baseURL: PREVIEW_URL, actionTimeout: 20_000, launchOptions: CHROMIUM_LAUNCH_OPTIONS },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: {
    command: `npx expo start --port ${PREVIEW_PORT}`,
    cwd: '../dev',
    url: `${PREVIEW_URL}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
