import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { assertWithinDailyLimit } from '../common/daily-limit.js';
import { getTimeZone } from '../common/dates.js';
import { computeHash } from '../common/hashing.js';
import { Database } from '../database/database.js';
import { UsersService } from '../users/users.service.js';
import { JobEventsService } from './job-events.service.js';
import { JobMatchingService } from './job-matching.service.js';
import { assertJobActive } from './job-state.js';
import { JobsRepository } from './jobs.repository.js';
import { JobsService } from './jobs.service.js';
import { buildShifts } from './schedule.js';
import { ShiftsRepository } from './shifts.repository.js';

const DAILY_JOB_LIMIT = { code: 'job_limit_reached', limit: 100 };

const createReusedIdError = (jobId) =>
  new ConflictError('job_id_reused', `id ${jobId} belongs to a job with different content`);

@Injectable()
@Dependencies(
  JobsRepository,
  ShiftsRepository,
  JobsService,
  JobMatchingService,
  JobEventsService,
  UsersService,
  Database,
  Clock,
)
export class PostingService {
  constructor(
    jobsRepository,
    shiftsRepository,
    jobsService,
    jobMatchingService,
    jobEventsService,
    usersService,
    database,
    clock,
  ) {
    this.jobsRepository = jobsRepository;
    this.shiftsRepository = shiftsRepository;
    this.jobsService = jobsService;
    this.jobMatchingService = jobMatchingService;
    this.jobEventsService = jobEventsService;
    this.usersService = usersService;
    this.database = database;
    this.clock = clock;
  }

  publishJob(account, request) {
    return this.database.runInTransaction(async () => {
      const { organisation } = await this.usersService.lockCaller(account);
      const requestHash = computeHash(JSON.stringify([organisation.id, request]));
      const existingJob = await this.jobsRepository.findJob(request.id);
      if (!existingJob) {
        return this.#createJob({ ...request, requestHash, createdBy: account.id }, organisation);
      }
      if (existingJob.requestHash !== requestHash) {
        throw createReusedIdError(request.id);
      }
      return this.jobsService.getJob(account, request.id);
    });
  }

  async updateNotes(account, jobId, notes) {
    await this.database.runInTransaction(async () => {
      const job = await this.jobsService.lockReadableRow(account, jobId);
      assertJobActive(job, this.clock.getCurrentTime());
      await this.jobsRepository.updateJob(jobId, { notes, notesEditedBy: account.id });
      await this.jobEventsService.emitEvent('application:updated', job);
    });
    return this.jobsService.getJob(account, jobId);
  }

  async #createJob(values, organisation) {
    const now = this.clock.getCurrentTime();
    const shifts = buildShifts(values, organisation, now);
    const usage = await this.jobsRepository.measureDailyJobs(organisation.id, now);
    assertWithinDailyLimit(DAILY_JOB_LIMIT, usage, now);
    const job = await this.jobsRepository.insertJob({
      ...values,
      organisationId: organisation.id,
      timeZone: getTimeZone(organisation),
      endsAt: shifts.at(-1).endsAt,
      createdAt: now,
      openedAt: now,
    });
    if (!job) {
      throw createReusedIdError(values.id);
    }
    await this.shiftsRepository.insertShifts(job.id, shifts);
    await this.jobMatchingService.createShortlist(job, organisation, shifts);
    return this.jobsService.presentNewJob(job, organisation);
  }
}
