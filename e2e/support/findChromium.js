import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const listPathCandidates = () =>
  EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : listPathCandidates()).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Cannot find Chromium ${CHROMIUM_PATH ? `at CHROMIUM_PATH=${CHROMIUM_PATH}` : 'on PATH'}.\n` +
        'Install it, or set CHROMIUM_PATH to the executable of Chromium or Google Chrome.',
    );
  }
  return executablePath;
}
