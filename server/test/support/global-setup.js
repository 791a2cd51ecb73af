import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { runCommand } from '../../src/commands/run-command.js';
import { migrateDatabase } from '../../src/migrate-database.js';

/** Migrates one template database, which every test file then copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await runCommand(() => createTemporaryDatabase());
  await migrateDatabase(templateUrl);
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
