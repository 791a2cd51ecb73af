import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl, maxConnections, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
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
