import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { getZonedDate } from '../common/dates.js';
import { Database } from '../database/database.js';
import { AuditRepository } from '../users/audit.repository.js';
import { getRenewalDate } from '../users/checks.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { PeopleRepository } from './people.repository.js';
import { listReviewActions, listUnpassedCheckKinds, REVIEWED_ROLES } from './review-rules.js';

function assertReviewable(user, userId) {
  if (!REVIEWED_ROLES.includes(user?.role) || user.status === 'deleted') {
    throw new NotFoundError('User', userId);
  }
}

@Injectable()
@Dependencies(PeopleRepository, UsersRepository, UsersService, AuditRepository, Database, Clock)
export class ReviewsService {
  constructor(peopleRepository, usersRepository, usersService, auditRepository, database, clock) {
    this.peopleRepository = peopleRepository;
    this.usersRepository = usersRepository;
    this.usersService = usersService;
    this.auditRepository = auditRepository;
    this.database = database;
    this.clock = clock;
  }

  async listPeople(query) {
    const { items, nextCursor } = await this.peopleRepository.listPeople(query, this.#getToday());
    return {
      items: items.map((person) => ({
        ...person,
        policeVetRenewalDate: person.policeVetDate && getRenewalDate(person.policeVetDate),
      })),
      nextCursor,
    };
  }

  countQueues() {
    return this.peopleRepository.countQueues(this.#getToday());
  }

  async getReview(userId) {
    const user = await this.usersService.getUser(userId);
    assertReviewable(user, userId);
    return {
      ...user,
      actions: listReviewActions(user),
      unpassedCheckKinds: listUnpassedCheckKinds(user, user.checks),
    };
  }

  async listAuditEntries(userId, page) {
    assertReviewable(await this.usersRepository.findProfile(userId), userId);
    return this.auditRepository.listEntries(userId, page);
  }

  /** Calls `decide` with the locked profile unless `revision` is stale, and returns the new review. */
  runDecision(userId, revision, decide) {
    return this.database.runInTransaction(async () => {
      const profile = await this.usersRepository.lockProfile(userId);
      assertReviewable(profile, userId);
      if (revision !== undefined && revision !== profile.revision) {
        throw new ConflictError(
          'stale_revision',
          `revision ${revision} is not the current ${profile.revision}`,
        );
      }
      await decide(profile);
      await this.usersRepository.reviseUser(userId);
      return this.getReview(userId);
    });
  }

  #getToday() {
    return getZonedDate(this.clock.getCurrentTime());
  }
}
