import { once } from 'node:events';

import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { SocketServer } from '../../src/events/socket-server.js';
import { server } from './test-server.js';

/**
 * Connects as `user` until the test ends, or rejects with the server's refusal. The socket keeps
 * each event in `receivedEvents` as `[eventName, payload]`.
 */
export async function connectSocket({ token }, url = server.url) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.disconnect());
  socket.receivedEvents = [];
  socket.onAny((eventName, payload) => socket.receivedEvents.push([eventName, payload]));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}

/** Returns the ids of the jobs whose rooms the socket joined. */
export async function watchJobs(socket, jobs) {
  const { jobIds } = await socket.emitWithAck('jobs:watch', { jobIds: jobs.map(({ id }) => id) });
  return jobIds;
}

/** Returns the events received before a sentinel sent now, so that a test can assert an absence. */
export async function flushEvents(socket) {
  server.app.get(SocketServer).io.to(socket.id).emit('sentinel');
  await once(socket, 'sentinel');
  return socket.receivedEvents.splice(0).filter(([eventName]) => eventName !== 'sentinel');
}
