import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { startBlockedPublication } from './support/blocked-request.js';
import { DatabaseProxy } from './support/database-proxy.js';
import { startServerProcess } from './support/server-process.js';
import { openSocket } from './support/sockets.js';

setUpServer();

async function startProcessWithSocket() {
  const proxy = new DatabaseProxy();
  await proxy.start(server.settings.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  const serverProcess = await startServerProcess({ DATABASE_URL: proxy.url });
  const socket = await openSocket(serverProcess, await createTeacher());
  return { proxy, serverProcess, socket };
}

describe('SIGTERM with a socket open', { timeout: 120_000 }, () => {
  it('finishes a request in flight, then exits with code 0', async () => {
    const { serverProcess, socket } = await startProcessWithSocket();
    const admin = serverProcess.bindUser(await createAdmin());
    const { responsePromise, releaseLock } = await startBlockedPublication(admin);

    const exitCodePromise = serverProcess.stop('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
    await releaseLock();

    expect((await responsePromise).status).toBe(201);
    expect(await exitCodePromise).toBe(0);
  });

  it('does not wait for a connection that has sent no request', async () => {
    const { serverProcess } = await startProcessWithSocket();
    const { hostname, port } = new URL(serverProcess.url);
    await once(connect(port, hostname), 'connect');
    // Connections are accepted in order, so the unused one is accepted before this one.
    await serverProcess.api.get('/health');

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });

  it('exits with code 0 during a database outage', async () => {
    const { proxy, serverProcess } = await startProcessWithSocket();
    proxy.startOutage();

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });

  it('exits with code 0 just after a database outage', async () => {
    const { proxy, serverProcess } = await startProcessWithSocket();
    proxy.startOutage();
    proxy.endOutage();

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});
