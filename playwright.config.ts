import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8099;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Set `E2E_BASE_URL` to test a running `npm run dev` instead of a fresh export. */
const { CHROMIUM_PATH, E2E_BASE_URL } = process.env;

const executablePath =
  CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0];

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: E2E_BASE_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a GPU, Chromium emulates one, which is slower than drawing in software.
    launchOptions: { executablePath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: `npm run preview:export && npm run preview:serve -- --port ${PORT}`,
        port: PORT,
        timeout: 900_000,
      },
});
