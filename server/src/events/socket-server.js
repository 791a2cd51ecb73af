import { Dependencies, Injectable } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { LOGGER } from '../common/logger.js';
import { SETTINGS } from '../config/settings.js';
import { createPool } from '../database/pool.js';

const MAX_CONNECTIONS = 4;
const MAX_MESSAGE_BYTES = 100_000;

/** The adapter never releases a listening client whose connection is lost, so this does. */
const createAdapterPool = (pool) => ({
  query: (text, values) => pool.query(text, values),
  async connect() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  },
});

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
    this.pool = createPool(settings.DATABASE_URL, MAX_CONNECTIONS, logger);
  }

  attachTo(httpServer) {
    this.io.adapter(createAdapter(createAdapterPool(this.pool), { errorHandler: this.logError }));
    this.io.attach(httpServer);
  }

  /** Open sockets would keep the HTTP server from closing. Their clients reconnect by themselves. */
  beforeApplicationShutdown() {
    return this.io.close();
  }

  async onApplicationShutdown() {
    // Ending a pool abandons its queue. This query waits behind the events not yet published.
    await this.pool.query('select 1').catch(this.logError);
    await this.pool.end();
  }
}
