import { parseDatabaseUrl } from '../config/settings.js';
import { migrateDatabase } from '../migrate-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
