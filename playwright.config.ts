import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { hasWebKit } from './e2e/webkit/installed';

// Playwright forces colour on its workers, and Node warns in each one that also has this set.
delete process.env.NO_COLOR;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: hasWebKit ? [] : ['**/e2e/webkit/**'],
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  // Tests often wait for a timer, so a third has room even on two cores.
  workers: 3,
  // Generous, because a busy machine must not fail a correct test.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // A service worker would hide requests from `page.route`. The tests of it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
