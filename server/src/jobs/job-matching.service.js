import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { MatchingRepository } from '../matching/matching.repository.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { JobEventsService } from './job-events.service.js';
import { isJobActive } from './job-state.js';
import { JobsRepository } from './jobs.repository.js';
import { ShiftsRepository } from './shifts.repository.js';
import { ShortlistRepository } from './shortlist.repository.js';

const SHORTLIST_SIZE = 10;

export const createCriteria = (organisation, { sector, qualifiedRequired }, shifts) => ({
  organisationId: organisation.id,
  point: { lat: organisation.lat, lng: organisation.lng },
  sector,
  qualifiedRequired,
  shifts,
});

/** Applies matching to a stored job. */
@Injectable()
@Dependencies(
  MatchingRepository,
  JobsRepository,
  ShiftsRepository,
  ShortlistRepository,
  OrganisationsService,
  NotificationsService,
  JobEventsService,
  TasksService,
  Database,
  Clock,
)
export class JobMatchingService {
  constructor(
    matchingRepository,
    jobsRepository,
    shiftsRepository,
    shortlistRepository,
    organisationsService,
    notificationsService,
    jobEventsService,
    tasksService,
    database,
    clock,
  ) {
    this.matchingRepository = matchingRepository;
    this.jobsRepository = jobsRepository;
    this.shiftsRepository = shiftsRepository;
    this.shortlistRepository = shortlistRepository;
    this.organisationsService = organisationsService;
    this.notificationsService = notificationsService;
    this.jobEventsService = jobEventsService;
    this.tasksService = tasksService;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.ANNOUNCE_JOB, ({ jobId }) => this.announceJob(jobId));
  }

  /** Stores the shortlist of a new job, and queues the notification of every match. */
  createShortlist(job, organisation, shifts) {
    return this.#storeShortlist(job.id, createCriteria(organisation, job, shifts), []);
  }

  /** Replaces the shortlist of a locked, open job, and queues the notification of new matches. */
  async rebuildShortlist(job) {
    const criteria = await this.#getCriteria(job);
    const excludedIds = await this.shortlistRepository.listExcludedTeacherIds(job.id);
    await this.shortlistRepository.deleteEntries(job.id);
    await this.#storeShortlist(job.id, criteria, excludedIds);
  }

  /** Lists those of `teacherIds` who are eligible now, best first. */
  async listMatchesAmong(job, teacherIds) {
    return this.matchingRepository.listMatchesAmong(
      await this.#getCriteria(job),
      this.clock.getCurrentTime(),
      teacherIds,
    );
  }

  /** Also runs for a job filled meanwhile, so that Alerts do not depend on the queue's delay. */
  announceJob(jobId) {
    return this.database.runInTransaction(async () => {
      const now = this.clock.getCurrentTime();
      const job = await this.jobsRepository.findJob(jobId);
      if (!isJobActive(job, now)) {
        return;
      }
      const criteria = await this.#getCriteria(job);
      const excludedIds = await this.shortlistRepository.listExcludedTeacherIds(jobId);
      const teacherIds = await this.matchingRepository.listMatchIds(criteria, now, excludedIds);
      const notifiedCount = await this.notificationsService.notifyOfNewJob(jobId, teacherIds);
      const nearbyTeacherIds = await this.matchingRepository.listNearbyTeacherIds(criteria);
      await this.jobEventsService.emitEvent('job:new', job, nearbyTeacherIds);
      // Last, because it locks the job against invitations until the commit.
      await this.jobsRepository.incrementNotifiedCount(jobId, notifiedCount);
    });
  }

  async #storeShortlist(jobId, criteria, excludedIds) {
    const { matches, matchCount } = await this.matchingRepository.findBestMatches(
      criteria,
      this.clock.getCurrentTime(),
      { limit: SHORTLIST_SIZE, excludedIds },
    );
    await this.shortlistRepository.insertEntries(jobId, matches);
    await this.jobsRepository.updateJob(jobId, { matchCount });
    await this.tasksService.enqueueTask(Queue.ANNOUNCE_JOB, { jobId });
  }

  async #getCriteria(job) {
    const organisation = await this.organisationsService.getOrganisation(job.organisationId);
    const now = this.clock.getCurrentTime();
    const shifts = await this.shiftsRepository.listShifts([job.id], now);
    return createCriteria(
      organisation,
      job,
      shifts.filter(({ endsAt }) => endsAt > now),
    );
  }
}
