import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError, FieldError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { getZonedDate } from '../common/dates.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { findLatestCheck } from '../users/checks.js';
import { UsersRepository } from '../users/users.repository.js';
import { ChecksRepository } from './checks.repository.js';
import { DecisionsService } from './decisions.service.js';
import { ReviewsService } from './reviews.service.js';

const SUSPENSION_NOTES = {
  id: 'We couldn’t confirm your photo ID.',
  police_vet: 'Your latest police vetting result didn’t pass our check.',
  registration: 'We couldn’t confirm your teacher registration.',
};

/** Registration is read from the public register, and an admin's vet can go by its reference. */
function hasEvidence({ kind, fileId, vetReference }, role) {
  const isReferenceEnough = kind === 'police_vet' && role === 'provider_admin';
  return kind === 'registration' || Boolean(fileId) || (isReferenceEnough && Boolean(vetReference));
}

/** A police vet is dated by its result, and every other check by its latest decision. */
function getDefaultCheckDate({ kind, checkedAt }, result, today) {
  if (kind !== 'police_vet') {
    return today;
  }
  return checkedAt ?? (result === 'pass' ? today : null);
}

@Injectable()
@Dependencies(
  ChecksRepository,
  ReviewsService,
  DecisionsService,
  NotificationsService,
  UsersRepository,
  AuditRepository,
  Clock,
)
export class ChecksService {
  constructor(
    checksRepository,
    reviewsService,
    decisionsService,
    notificationsService,
    usersRepository,
    auditRepository,
    clock,
  ) {
    this.checksRepository = checksRepository;
    this.reviewsService = reviewsService;
    this.decisionsService = decisionsService;
    this.notificationsService = notificationsService;
    this.usersRepository = usersRepository;
    this.auditRepository = auditRepository;
    this.clock = clock;
  }

  recordCheck({ verifierId, userId, kind, revision, ...outcome }) {
    return this.reviewsService.runDecision(userId, revision, async (profile) => {
      const check = findLatestCheck(await this.usersRepository.listChecks(userId), kind);
      if (!check) {
        throw new NotFoundError('Check', kind);
      }
      await this.#storeOutcome(profile, check, outcome, verifierId);

      // A changed registration takes effect only when the change is approved.
      if (check.isReplacement && kind === 'registration') {
        return;
      }
      if (check.isReplacement) {
        await this.checksRepository.promoteReplacement(check);
      }
      if (profile.status !== 'verified') {
        return;
      }
      if (outcome.result === 'fail') {
        await this.decisionsService.suspendLockedUser(profile, {
          verifierId,
          userId,
          note: SUSPENSION_NOTES[kind],
        });
      }
      if (outcome.result === 'pass' && check.isReplacement) {
        await this.usersRepository.updateUser(userId, { verifierNote: null });
        await this.notificationsService.notifyUsers([userId], 'police_vet_renewed');
      }
    });
  }

  async #storeOutcome(profile, check, outcome, verifierId) {
    const now = this.clock.getCurrentTime();
    const today = getZonedDate(now);
    const { result } = outcome;
    const vetReference = (outcome.vetReference ?? check.vetReference) || null;
    const checkedAt = outcome.checkedAt ?? getDefaultCheckDate(check, result, today);
    if (checkedAt && checkedAt > today) {
      throw new FieldError(
        'checkedAt',
        `checkedAt ${checkedAt} is after ${today}`,
        'check_date_in_future',
      );
    }
    if (result === 'pass' && !hasEvidence({ ...check, vetReference }, profile.role)) {
      throw new ConflictError(
        'evidence_missing',
        `Check kind=${check.kind} has no evidence to pass`,
      );
    }
    await this.checksRepository.updateCheck(check.id, { result, vetReference, checkedAt });
    await this.auditRepository.insertEntry({
      subjectId: profile.id,
      actorId: verifierId,
      action: result === 'pass' ? 'check_passed' : 'check_failed',
      checkKind: check.kind,
      createdAt: now,
    });
  }
}
