import { expect } from 'vitest';

import { getUserRoom } from '../../../src/events/rooms.js';
import { SocketServer } from '../../../src/events/socket-server.js';
import { connectSocket } from '../../support/sockets.js';
import { server } from '../../support/test-server.js';

/** Returns an array that collects the first argument of every later `eventName` event. */
export function recordEvents(socket, eventName) {
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** Resolves once an event published through PostgreSQL reaches the socket of `user`. */
export async function waitUntilReachable(socket, user) {
  const probes = recordEvents(socket, 'probe');
  await expect
    .poll(() => {
      server.app.get(SocketServer).io.to(getUserRoom(user.id)).emit('probe');
      return probes;
    })
    .not.toEqual([]);
}

/** As `connectSocket`, and also reconnects and waits until other processes' events arrive. */
export async function openSocket({ url }, user) {
  const socket = await connectSocket(user, url);
  socket.io.reconnection(true);
  // The app retries after this refusal, which Socket.IO's own reconnection does not.
  socket.on('connect_error', ({ message }) => {
    if (message === 'service_unavailable') {
      socket.connect();
    }
  });
  await waitUntilReachable(socket, user);
  return socket;
}
