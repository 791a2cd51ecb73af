import { io } from 'socket.io-client';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// The jitter spreads out the clients that a server restart disconnects together.
const getRetryDelay = (failureCount) =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
  (1 - Math.random() / 2);

/**
 * Opens a socket that reconnects with backoff until `close` is called. `onRefused` is called when
 * the server refuses or ends the connection. Socket.IO's own reconnection gives up in both cases.
 */
export const openConnection = ({ apiUrl, token, onRefused }) => {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  let failureCount = 0;
  let retryTimeoutId;

  const connect = () => {
    clearTimeout(retryTimeoutId);
    socket.connect();
  };

  const scheduleRetry = () => {
    if (!socket.active) onRefused();
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(connect, getRetryDelay(failureCount));
    failureCount += 1;
  };

  socket.on('connect', () => {
    failureCount = 0;
  });
  socket.on('connect_error', scheduleRetry);
  socket.on('disconnect', scheduleRetry);

  return {
    socket,
    skipRetryDelay: () => {
      if (failureCount > 0) connect();
    },
    close: () => {
      clearTimeout(retryTimeoutId);
      socket.removeAllListeners();
      socket.disconnect();
    },
  };
};
