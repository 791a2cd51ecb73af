import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { JobMatchingService } from '../jobs/job-matching.service.js';
import { assertJobOpen } from '../jobs/job-state.js';
import { JobsService } from '../jobs/jobs.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { ApplicationWriter } from './application-writer.js';
import { ApplicationsRepository } from './applications.repository.js';
import { canTransition, hasResultOf } from './transitions.js';

@Injectable()
@Dependencies(
  ApplicationsRepository,
  ApplicationWriter,
  JobsService,
  JobMatchingService,
  UsersRepository,
  Database,
  Clock,
)
export class InvitationsService {
  constructor(
    applicationsRepository,
    applicationWriter,
    jobsService,
    jobMatchingService,
    usersRepository,
    database,
    clock,
  ) {
    this.applicationsRepository = applicationsRepository;
    this.applicationWriter = applicationWriter;
    this.jobsService = jobsService;
    this.jobMatchingService = jobMatchingService;
    this.usersRepository = usersRepository;
    this.database = database;
    this.clock = clock;
  }

  /** Returns the applications of those of `teacherIds` who are now invited, and skips the rest. */
  inviteTeachers(account, jobId, teacherIds) {
    return this.database.runInTransaction(async () => {
      await this.usersRepository.lockUsers(teacherIds);
      const job = await this.jobsService.lockReadableRow(account, jobId);
      assertJobOpen(job, this.clock.getCurrentTime());
      const applications = [];
      for (const { teacherId } of await this.jobMatchingService.listMatchesAmong(job, teacherIds)) {
        applications.push(
          await this.applicationsRepository.getApplicationOrBlank(jobId, teacherId),
        );
      }
      const alreadyInvited = applications.filter((application) =>
        hasResultOf(application, 'invite'),
      );
      const invitable = applications.filter((application) => canTransition(application, 'invite'));
      const invited = await this.applicationWriter.transitionAll(job, invitable, 'invite', {
        teacherTemplate: 'invited',
      });
      return { items: [...alreadyInvited, ...invited], nextCursor: null };
    });
  }
}
