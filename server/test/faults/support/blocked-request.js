import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

import { buildJobRequest } from '../../support/jobs.js';
import { server } from '../../support/test-server.js';

/**
 * Sends POST /jobs, and resolves once its transaction has inserted the job and waits for a table
 * lock. It stays there until `releaseLock` is called.
 */
export async function startBlockedPublication(admin) {
  const client = new Client(server.settings.DATABASE_URL);
  const releaseLock = () => client.end();
  await client.connect();
  onTestFinished(releaseLock);
  await client.query('begin; lock table job_shifts in share mode');

  const responsePromise = Promise.resolve(admin.api.post('/jobs').send(buildJobRequest()));
  await expect
    .poll(() =>
      client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      ),
    )
    .toMatchObject({ rowCount: 1 });
  return { responsePromise, releaseLock };
}
