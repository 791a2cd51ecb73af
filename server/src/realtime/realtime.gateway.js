import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { z } from 'zod';

import { SessionsService } from '../auth/sessions.service.js';
import { Access } from '../common/access.js';
import { LOGGER } from '../common/logger.js';
import { idSchema } from '../common/schemas.js';
import {
  getJobRoom,
  getPushRoom,
  getSessionRoom,
  getUserRoom,
  isJobRoom,
} from '../events/rooms.js';
import { SocketServer } from '../events/socket-server.js';
import { JobsService } from '../jobs/jobs.service.js';

const watchRequestSchema = z.object({ jobIds: z.array(idSchema).max(200) });

/**
 * A client connects with `auth: {token}`; a refusal's message is `unauthenticated`, `forbidden` or
 * `service_unavailable`. It sends `jobs:watch` with `{jobIds}` to replace its set of job rooms, and
 * the acknowledgement lists the ids that it may read.
 */
@Injectable()
@Dependencies(SocketServer, SessionsService, JobsService, HttpAdapterHost, LOGGER)
export class RealtimeGateway {
  constructor(socketServer, sessionsService, jobsService, httpAdapterHost, logger) {
    this.socketServer = socketServer;
    this.sessionsService = sessionsService;
    this.jobsService = jobsService;
    this.httpAdapterHost = httpAdapterHost;
    this.logger = logger;
  }

  onApplicationBootstrap() {
    this.socketServer.attachTo(this.httpAdapterHost.httpAdapter.getHttpServer());
    this.socketServer.io.use(async (socket, next) => {
      const { account, refusalCode } = await this.#authenticateSocket(socket);
      socket.data.account = account;
      next(refusalCode && new Error(refusalCode));
    });
    this.socketServer.io.on('connection', (socket) => this.#handleConnection(socket));
  }

  async #authenticateSocket(socket) {
    const { token } = socket.handshake.auth;
    try {
      const account = typeof token === 'string' && (await this.sessionsService.findAccount(token));
      if (!account) {
        return { refusalCode: 'unauthenticated' };
      }
      return Access.TEACHER_OR_ADMIN.isAllowed(account)
        ? { account }
        : { refusalCode: 'forbidden' };
    } catch (error) {
      this.logger.error({ error }, 'Socket authentication failed');
      return { refusalCode: 'service_unavailable' };
    }
  }

  #handleConnection(socket) {
    const { id, sessionId, pushToken } = socket.data.account;
    socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
    if (pushToken) {
      socket.join(getPushRoom(pushToken));
    }
    // Requests run one after another, so that the last one sent decides the rooms.
    let previousRequest = Promise.resolve();
    socket.on('jobs:watch', (request, acknowledge) => {
      previousRequest = previousRequest
        .then(() => this.#watchJobs(socket, request, acknowledge))
        .catch((error) => {
          this.logger.warn({ error, userId: id }, 'jobs:watch failed');
          socket.disconnect(true);
        });
    });
  }

  async #watchJobs(socket, request, acknowledge) {
    const requestedIds = watchRequestSchema.parse(request).jobIds;
    // Authenticates again: a revocation during the handshake finds the socket in no room yet.
    const { account } = await this.#authenticateSocket(socket);
    if (!account) {
      socket.disconnect(true);
      return;
    }
    const jobs = await this.jobsService.listReadableRows(account, requestedIds);
    const jobIds = jobs.map(({ id }) => id);
    [...socket.rooms].filter(isJobRoom).forEach((room) => socket.leave(room));
    socket.join(jobIds.map(getJobRoom));
    acknowledge?.({ jobIds });
  }
}
