const { defineConfig } = require('@playwright/test');

const e2eConfig = require('./playwright.config');

module.exports = defineConfig(e2eConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.capture.js',
  globalSetup: [require.resolve('./e2e/screenshots/support/output.js'), e2eConfig.globalSetup],
  timeout: 600_000,
});
