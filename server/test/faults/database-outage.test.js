import { afterAll, beforeAll, beforeEach, describe, expect, inject, it } from 'vitest';

import { readBody, readItems } from '../support/api-client.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { server } from '../support/test-server.js';
import { startBlockedPublication } from './support/blocked-request.js';
import { DatabaseProxy } from './support/database-proxy.js';
import { ServerProcess } from './support/server-process.js';
import { openSocket, recordEvents, waitUntilReachable } from './support/sockets.js';

// More than any pool has connections.
const OUTAGE_COUNT = 20;

const proxy = new DatabaseProxy();
const serverProcess = new ServerProcess();

// One process goes through every outage in this file. `server` does not use the proxy.
beforeAll(async () => {
  await server.start(inject('templateUrl'));
  await proxy.start(server.settings.DATABASE_URL);
  await serverProcess.start({ DATABASE_URL: proxy.url });
});

beforeEach(restoreDatabase);

afterAll(async () => {
  await serverProcess.stop();
  proxy.stop();
  await server.stop();
});

async function restoreDatabase() {
  proxy.endOutage();
  await expect.poll(async () => (await serverProcess.api.get('/health')).status).toBe(200);
}

/** Returns the response to a POST /jobs whose connection is dropped mid-transaction. */
async function interruptPublication(admin) {
  const { responsePromise, releaseLock } = await startBlockedPublication(admin);
  proxy.startOutage();
  const response = await responsePromise;
  await releaseLock();
  await restoreDatabase();
  return response;
}

describe('during a database outage', () => {
  it.each([
    ['the health check', ({ api }) => api.get('/health')],
    ['an authenticated call', ({ api }) => api.get('/me')],
    ['a code request', ({ api, email }) => api.post('/auth/request').send({ email })],
    ['a sign-in', ({ api, email }) => api.post('/auth/verify').send({ email, code: '012345' })],
  ])('%s gives 503', async (_description, sendRequest) => {
    const teacher = serverProcess.bindUser(await createTeacher());
    proxy.startOutage();

    const response = await sendRequest(teacher);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });

  it('a transaction under way gives 503 and stores nothing', async () => {
    const admin = serverProcess.bindUser(await createAdmin());

    const response = await interruptPublication(admin);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
    expect(await readItems(admin.api.get('/jobs'))).toEqual([]);
  });
});

describe('after a database outage', () => {
  it('the workers run the tasks that were queued meanwhile', async () => {
    const teacher = await createTeacher();
    proxy.startOutage();
    await publishJob(await createAdmin());

    await restoreDatabase();

    await expect.poll(() => server.mailCatcher.listMessagesTo(teacher.email)).toHaveLength(1);
  });

  it('a socket reconnects, so that its client refetches what it missed', async () => {
    const socket = await openSocket(serverProcess, await createTeacher());
    const connectEvents = recordEvents(socket, 'connect');
    proxy.startOutage();

    await restoreDatabase();

    await expect.poll(() => connectEvents).toHaveLength(1);
  });

  it('a socket whose session another process revoked meanwhile is refused', async () => {
    const teacher = await createTeacher();
    const errors = recordEvents(await openSocket(serverProcess, teacher), 'connect_error');
    proxy.startOutage();
    await readBody(teacher.api.post('/auth/sign-out'));

    await restoreDatabase();

    await expect.poll(() => errors).toMatchObject([{ message: 'unauthenticated' }]);
  });
});

describe('after many database outages', () => {
  it('a job is published, and announced by socket and by email', async () => {
    const admin = serverProcess.bindUser(await createAdmin());
    const teacher = await createTeacher();
    const socket = await openSocket(serverProcess, teacher);
    const events = recordEvents(socket, 'job:new');
    for (let index = 0; index < OUTAGE_COUNT; index += 1) {
      await interruptPublication(admin);
    }
    await waitUntilReachable(socket, teacher);

    const job = await publishJob(admin);

    await expect.poll(() => events).toEqual([{ jobId: job.id }]);
    await expect.poll(() => server.mailCatcher.listMessagesTo(teacher.email)).toHaveLength(1);
  });
});
