import { Dependencies, Injectable } from '@nestjs/common';

import { getPushRoom } from '../events/rooms.js';
import { SocketServer } from '../events/socket-server.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3_000;

/**
 * The production PushGateway. It emits `push` on the app's own socket, and the app acknowledges
 * with `true` once it has displayed the message.
 */
@Injectable()
@Dependencies(SocketServer)
export class SocketPushGateway {
  constructor(socketServer) {
    this.io = socketServer.io;
  }

  async send(token, title, body, data) {
    const acknowledgements = await this.io
      .to(getPushRoom(token))
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('push', { title, body, data })
      // A dead socket or process times out, while a live socket may still have answered.
      .catch((error) => error.responses);
    if (!acknowledgements?.includes(true)) {
      throw new Error('No device acknowledged the push');
    }
  }
}
