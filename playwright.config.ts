import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findProgram } from './test/servers/findProgram';

const findChromium = (): string =>
  findProgram(
    ['chromium', 'chromium-browser'],
    "Install Debian's chromium, or set CHROMIUM to the path of its program.",
  );

export default defineConfig({
  testDir: 'test/e2e',
  workers: Math.min(4, availableParallelism()),
  retries: 0,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
});
