import { mkdir, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));

export default async function resetOutputDirectory() {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
}
