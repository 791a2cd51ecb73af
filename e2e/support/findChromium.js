import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const listPathCandidates = () =>
  EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );

export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : listPathCandidates()).find(
    existsSync,
  );
  if (!executablePath) {
    throw new Error(
      `Cannot find Chromium ${configuredPath ? `at CHROMIUM_PATH=${configuredPath}` : 'on PATH'}.\n` +
        'Install it, or set CHROMIUM_PATH to the executable of Chromium or Google Chrome.',
    );
  }
  return executablePath;
}
