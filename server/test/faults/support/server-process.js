import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { onTestFailed, onTestFinished } from 'vitest';

import { server } from '../../support/test-server.js';
import { buildServer } from './build-server.js';

/** A child process that runs the server and its workers, with the settings and time of `server`. */
export class ServerProcess {
  logText = '';

  async start(settings) {
    const CLOCK_TIME = server.clock.getCurrentTime().toISOString();
    this.buildDirectory = await mkdtemp(path.join(tmpdir(), 'fantail-build-'));
    this.child = fork(await buildServer(this.buildDirectory), {
      execArgv: [],
      env: {
        ...process.env,
        ...server.settings,
        HOST: '127.0.0.1',
        PORT: 0,
        CLOCK_TIME,
        ...settings,
      },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    this.child.stdout.on('data', (chunk) => (this.logText += chunk));
    this.exitPromise = once(this.child, 'exit');
    [this.url] = await Promise.race([
      once(this.child, 'message'),
      this.exitPromise.then(([exitCode]) => {
        throw new Error(`The server process exited with code=${exitCode}\n${this.logText}`);
      }),
    ]);
  }

  /** Resolves with the exit code. */
  async stop(signal = 'SIGKILL') {
    this.child.kill(signal);
    const [exitCode] = await this.exitPromise;
    await rm(this.buildDirectory, { recursive: true, force: true });
    return exitCode;
  }

  get api() {
    return supertest.agent(this.url);
  }

  /** Returns `user` with an `api` client that calls this process. */
  bindUser(user) {
    return { ...user, api: this.api.auth(user.token, { type: 'bearer' }) };
  }
}

/** Starts a process that is killed when the current test ends. */
export async function startServerProcess(settings) {
  const serverProcess = new ServerProcess();
  onTestFinished(() => serverProcess.stop());
  onTestFailed(() => process.stderr.write(serverProcess.logText));
  await serverProcess.start(settings);
  return serverProcess;
}
