import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { server } from './test-server.js';

/** Runs `server` for the calling test file, emptied before each test. */
export function setUpServer(options) {
  beforeAll(() => server.start(inject('templateUrl'), options));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
}
