import { readFileSync } from 'node:fs';

import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

const { jsc } = JSON.parse(readFileSync(new URL('.swcrc', import.meta.url), 'utf8'));

export default defineConfig({
  plugins: [swc.vite({ jsc, tsconfigFile: false })],
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/global-setup.js',
    // Far from New Zealand and with its own daylight saving, to expose any use of local time.
    env: { TZ: 'America/Los_Angeles' },
    // Loading Nest takes seconds, so a worker loads it once. Each file still has its own database.
    isolate: false,
    // Each server opens up to 24 connections, and PostgreSQL's default limit is 100.
    maxWorkers: 3,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
