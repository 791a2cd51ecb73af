import { readFile } from 'node:fs/promises';

import { parseDatabaseUrl } from '../config/settings.js';
import { runWithDatabase } from '../database/run-with-database.js';
import { importLocalities } from '../localities/import-localities.js';
import { runCommand } from './run-command.js';

await runCommand(async (commandArguments) => {
  if (commandArguments.length !== 1) {
    throw new Error('Usage: npm run localities:import -- FILE');
  }
  const content = await readFile(commandArguments[0]);
  const rowCount = await runWithDatabase(parseDatabaseUrl(process.env), (database) =>
    importLocalities(database, content),
  );
  console.log(`Imported ${rowCount} localities.`);
});
