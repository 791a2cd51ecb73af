import { mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformFile } from '@swc/core';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const ENTRY_PATH = 'test/faults/support/process-entry.js';

const resolveSourcePath = (relativePath) => path.join(SERVER_DIRECTORY, relativePath);

async function compileFile(relativePath, outputDirectory) {
  const { code } = await transformFile(resolveSourcePath(relativePath), { sourceMaps: false });
  const outputPath = path.join(outputDirectory, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, code);
}

/**
 * Compiles process-entry.js and its imports into `outputDirectory`, and returns the entry's path.
 * This starts faster than dev/register-swc.js, whose hooks also slow every dependency's import.
 */
export async function buildServer(outputDirectory) {
  const sourceNames = await readdir(resolveSourcePath('src'), { recursive: true });
  const sourcePaths = sourceNames
    .filter((name) => name.endsWith('.js'))
    .map((name) => `src/${name}`);
  await Promise.all(
    [ENTRY_PATH, 'dev/fake-clock.js', ...sourcePaths].map((relativePath) =>
      compileFile(relativePath, outputDirectory),
    ),
  );
  for (const name of ['node_modules', 'package.json']) {
    await symlink(resolveSourcePath(name), path.join(outputDirectory, name));
  }
  return path.join(outputDirectory, ENTRY_PATH);
}
