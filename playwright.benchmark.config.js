const { defineConfig } = require('@playwright/test');

const e2eConfig = require('./playwright.config');

module.exports = defineConfig(e2eConfig, {
  testDir: 'e2e/benchmarks',
  testMatch: '*.benchmark.js',
  workers: 1,
  timeout: 600_000,
  use: { trace: 'off' },
});
