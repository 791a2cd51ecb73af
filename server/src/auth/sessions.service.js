import { randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { Clock } from '../common/clock.js';
import { computeHash } from '../common/hashing.js';
import { Database } from '../database/database.js';
import { EventsService } from '../events/events.service.js';
import { SessionsRepository } from './sessions.repository.js';

const IDLE_LIFETIME_MS = 90 * millisecondsInDay;
// Saves a write on almost every request.
const LAST_USED_PRECISION_MS = millisecondsInHour;

@Injectable()
@Dependencies(SessionsRepository, EventsService, Database, Clock)
export class SessionsService {
  constructor(sessionsRepository, eventsService, database, clock) {
    this.sessionsRepository = sessionsRepository;
    this.eventsService = eventsService;
    this.database = database;
    this.clock = clock;
  }

  /** Returns the token, of which only the hash is stored. */
  async createSession(userId) {
    const token = randomBytes(32).toString('base64url');
    await this.sessionsRepository.insertSession({
      userId,
      tokenHash: computeHash(token),
      lastUsedAt: this.clock.getCurrentTime(),
    });
    return token;
  }

  async findAccount(token) {
    const now = this.clock.getCurrentTime();
    const account = await this.sessionsRepository.findAccount(
      computeHash(token),
      this.#getExpiryCutoff(),
    );
    if (account && now - account.lastUsedAt > LAST_USED_PRECISION_MS) {
      await this.sessionsRepository.updateSession(account.sessionId, { lastUsedAt: now });
    }
    return account;
  }

  /** A push token identifies one installation, so it moves to the session that registers it. */
  registerPushToken({ sessionId }, pushToken) {
    return this.database.runInTransaction(async () => {
      await this.sessionsRepository.clearPushToken(pushToken);
      await this.sessionsRepository.updateSession(sessionId, { pushToken });
      this.eventsService.addToPushRoom(sessionId, pushToken);
    });
  }

  revokeSession(sessionId) {
    return this.database.runInTransaction(async () => {
      await this.sessionsRepository.deleteSession(sessionId);
      this.eventsService.disconnectSession(sessionId);
    });
  }

  deleteUserSessions(userId) {
    return this.sessionsRepository.deleteUserSessions(userId);
  }

  deleteExpiredSessions() {
    return this.sessionsRepository.deleteExpiredSessions(this.#getExpiryCutoff());
  }

  #getExpiryCutoff() {
    return new Date(this.clock.getCurrentTime() - IDLE_LIFETIME_MS);
  }
}
