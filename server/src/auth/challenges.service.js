import { Dependencies, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { RateLimitError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { computeKeyedHash, isEqualInConstantTime } from '../common/hashing.js';
import { SETTINGS } from '../config/settings.js';
import { Database } from '../database/database.js';
import { ChallengesRepository } from './challenges.repository.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;
const MAX_REQUEST_COUNT = 5;
const REQUEST_WINDOW_MINUTES = 15;
const RETENTION_HOURS = 24;

/** Keeps each email's current sign-in code, request count and lockout. */
@Injectable()
@Dependencies(ChallengesRepository, Database, Clock, SETTINGS)
export class ChallengesService {
  constructor(challengesRepository, database, clock, settings) {
    this.challengesRepository = challengesRepository;
    this.database = database;
    this.clock = clock;
    this.secret = settings.APP_SECRET;
  }

  reserveRequest(email) {
    return this.#modifyChallenge(email, (challenge, now) => {
      const getWindowEnd = (requestTime) => addMinutes(requestTime, REQUEST_WINDOW_MINUTES);
      const requestTimes = challenge.requestTimes.filter((time) => getWindowEnd(time) > now);
      if (requestTimes.length >= MAX_REQUEST_COUNT) {
        throw new RateLimitError(
          'too_many_code_requests',
          `email is limited to ${MAX_REQUEST_COUNT} codes in ${REQUEST_WINDOW_MINUTES} minutes`,
          getWindowEnd(requestTimes[0]) - now,
        );
      }
      return { requestTimes: [...requestTimes, now] };
    });
  }

  releaseRequest(email) {
    return this.#modifyChallenge(email, ({ requestTimes }) => ({
      requestTimes: requestTimes.slice(0, -1),
    }));
  }

  storeCode(email, code) {
    return this.#modifyChallenge(email, (_challenge, now) => ({
      codeHash: this.#hashCode(email, code),
      expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
    }));
  }

  /** Returns whether `code` was valid. A valid code is used up, and an invalid one is counted. */
  async consumeCode(email, code) {
    let isValid;
    await this.#modifyChallenge(email, ({ codeHash, expiresAt, failureCount }, now) => {
      isValid =
        codeHash !== null &&
        expiresAt > now &&
        isEqualInConstantTime(codeHash, this.#hashCode(email, code));
      if (isValid) {
        return { codeHash: null, failureCount: 0 };
      }
      if (failureCount + 1 < MAX_FAILURE_COUNT) {
        return { failureCount: failureCount + 1 };
      }
      return { codeHash: null, failureCount: 0, lockedUntil: addMinutes(now, LOCKOUT_MINUTES) };
    });
    return isValid;
  }

  deleteExpiredChallenges() {
    const cutoff = subHours(this.clock.getCurrentTime(), RETENTION_HOURS);
    return this.challengesRepository.deleteChallengesBefore(cutoff);
  }

  /** Stores what `computeChanges` returns, under the row's lock. Refuses during a lockout. */
  #modifyChallenge(email, computeChanges) {
    return this.database.runInTransaction(async () => {
      const now = this.clock.getCurrentTime();
      const emailHash = computeKeyedHash(this.secret, 'sign-in-email', email);
      const challenge = await this.challengesRepository.lockChallenge(emailHash, now);
      if (challenge.lockedUntil && challenge.lockedUntil > now) {
        throw new RateLimitError(
          'sign_in_locked',
          `Sign-in for email is locked after ${MAX_FAILURE_COUNT} failures`,
          challenge.lockedUntil - now,
        );
      }
      await this.challengesRepository.updateChallenge(emailHash, computeChanges(challenge, now));
    });
  }

  #hashCode(email, code) {
    return computeKeyedHash(this.secret, 'sign-in-code', `${email}:${code}`);
  }
}
