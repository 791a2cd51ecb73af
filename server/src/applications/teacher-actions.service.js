import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { JobMatchingService } from '../jobs/job-matching.service.js';
import { assertJobActive, isJobOpen } from '../jobs/job-state.js';
import { JobsService } from '../jobs/jobs.service.js';
import { UsersService } from '../users/users.service.js';
import { ApplicationWriter } from './application-writer.js';
import { AssignmentService } from './assignment.service.js';
import { BookingLocks } from './booking-locks.js';

@Injectable()
@Dependencies(
  BookingLocks,
  ApplicationWriter,
  AssignmentService,
  JobsService,
  JobMatchingService,
  UsersService,
  Clock,
)
export class TeacherActionsService {
  constructor(
    bookingLocks,
    applicationWriter,
    assignmentService,
    jobsService,
    jobMatchingService,
    usersService,
    clock,
  ) {
    this.bookingLocks = bookingLocks;
    this.applicationWriter = applicationWriter;
    this.assignmentService = assignmentService;
    this.jobsService = jobsService;
    this.jobMatchingService = jobMatchingService;
    this.usersService = usersService;
    this.clock = clock;
  }

  async applyForJob(account, jobId) {
    await this.jobsService.getReadableRow(account, jobId);
    return this.bookingLocks.runAction(
      { jobId, teacherId: account.id },
      'apply',
      async (job, application) => {
        await this.assignmentService.assertAssignable(job, account.id);
        return this.applicationWriter.transitionOne(job, application, 'apply', {
          adminTemplate: 'applied',
        });
      },
    );
  }

  acceptInvitation(account, applicationId) {
    return this.bookingLocks.runOwnAction(
      account,
      applicationId,
      'accept',
      async (job, application) => {
        await this.assignmentService.assertAssignable(job, account.id);
        if (!job.autoConfirm || (await this.#isPoliceVetRenewalDue(account.id))) {
          return this.applicationWriter.transitionOne(job, application, 'accept', {
            adminTemplate: 'accepted',
          });
        }
        const accepted = await this.applicationWriter.transitionOne(job, application, 'accept');
        return this.assignmentService.assignTeacher(job, accepted, {
          adminTemplate: 'auto_confirmed',
        });
      },
    );
  }

  declineInvitation(account, applicationId, reason) {
    return this.bookingLocks.runOwnAction(
      account,
      applicationId,
      'decline',
      async (job, application) => {
        const declined = await this.applicationWriter.transitionOne(job, application, 'decline', {
          reason,
          adminTemplate: 'declined',
        });
        if (isJobOpen(job, this.clock.getCurrentTime())) {
          await this.jobMatchingService.rebuildShortlist(job);
        }
        return declined;
      },
    );
  }

  withdrawApplication(account, applicationId, reason) {
    return this.bookingLocks.runOwnAction(
      account,
      applicationId,
      'withdraw',
      (job, application) => {
        assertJobActive(job, this.clock.getCurrentTime());
        return this.assignmentService.withdrawApplication(job, application, 'withdraw', { reason });
      },
    );
  }

  async #isPoliceVetRenewalDue(teacherId) {
    const { isPoliceVetRenewalDue } = await this.usersService.getUser(teacherId);
    return isPoliceVetRenewalDue;
  }
}
