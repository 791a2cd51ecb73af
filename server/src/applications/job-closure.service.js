import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError } from '../common/api-error.js';
import { attemptEach } from '../common/attempt-each.js';
import { Clock } from '../common/clock.js';
import {
  ACTIVE_APPLICATION_STATES,
  ACTIVE_JOB_STATES,
  OPEN_APPLICATION_STATES,
} from '../common/enums.js';
import { Database } from '../database/database.js';
import { assertJobActive, isJobActive } from '../jobs/job-state.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { JobsService } from '../jobs/jobs.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { ApplicationWriter } from './application-writer.js';
import { ApplicationsRepository } from './applications.repository.js';
import { AssignmentService } from './assignment.service.js';

@Injectable()
@Dependencies(
  ApplicationsRepository,
  ApplicationWriter,
  AssignmentService,
  JobsRepository,
  JobsService,
  TasksService,
  Database,
  Clock,
)
export class JobClosureService {
  constructor(
    applicationsRepository,
    applicationWriter,
    assignmentService,
    jobsRepository,
    jobsService,
    tasksService,
    database,
    clock,
  ) {
    this.applicationsRepository = applicationsRepository;
    this.applicationWriter = applicationWriter;
    this.assignmentService = assignmentService;
    this.jobsRepository = jobsRepository;
    this.jobsService = jobsService;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.COMPLETE_JOBS, () => this.completeOverdueJobs());
  }

  async cancelJob(account, jobId) {
    await this.database.runInTransaction(async () => {
      const job = await this.jobsService.lockReadableRow(account, jobId);
      if (job.state !== 'cancelled') {
        assertJobActive(job, this.clock.getCurrentTime());
        await this.#markCancelled(job);
      }
    });
    return this.jobsService.getJob(account, jobId);
  }

  /** Cancels those of `jobIds` that have not ended, in the caller's transaction. */
  async cancelActiveJobs(jobIds) {
    for (const job of await this.jobsRepository.lockJobs(jobIds)) {
      if (isJobActive(job, this.clock.getCurrentTime())) {
        await this.#markCancelled(job);
      }
    }
  }

  async completeJob(account, jobId) {
    await this.database.runInTransaction(async () => {
      const job = await this.jobsService.lockReadableRow(account, jobId);
      if (job.state === 'cancelled') {
        throw new ConflictError('job_cancelled', `Job ${jobId} has state=cancelled`);
      }
      if (isJobActive(job, this.clock.getCurrentTime())) {
        throw new ConflictError(
          'job_not_ended',
          `Job ${jobId} ends at ${job.endsAt.toISOString()}`,
        );
      }
      await this.#markCompleted(job);
    });
    return this.jobsService.getJob(account, jobId);
  }

  async completeOverdueJobs() {
    const jobIds = await this.applicationsRepository.listOverdueJobIds(this.clock.getCurrentTime());
    await attemptEach(jobIds, (jobId) =>
      this.database.runInTransaction(async () => {
        const [job] = await this.jobsRepository.lockJobs([jobId]);
        await this.#markCompleted(job);
      }),
    );
  }

  async #markCancelled(job) {
    if (job.state === 'filled') {
      await this.assignmentService.releaseShifts(job);
    }
    await this.jobsRepository.updateJob(job.id, {
      state: 'cancelled',
      filledBy: null,
      filledAt: null,
    });
    const applications = await this.applicationsRepository.listByJob(
      job.id,
      ACTIVE_APPLICATION_STATES,
    );
    await this.applicationWriter.transitionAll(job, applications, 'cancelJob', {
      teacherTemplate: 'cancelled',
    });
  }

  async #markCompleted(job) {
    if (!ACTIVE_JOB_STATES.includes(job.state)) {
      return;
    }
    await this.jobsRepository.updateJob(job.id, { state: 'completed' });
    const applications = await this.applicationsRepository.listByJob(
      job.id,
      OPEN_APPLICATION_STATES,
    );
    await this.applicationWriter.transitionAll(job, applications, 'lose');
  }
}
