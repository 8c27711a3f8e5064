import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/server/environment';
import { findChromium } from './dev/stack/prerequisites';

export default defineConfig({
  outputDir: '.local/playwright',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Journeys share the server's clock, and some move it.
  workers: 1,
  // Now and then a page's stream from the Firestore emulator stalls for 30 s. Such a test is listed as flaky.
  retries: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORTS.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-DE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'screens', testDir: 'test/screens', testMatch: '*.tour.ts', timeout: 600_000 },
    { name: 'journeys', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.browser.ts',
      timeout: 900_000,
      retries: 0,
      use: { contextOptions: {} },
    },
  ],
});
