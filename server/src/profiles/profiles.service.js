import { Dependencies, Injectable } from '@nestjs/common';

import { ForbiddenError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { FilesService } from '../files/files.service.js';
import { LocalitiesService } from '../localities/localities.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { TeamMembersRepository } from '../organisations/team-members.repository.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { VerifiedDetailsService } from '../verification/verified-details.service.js';

@Injectable()
@Dependencies(
  UsersRepository,
  UsersService,
  VerifiedDetailsService,
  TeachersRepository,
  TeamMembersRepository,
  OrganisationsService,
  LocalitiesService,
  FilesService,
  Database,
)
export class ProfilesService {
  constructor(
    usersRepository,
    usersService,
    verifiedDetailsService,
    teachersRepository,
    membersRepository,
    organisationsService,
    localitiesService,
    filesService,
    database,
  ) {
    this.usersRepository = usersRepository;
    this.usersService = usersService;
    this.verifiedDetailsService = verifiedDetailsService;
    this.teachersRepository = teachersRepository;
    this.membersRepository = membersRepository;
    this.organisationsService = organisationsService;
    this.localitiesService = localitiesService;
    this.filesService = filesService;
    this.database = database;
  }

  /** A field that `request` leaves undefined keeps its value. */
  updateProfile(account, request) {
    const { displayName, teacher, admin, organisation, ...contactSettings } = request;
    return this.database.runInTransaction(async () => {
      const profile = await this.usersService.lockCaller(account);
      await this.#assertSectionsEditable(profile, request);
      await this.usersRepository.updateUser(profile.id, contactSettings);
      if (profile.role === 'verifier') {
        await this.usersRepository.updateUser(profile.id, { displayName });
      } else {
        await this.verifiedDetailsService.submitDetails(profile, request);
      }
      if (teacher) {
        await this.#updateTeacher(profile.id, teacher);
      }
      if (admin) {
        await this.membersRepository.updateJobTitle(profile.id, admin.jobTitle);
      }
      if (organisation) {
        await this.#updateOrganisation(profile.organisation.id, organisation);
      }
      return this.usersService.getUser(profile.id);
    });
  }

  async #assertSectionsEditable(profile, request) {
    const isEditable = {
      teacher: Boolean(profile.teacher),
      admin: Boolean(profile.admin),
      organisation:
        Boolean(profile.admin) && (await this.usersService.canEditOrganisation(profile)),
    };
    const section = Object.keys(isEditable).find((name) => request[name] && !isEditable[name]);
    if (section) {
      throw new ForbiddenError(
        `${section} is denied to role=${profile.role} status=${profile.status}`,
      );
    }
  }

  async #updateTeacher(userId, { photoId, sectors, homePoint, radiusKm, availableDays }) {
    if (photoId) {
      await this.filesService.assertOwnImage(userId, photoId, 'teacher.photoId');
    }
    const location =
      homePoint && (await this.localitiesService.resolveLocation(homePoint, 'teacher.homePoint'));
    await this.teachersRepository.updateProfile(userId, {
      photoId,
      sectors,
      radiusKm,
      availableDays,
      ...location,
    });
  }

  async #updateOrganisation(organisationId, { address, point, arrivalInstructions }) {
    const location =
      point && (await this.localitiesService.resolveLocation(point, 'organisation.point'));
    await this.organisationsService.updateOrganisation(organisationId, {
      address,
      arrivalInstructions,
      ...location,
    });
  }
}
