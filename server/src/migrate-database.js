import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runWithDatabase } from './database/run-with-database.js';
import { readBundledLocalities } from './localities/bundled-localities.js';
import { LocalitiesRepository } from './localities/localities.repository.js';
import { installQueues } from './tasks/install-queues.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

// On a connection of its own, because a migration can outlast the server's statement timeout.
async function applyMigrations(databaseUrl) {
  const orm = drizzle(databaseUrl);
  try {
    await migrate(orm, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await orm.$client.end();
  }
}

/** Leaves a list that an operator has imported as it is. */
async function loadBundledLocalities(database) {
  const localitiesRepository = new LocalitiesRepository(database);
  if ((await localitiesRepository.countLocalities()) === 0) {
    await localitiesRepository.replaceLocalities(await readBundledLocalities());
  }
}

export async function migrateDatabase(databaseUrl) {
  await applyMigrations(databaseUrl);
  await installQueues(databaseUrl);
  await runWithDatabase(databaseUrl, loadBundledLocalities);
}
