import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;
// These two detect a server that stops answering without closing the connection, as in a failover.
const QUERY_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(databaseUrl, maxConnections, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation of the matching query takes longer than running it.
    options: '-c jit=off',
  });
  // A lost connection is emitted on its client, and on the pool too when the client is idle.
  // Either event ends the process if it has no listener.
  const logError = (error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
