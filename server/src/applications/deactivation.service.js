import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { EventsService } from '../events/events.service.js';
import { isJobActive } from '../jobs/job-state.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { ApplicationsRepository } from './applications.repository.js';
import { AssignmentService } from './assignment.service.js';
import { BookingLocks } from './booking-locks.js';
import { JobClosureService } from './job-closure.service.js';

/** The immediate effects that suspension and deletion share. */
@Injectable()
@Dependencies(
  ApplicationsRepository,
  BookingLocks,
  AssignmentService,
  JobClosureService,
  OrganisationsService,
  UsersRepository,
  EventsService,
  Clock,
)
export class DeactivationService {
  constructor(
    applicationsRepository,
    bookingLocks,
    assignmentService,
    jobClosureService,
    organisationsService,
    usersRepository,
    eventsService,
    clock,
  ) {
    this.applicationsRepository = applicationsRepository;
    this.bookingLocks = bookingLocks;
    this.assignmentService = assignmentService;
    this.jobClosureService = jobClosureService;
    this.organisationsService = organisationsService;
    this.usersRepository = usersRepository;
    this.eventsService = eventsService;
    this.clock = clock;
  }

  /** Call with the locked `profile`, after storing the user's new status. */
  async deactivateUser({ id, teacher, organisation }) {
    this.eventsService.disconnectUser(id);
    if (teacher) {
      await this.#withdrawApplications(id);
    }
    if (organisation?.status === 'verified') {
      await this.#deactivateOrganisationWithoutAdmins(organisation.id);
    }
  }

  async #withdrawApplications(teacherId) {
    const jobs = await this.bookingLocks.lockTeacherJobs(teacherId);
    for (const application of await this.applicationsRepository.listActiveByTeacher(teacherId)) {
      const job = jobs.find(({ id }) => id === application.jobId);
      if (isJobActive(job, this.clock.getCurrentTime())) {
        await this.assignmentService.withdrawApplication(job, application, 'deactivateTeacher');
      }
    }
  }

  async #deactivateOrganisationWithoutAdmins(organisationId) {
    const adminIds = await this.usersRepository.listVerifiedAdminIds(organisationId);
    if (adminIds.length === 0) {
      await this.organisationsService.deactivateOrganisation(organisationId);
      await this.jobClosureService.cancelActiveJobs(
        await this.organisationsService.listActiveJobIds(organisationId),
      );
    }
  }
}
