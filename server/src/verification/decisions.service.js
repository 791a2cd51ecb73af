import { Dependencies, Injectable } from '@nestjs/common';

import { DeactivationService } from '../applications/deactivation.service.js';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { listReviewActions, listUnpassedCheckKinds } from './review-rules.js';
import { ReviewsService } from './reviews.service.js';
import { VerifiedDetailsService } from './verified-details.service.js';

function assertActionAllowed(profile, action) {
  if (!listReviewActions(profile).includes(action)) {
    throw new ConflictError(
      'already_decided',
      `action=${action} is not allowed for status=${profile.status}`,
    );
  }
}

/** Each method takes a decision: `{verifierId, userId, note, revision}`. */
@Injectable()
@Dependencies(
  ReviewsService,
  VerifiedDetailsService,
  DeactivationService,
  OrganisationsService,
  NotificationsService,
  UsersRepository,
  AuditRepository,
  Clock,
)
export class DecisionsService {
  constructor(
    reviewsService,
    verifiedDetailsService,
    deactivationService,
    organisationsService,
    notificationsService,
    usersRepository,
    auditRepository,
    clock,
  ) {
    this.reviewsService = reviewsService;
    this.verifiedDetailsService = verifiedDetailsService;
    this.deactivationService = deactivationService;
    this.organisationsService = organisationsService;
    this.notificationsService = notificationsService;
    this.usersRepository = usersRepository;
    this.auditRepository = auditRepository;
    this.clock = clock;
  }

  approveUser(decision) {
    return this.#runAction('approve', decision, async (profile) => {
      await this.#assertChecksPassed(profile);
      if (profile.status === 'verified') {
        await this.verifiedDetailsService.approveChanges(profile);
        await this.#recordOutcome('changes_approved', decision);
      } else {
        await this.#markVerified(profile);
        await this.#recordOutcome('approved', decision);
      }
    });
  }

  rejectUser(decision) {
    return this.#runAction('reject', decision, async ({ id, status, organisation }) => {
      if (status === 'verified') {
        await this.verifiedDetailsService.discardChanges(id);
        await this.#recordOutcome('changes_rejected', decision);
        return;
      }
      await this.usersRepository.updateUser(id, { status: 'rejected' });
      if (organisation?.status === 'pending') {
        await this.organisationsService.updateOrganisation(organisation.id, { status: 'rejected' });
      }
      await this.#recordOutcome('rejected', decision);
    });
  }

  suspendUser(decision) {
    return this.#runAction('suspend', decision, (profile) =>
      this.suspendLockedUser(profile, decision),
    );
  }

  async suspendLockedUser(profile, decision) {
    await this.verifiedDetailsService.discardChanges(profile.id);
    await this.usersRepository.updateUser(profile.id, { status: 'suspended' });
    await this.deactivationService.deactivateUser(profile);
    await this.#recordOutcome('suspended', decision);
  }

  reinstateUser(decision) {
    return this.#runAction('reinstate', decision, async (profile) => {
      await this.#assertChecksPassed(profile);
      await this.#markVerified(profile);
      await this.#recordOutcome('reinstated', decision);
    });
  }

  addNote(decision) {
    return this.reviewsService.runDecision(decision.userId, decision.revision, () =>
      this.#recordOutcome('note_added', decision),
    );
  }

  #runAction(action, { userId, revision }, decide) {
    return this.reviewsService.runDecision(userId, revision, (profile) => {
      assertActionAllowed(profile, action);
      return decide(profile);
    });
  }

  async #assertChecksPassed(profile) {
    const kinds = listUnpassedCheckKinds(
      profile,
      await this.usersRepository.listChecks(profile.id),
    );
    if (kinds.length > 0) {
      throw new ConflictError(
        'checks_incomplete',
        `These checks have not passed: ${kinds.join(', ')}`,
      );
    }
  }

  async #markVerified({ id, organisation }) {
    await this.usersRepository.updateUser(id, { status: 'verified', isResubmitted: false });
    if (organisation) {
      await this.organisationsService.updateOrganisation(organisation.id, { status: 'verified' });
    }
  }

  /** `outcome` names both the audit action and the notification template. */
  async #recordOutcome(outcome, { verifierId, userId, note }) {
    const verifierNote = note || null;
    await this.usersRepository.updateUser(userId, { verifierNote });
    await this.auditRepository.insertEntry({
      subjectId: userId,
      actorId: verifierId,
      action: outcome,
      note: verifierNote,
      createdAt: this.clock.getCurrentTime(),
    });
    await this.notificationsService.notifyUsers([userId], outcome);
  }
}
