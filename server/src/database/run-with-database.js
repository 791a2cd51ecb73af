import { createLogger } from '../common/logger.js';
import { Database } from './database.js';

/** Opens a Database for `callback`, outside the application, and closes it afterwards. */
export async function runWithDatabase(databaseUrl, callback) {
  const database = new Database({ DATABASE_URL: databaseUrl }, createLogger('warn'));
  try {
    return await callback(database);
  } finally {
    await database.onApplicationShutdown();
  }
}
