import { Dependencies, Injectable } from '@nestjs/common';

import { ForbiddenError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { DEFAULT_TIME_ZONE, getTimeZone, getZonedDate } from '../common/dates.js';
import { findCurrentCheck, getRenewalDate, isRenewalDue } from './checks.js';
import { UsersRepository } from './users.repository.js';

const getPoint = ({ lat, lng }) => ({ lat, lng });

@Injectable()
@Dependencies(UsersRepository, Clock)
export class UsersService {
  constructor(usersRepository, clock) {
    this.usersRepository = usersRepository;
    this.clock = clock;
  }

  async getUser(userId) {
    const profile = await this.usersRepository.findProfile(userId);
    if (!profile || profile.status === 'deleted') {
      throw new NotFoundError('User', userId);
    }
    const now = this.clock.getCurrentTime();
    const { teacher, organisation } = profile;
    const location = teacher ?? organisation;
    const checks = profile.role ? await this.usersRepository.listChecks(userId) : [];
    const policeVet = findCurrentCheck(checks, 'police_vet');
    const policeVetDate = policeVet?.result === 'pass' ? policeVet.checkedAt : null;

    return {
      ...profile,
      timeZone: location ? getTimeZone(location) : DEFAULT_TIME_ZONE,
      teacher: teacher && { ...teacher, homePoint: getPoint(teacher) },
      admin: organisation && (await this.#describeAdmin(profile)),
      checks,
      policeVetRenewalDate: policeVetDate && getRenewalDate(policeVetDate),
      isPoliceVetRenewalDue: isRenewalDue(policeVetDate, getZonedDate(now)),
      teamInvitations: profile.role
        ? []
        : await this.usersRepository.listReceivedInvitations(profile.email, now),
    };
  }

  /** Locks the caller's profile, and refuses if their access changed since the request began. */
  async lockCaller(account) {
    const profile = await this.usersRepository.lockProfile(account.id);
    if (profile.role !== account.role || profile.status !== account.status) {
      throw new ForbiddenError(`The caller now has role=${profile.role} status=${profile.status}`);
    }
    return profile;
  }

  /** An unverified admin has no say once a colleague has been approved, even if now suspended. */
  async canEditOrganisation({ status, organisation }) {
    return status === 'verified' || !(await this.usersRepository.hasApprovedAdmin(organisation.id));
  }

  async #describeAdmin(profile) {
    const { admin, organisation, status } = profile;
    const adminIds = await this.usersRepository.listVerifiedAdminIds(organisation.id);
    return {
      jobTitle: admin.jobTitle,
      organisation: {
        ...organisation,
        point: getPoint(organisation),
        // These can hold a door code.
        arrivalInstructions: status === 'verified' ? organisation.arrivalInstructions : '',
      },
      canEditOrganisation: await this.canEditOrganisation(profile),
      isLastVerifiedAdmin: status === 'verified' && adminIds.length === 1,
    };
  }
}
