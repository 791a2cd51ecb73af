import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError, ForbiddenError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { FilesService } from '../files/files.service.js';
import { LocalitiesService } from '../localities/localities.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { TeamInvitationsService } from '../organisations/team-invitations.service.js';
import { TeamMembersRepository } from '../organisations/team-members.repository.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { UsersService } from '../users/users.service.js';
import { assertRegistrationGiven } from '../verification/verified-details.service.js';
import { SubmissionsService } from './submissions.service.js';

@Injectable()
@Dependencies(
  SubmissionsService,
  UsersService,
  TeachersRepository,
  OrganisationsService,
  TeamMembersRepository,
  TeamInvitationsService,
  LocalitiesService,
  FilesService,
  Database,
)
export class OnboardingService {
  constructor(
    submissionsService,
    usersService,
    teachersRepository,
    organisationsService,
    membersRepository,
    invitationsService,
    localitiesService,
    filesService,
    database,
  ) {
    this.submissionsService = submissionsService;
    this.usersService = usersService;
    this.teachersRepository = teachersRepository;
    this.organisationsService = organisationsService;
    this.membersRepository = membersRepository;
    this.invitationsService = invitationsService;
    this.localitiesService = localitiesService;
    this.filesService = filesService;
    this.database = database;
  }

  registerTeacher(account, request) {
    const { photoId, qualified, registrationNo, sectors, radiusKm, availableDays } = request;
    return this.#runOnboarding(account, { ...request, role: 'teacher' }, async () => {
      assertRegistrationGiven(request);
      if (photoId) {
        await this.filesService.assertOwnImage(account.id, photoId, 'photoId');
      }
      const location = await this.localitiesService.resolveLocation(request.homePoint, 'homePoint');
      await this.teachersRepository.insertProfile({
        userId: account.id,
        photoId,
        qualified,
        registrationNo,
        sectors,
        radiusKm,
        availableDays,
        ...location,
      });
    });
  }

  registerOrganisation(account, { name, type, licenceNo, address, point, ...request }) {
    return this.#registerAdmin(account, request, async () => {
      const location = await this.localitiesService.resolveLocation(point, 'point');
      const { id } = await this.organisationsService.createOrganisation({
        name,
        type,
        licenceNo,
        address,
        ...location,
      });
      return id;
    });
  }

  acceptTeamInvitation(account, invitationId, request) {
    return this.#registerAdmin(account, request, () =>
      this.invitationsService.consumeInvitation(invitationId, account.email),
    );
  }

  #registerAdmin(account, { adminName, jobTitle, ...request }, resolveOrganisationId) {
    const submission = { ...request, role: 'provider_admin', displayName: adminName };
    return this.#runOnboarding(account, submission, async () => {
      const organisationId = await resolveOrganisationId();
      await this.membersRepository.insertMember({ userId: account.id, organisationId, jobTitle });
    });
  }

  #runOnboarding(account, submission, createRoleRecords) {
    if (account.status === 'suspended') {
      throw new ForbiddenError('The caller has status=suspended');
    }
    if (account.role !== null) {
      throw new ConflictError('already_onboarded', `The caller already has role=${account.role}`);
    }
    return this.database.runInTransaction(async () => {
      await this.usersService.lockCaller(account);
      await createRoleRecords();
      await this.submissionsService.submitProfile(account.id, submission);
      return this.usersService.getUser(account.id);
    });
  }
}
