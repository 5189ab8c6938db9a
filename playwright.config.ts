import { defineConfig } from '@playwright/test';
import which from 'which';
import { PREVIEW_PORT } from './dev/launcher/preview-port';

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'e2e/bench', workers: 1, timeout: 300_000 },
  ],
  webServer: {
    command: 'tsx dev/launcher/start-preview.ts',
    url: PREVIEW_URL,
    // Tests contact loopback only: without a local copy or a cached checkout, they use the sample book.
    env: { BOOK_REPOSITORY: './no-repository' },
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
