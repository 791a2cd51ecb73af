import { fileURLToPath } from 'node:url';

const SOURCE_DIRECTORY_URL = new URL('../src/', import.meta.url).href;

// The library reads these when it is imported.
process.env.SWCRC = 'true';
process.env.SWC_CONFIG_FILE = fileURLToPath(new URL('../.swcrc', import.meta.url));
const { load: loadWithSwc } = await import('@swc-node/register/esm');

/** Compiles `src/` alone, because Playwright loads it in a process that has its own compiler. */
export const load = (url, context, nextLoad) =>
  url.startsWith(SOURCE_DIRECTORY_URL)
    ? loadWithSwc(url, context, nextLoad)
    : nextLoad(url, context);
