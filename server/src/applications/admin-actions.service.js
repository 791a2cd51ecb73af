import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { assertJobActive } from '../jobs/job-state.js';
import { JobsService } from '../jobs/jobs.service.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { ApplicationsRepository } from './applications.repository.js';
import { AssignmentService } from './assignment.service.js';
import { BookingLocks } from './booking-locks.js';

@Injectable()
@Dependencies(
  ApplicationsRepository,
  BookingLocks,
  AssignmentService,
  JobsService,
  TeachersRepository,
  Clock,
)
export class AdminActionsService {
  constructor(
    applicationsRepository,
    bookingLocks,
    assignmentService,
    jobsService,
    teachersRepository,
    clock,
  ) {
    this.applicationsRepository = applicationsRepository;
    this.bookingLocks = bookingLocks;
    this.assignmentService = assignmentService;
    this.jobsService = jobsService;
    this.teachersRepository = teachersRepository;
    this.clock = clock;
  }

  async listApplicants(account, jobId, page) {
    await this.jobsService.getReadableRow(account, jobId);
    const { items, nextCursor } = await this.applicationsRepository.listApplicants(jobId, page);
    const now = this.clock.getCurrentTime();
    return {
      items: await this.teachersRepository.attachSummaries(items, account.organisationId, now),
      nextCursor,
    };
  }

  confirmApplication(account, applicationId) {
    return this.bookingLocks.runOwnAction(
      account,
      applicationId,
      'confirm',
      async (job, application) => {
        await this.assignmentService.assertAssignable(job, application.teacherId);
        return this.assignmentService.assignTeacher(job, application);
      },
    );
  }

  releaseTeacher(account, applicationId, { reason, noShow }) {
    return this.bookingLocks.runOwnAction(account, applicationId, 'release', (job, application) => {
      assertJobActive(job, this.clock.getCurrentTime());
      return this.assignmentService.withdrawApplication(job, application, 'release', {
        reason,
        noShow,
        teacherTemplate: 'released',
      });
    });
  }
}
