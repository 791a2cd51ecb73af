import { parseDatabaseUrl } from '../config/settings.js';
import { runWithDatabase } from '../database/run-with-database.js';
import { createVerifier } from '../users/create-verifier.js';
import { runCommand } from './run-command.js';

await runCommand(async (commandArguments) => {
  if (commandArguments.length !== 1) {
    throw new Error('Usage: npm run verifier:create -- EMAIL');
  }
  const email = await runWithDatabase(parseDatabaseUrl(process.env), (database) =>
    createVerifier(database, commandArguments[0], new Date()),
  );
  console.log(`${email} is a verifier and can sign in to the app.`);
});
