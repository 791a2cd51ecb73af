import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { server } from './test-server.js';

/** Runs a file of `src/commands/` in its own process, with the settings of `server`. */
export const runCommand = (name, ...commandArguments) =>
  promisify(execFile)(
    process.execPath,
    ['--import', './dev/register-swc.js', `src/commands/${name}.js`, ...commandArguments],
    { cwd: new URL('../..', import.meta.url), env: { ...process.env, ...server.settings } },
  );
