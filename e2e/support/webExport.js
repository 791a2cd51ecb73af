import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

// The export fixes this address, and each worker's Chromium maps it to that worker's server.
export const API_URL = 'http://api.fantail.localhost';

export function exportWebApp(outputDirectory) {
  return promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: new URL('../../dev', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
    },
  );
}

/** Resolves to an HTTP server that is listening on a free loopback port. */
export async function serveDirectory(directory) {
  const httpServer = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    createReadStream(path.join(directory, pathname === '/' ? 'index.html' : pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return httpServer;
}
