import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { getJobRoom, getPushRoom, getSessionRoom, getUserRoom } from './rooms.js';
import { SocketServer } from './socket-server.js';

/** Acts on the sockets of every server process, once the current transaction has committed. */
@Injectable()
@Dependencies(SocketServer, Database)
export class EventsService {
  constructor(socketServer, database) {
    this.io = socketServer.io;
    this.database = database;
  }

  /** Emits `{jobId}` to the job's room and the rooms of `userIds`. Clients fetch the content. */
  emitJobEvent(eventName, jobId, userIds) {
    const rooms = [getJobRoom(jobId), ...userIds.map(getUserRoom)];
    this.database.runAfterCommit(() => this.io.to(rooms).emit(eventName, { jobId }));
  }

  removeFromJobRooms(userId, jobIds) {
    this.database.runAfterCommit(() =>
      this.io.in(getUserRoom(userId)).socketsLeave(jobIds.map(getJobRoom)),
    );
  }

  /** Also removes the sockets of the session that held `pushToken` before. */
  addToPushRoom(sessionId, pushToken) {
    const sessionRoom = getSessionRoom(sessionId);
    const pushRoom = getPushRoom(pushToken);
    this.database.runAfterCommit(() => {
      this.io.in(pushRoom).except(sessionRoom).socketsLeave(pushRoom);
      this.io.in(sessionRoom).socketsJoin(pushRoom);
    });
  }

  disconnectSession(sessionId) {
    this.#disconnectRoom(getSessionRoom(sessionId));
  }

  disconnectUser(userId) {
    this.#disconnectRoom(getUserRoom(userId));
  }

  #disconnectRoom(room) {
    this.database.runAfterCommit(() => this.io.in(room).disconnectSockets(true));
  }
}
