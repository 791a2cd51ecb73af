import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { AuditRepository } from '../users/audit.repository.js';
import { findLatestCheck } from '../users/checks.js';
import { UsersRepository } from '../users/users.repository.js';
import { ChecksRepository } from './checks.repository.js';

/** Takes a stored profile or a profile update request, which have these fields in common. */
const getVerifiedDetails = ({ displayName, teacher, organisation }) => ({
  displayName,
  qualified: teacher?.qualified,
  registrationNo: teacher?.registrationNo,
  organisationName: organisation?.name,
  organisationType: organisation?.type,
  licenceNo: organisation?.licenceNo,
});

const pickDifferences = (values, baseline) =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== undefined && value !== baseline[key]),
  );

const affectsRegistration = (changes) => 'qualified' in changes || 'registrationNo' in changes;

export function assertRegistrationGiven({ qualified, registrationNo }) {
  if (qualified && !registrationNo) {
    throw new FieldError('registrationNo', 'registrationNo is required when qualified is true');
  }
}

/** Changes to the details that a verifier vouches for. The caller holds the profile's lock. */
@Injectable()
@Dependencies(
  ChecksRepository,
  UsersRepository,
  TeachersRepository,
  OrganisationsService,
  AuditRepository,
  Clock,
)
export class VerifiedDetailsService {
  constructor(
    checksRepository,
    usersRepository,
    teachersRepository,
    organisationsService,
    auditRepository,
    clock,
  ) {
    this.checksRepository = checksRepository;
    this.usersRepository = usersRepository;
    this.teachersRepository = teachersRepository;
    this.organisationsService = organisationsService;
    this.auditRepository = auditRepository;
    this.clock = clock;
  }

  /** An unverified user's changes apply at once. A verified user's wait for a verifier. */
  async submitDetails(profile, request) {
    const verified = getVerifiedDetails(profile);
    const previous = { ...verified, ...profile.pendingChanges };
    const edits = pickDifferences(getVerifiedDetails(request), previous);
    if (Object.keys(edits).length === 0) {
      return;
    }
    const requested = { ...previous, ...edits };
    assertRegistrationGiven(requested);
    if (profile.organisation) {
      const { organisationType: type, licenceNo } = requested;
      await this.organisationsService.assertLicenceAvailable({
        id: profile.organisation.id,
        type,
        licenceNo,
      });
    }
    if (profile.status === 'verified') {
      await this.#requestChanges(profile.id, {
        requested,
        edits,
        changes: pickDifferences(requested, verified),
      });
    } else {
      await this.#storeDetails(profile, requested);
      await this.#resetAffectedChecks(profile.id, requested, edits);
    }
    await this.usersRepository.reviseUser(profile.id);
  }

  async approveChanges(profile) {
    const registration = findLatestCheck(
      await this.usersRepository.listChecks(profile.id),
      'registration',
    );
    if (registration?.isReplacement) {
      await this.checksRepository.promoteReplacement(registration);
    }
    await this.#storeDetails(profile, {
      ...getVerifiedDetails(profile),
      ...profile.pendingChanges,
    });
  }

  async discardChanges(userId) {
    await this.checksRepository.deleteCheck(userId, 'registration', { isReplacement: true });
    await this.usersRepository.updateUser(userId, { pendingChanges: null });
  }

  /** `edits` differ from the last request, and `changes` from the verified values. */
  async #requestChanges(userId, { requested, edits, changes }) {
    if (Object.keys(changes).length === 0) {
      return this.discardChanges(userId);
    }
    if (!requested.qualified || !affectsRegistration(changes)) {
      await this.checksRepository.deleteCheck(userId, 'registration', { isReplacement: true });
    } else if (affectsRegistration(edits)) {
      await this.checksRepository.resetCheck(userId, 'registration', { isReplacement: true });
    }
    const now = this.clock.getCurrentTime();
    await this.usersRepository.updateUser(userId, { pendingChanges: changes, submittedAt: now });
    await this.auditRepository.insertEntry({
      subjectId: userId,
      actorId: userId,
      action: 'changes_requested',
      createdAt: now,
    });
  }

  async #storeDetails({ id, teacher, organisation }, details) {
    const {
      displayName,
      qualified,
      registrationNo,
      organisationName,
      organisationType,
      licenceNo,
    } = details;
    await this.usersRepository.updateUser(id, { displayName, pendingChanges: null });
    if (teacher) {
      await this.teachersRepository.updateProfile(id, { qualified, registrationNo });
    }
    if (!qualified) {
      await this.checksRepository.deleteCheck(id, 'registration');
    }
    if (organisation) {
      await this.organisationsService.updateOrganisation(organisation.id, {
        name: organisationName,
        type: organisationType,
        licenceNo,
      });
    }
  }

  async #resetAffectedChecks(userId, { qualified }, edits) {
    if ('displayName' in edits) {
      await this.checksRepository.resetCheck(userId, 'id');
    }
    if (qualified && affectsRegistration(edits)) {
      await this.checksRepository.resetCheck(userId, 'registration');
    }
  }
}
