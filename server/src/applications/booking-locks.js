import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { ApplicationsRepository } from './applications.repository.js';
import { hasResultOf } from './transitions.js';

/**
 * Booking a teacher also withdraws their applications for other jobs. So the teacher is locked
 * first, and then, in id order, every job that they are involved in. No two transactions can then
 * wait for each other.
 */
@Injectable()
@Dependencies(ApplicationsRepository, JobsRepository, UsersRepository, Database)
export class BookingLocks {
  constructor(applicationsRepository, jobsRepository, usersRepository, database) {
    this.applicationsRepository = applicationsRepository;
    this.jobsRepository = jobsRepository;
    this.usersRepository = usersRepository;
    this.database = database;
  }

  /** Returns the locked jobs: those of the teacher's active applications, and `extraJobIds`. */
  async lockTeacherJobs(teacherId, extraJobIds = []) {
    await this.usersRepository.lockUsers([teacherId]);
    const applications = await this.applicationsRepository.listActiveByTeacher(teacherId);
    return this.jobsRepository.lockJobs([
      ...extraJobIds,
      ...applications.map(({ jobId }) => jobId),
    ]);
  }

  /** Calls `action(job, application)` under the locks, unless the result of `event` already holds. */
  runAction({ jobId, teacherId }, event, action) {
    return this.database.runInTransaction(async () => {
      const lockedJobs = await this.lockTeacherJobs(teacherId, [jobId]);
      const job = lockedJobs.find(({ id }) => id === jobId);
      const application = await this.applicationsRepository.getApplicationOrBlank(jobId, teacherId);
      return hasResultOf(application, event) ? application : action(job, application);
    });
  }

  /** As `runAction`, on an existing application that belongs to the caller. */
  async runOwnAction(account, applicationId, event, action) {
    const application = await this.applicationsRepository.findOwnApplication(
      account,
      applicationId,
    );
    if (!application) {
      throw new NotFoundError('Application', applicationId);
    }
    return this.runAction(application, event, action);
  }
}
