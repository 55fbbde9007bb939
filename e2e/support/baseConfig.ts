import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const TIME_ZONE = 'Europe/Warsaw';

// The tests and the demo school's seed must agree with the browser on today's date.
process.env.TZ = TIME_ZONE;

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

export const BASE_CONFIG: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: TIME_ZONE,
    locale: 'en-GB',
    // Chromium asks for this when a page loaded offline later contacts the emulators.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        // No test reaches beyond this machine.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  webServer: [
    {
      command: 'tsx dev/server/startBackend.ts',
      url: `http://${LOOPBACK_HOST}:${PORTS.media}/ready`,
      cwd: ROOT_DIRECTORY,
      reuseExistingServer: true,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: `tsx dev/server/servePreview.ts ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      cwd: ROOT_DIRECTORY,
      timeout: 600_000,
    },
  ],
};
