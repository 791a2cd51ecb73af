import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy in front of PostgreSQL, for outages that affect only its own clients. */
export class DatabaseProxy {
  #clientSockets = new Set();
  #isDown = false;

  async start(databaseUrl) {
    const url = new URL(databaseUrl);
    const upstreamAddress = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT };
    this.tcpServer = createServer({ noDelay: true }, (clientSocket) =>
      this.#forwardConnection(clientSocket, upstreamAddress),
    );
    await once(this.tcpServer.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${this.tcpServer.address().port}`;
    this.url = url.href;
  }

  stop() {
    this.startOutage();
    this.tcpServer.close();
  }

  /** Drops every connection, and each new one until `endOutage`. */
  startOutage() {
    this.#isDown = true;
    this.#clientSockets.forEach((socket) => socket.destroy());
  }

  endOutage() {
    this.#isDown = false;
  }

  #forwardConnection(clientSocket, upstreamAddress) {
    if (this.#isDown) {
      clientSocket.resetAndDestroy();
      return;
    }
    const upstreamSocket = connect({ ...upstreamAddress, noDelay: true });
    this.#clientSockets.add(clientSocket);
    pipeline(clientSocket, upstreamSocket, clientSocket, () =>
      this.#clientSockets.delete(clientSocket),
    );
  }
}
