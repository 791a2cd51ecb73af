import { Dependencies, Injectable } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { LOGGER } from '../common/logger.js';
import { SETTINGS } from '../config/settings.js';
import { createPool } from '../database/pool.js';

const MAX_PUBLISHER_CONNECTIONS = 3;
const MAX_MESSAGE_BYTES = 100_000;

/** The Socket.IO server, joined to those of the other processes through PostgreSQL. */
@Injectable()
@Dependencies(SETTINGS, LOGGER)
export class SocketServer {
  // With no HTTP long-polling, a load balancer needs no sticky sessions.
  io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

  constructor(settings, logger) {
    this.logError = (error) => logger.warn({ error }, 'Socket adapter error');
    this.publisherPool = createPool(settings.DATABASE_URL, MAX_PUBLISHER_CONNECTIONS, logger);
    // The adapter can schedule two reconnections, and a second listener would repeat every event.
    this.listenerPool = createPool(settings.DATABASE_URL, 1, logger);
  }

  attachTo(httpServer) {
    const adapterPool = {
      query: (text, values) => this.publisherPool.query(text, values),
      connect: () => this.#connectListener(),
    };
    this.io.adapter(createAdapter(adapterPool, { errorHandler: this.logError }));
    this.io.attach(httpServer);
  }

  async #connectListener() {
    const client = await this.listenerPool.connect();
    // The adapter never releases a client whose connection is lost.
    client.once('end', () => client.release(true));
    // Events and revocations published while there was no listener are lost. Reconnecting makes
    // each client authenticate and fetch again.
    this.io.of('/').sockets.forEach((socket) => socket.conn.close());
    return client;
  }

  /** Open sockets would keep the HTTP server from closing. Their clients reconnect by themselves. */
  beforeApplicationShutdown() {
    // Not awaited: it waits for every HTTP connection, and Nest closes unused ones after this hook.
    this.io.close();
  }

  async onApplicationShutdown() {
    // Not awaited: the adapter never releases a client that connects after it has closed.
    this.listenerPool.end();
    // Ending a pool abandons its queue. This query waits behind the events not yet published.
    await this.publisherPool.query('select 1').catch(this.logError);
    await this.publisherPool.end();
  }
}
