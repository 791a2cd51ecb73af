const { defineConfig } = require('@playwright/test');

// Zones far from New Zealand, and from each other, expose any use of local time.
process.env.TZ = 'Europe/London';
const BROWSER_TIME_ZONE = 'America/Los_Angeles';

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup.js'),
  // SWC compiles the server's decorators, so Playwright's Babel must skip those files.
  build: { external: ['**/server/{src,dev,test}/**'] },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-NZ',
    timezoneId: BROWSER_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
