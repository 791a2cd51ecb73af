/** Calls `command` with the process's arguments, and reports a failure without a stack trace. */
export async function runCommand(command) {
  try {
    return await command(process.argv.slice(2));
  } catch (error) {
    // A query error's own message lists every parameter, and a refused connection has none.
    const { message, code } = error.cause ?? error;
    console.error(message || code || error.message);
    process.exit(1);
  }
}
