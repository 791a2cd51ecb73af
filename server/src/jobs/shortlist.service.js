import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { roundToTenth } from '../common/numbers.js';
import { Database } from '../database/database.js';
import { MAX_POINTS } from '../matching/score.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { JobMatchingService } from './job-matching.service.js';
import { isJobOpen } from './job-state.js';
import { JobViewsRepository } from './job-views.repository.js';
import { JobsService } from './jobs.service.js';
import { ShortlistRepository } from './shortlist.repository.js';

const presentScore = ({ score, scoreParts, distanceKm }) => ({
  score: roundToTenth(score),
  distanceKm: roundToTenth(distanceKm),
  scoreParts: Object.entries(MAX_POINTS).map(([kind, maxPoints]) => ({
    kind,
    points: roundToTenth(scoreParts[kind]),
    maxPoints,
  })),
});

@Injectable()
@Dependencies(
  ShortlistRepository,
  JobViewsRepository,
  TeachersRepository,
  JobsService,
  JobMatchingService,
  Database,
  Clock,
)
export class ShortlistService {
  constructor(
    shortlistRepository,
    viewsRepository,
    teachersRepository,
    jobsService,
    jobMatchingService,
    database,
    clock,
  ) {
    this.shortlistRepository = shortlistRepository;
    this.viewsRepository = viewsRepository;
    this.teachersRepository = teachersRepository;
    this.jobsService = jobsService;
    this.jobMatchingService = jobMatchingService;
    this.database = database;
    this.clock = clock;
  }

  /** Returns the stored shortlist without anyone who is no longer eligible. */
  async getShortlist(account, jobId, page) {
    const job = await this.jobsService.getReadableRow(account, jobId);
    if (!isJobOpen(job, this.clock.getCurrentTime())) {
      return { items: [], nextCursor: null, favourites: [], matchCount: 0 };
    }
    const { items: stored, nextCursor } = await this.shortlistRepository.listEntries(jobId, page);
    const excludedIds = await this.shortlistRepository.listExcludedTeacherIds(jobId);
    const favouriteIds = await this.shortlistRepository.listUnrankedFavouriteIds(job);
    const candidateIds = [...stored.map(({ teacherId }) => teacherId), ...favouriteIds];
    const matches = await this.jobMatchingService.listMatchesAmong(
      job,
      candidateIds.filter((id) => !excludedIds.includes(id)),
    );
    const eligibleIds = matches.map(({ teacherId }) => teacherId);
    const entries = await this.#presentEntries(job, [
      ...stored.filter(({ teacherId }) => eligibleIds.includes(teacherId)),
      ...matches.filter(({ teacherId }) => favouriteIds.includes(teacherId)),
    ]);
    return {
      items: entries.filter(({ rank }) => rank !== null),
      nextCursor,
      favourites: entries.filter(({ rank }) => rank === null),
      matchCount: job.matchCount,
    };
  }

  async refreshShortlist(account, jobId, page) {
    await this.database.runInTransaction(async () => {
      const job = await this.jobsService.lockReadableRow(account, jobId);
      if (isJobOpen(job, this.clock.getCurrentTime())) {
        await this.jobMatchingService.rebuildShortlist(job);
      }
    });
    return this.getShortlist(account, jobId, page);
  }

  async #presentEntries(job, matches) {
    const applications = await this.viewsRepository.listApplications([job.id]);
    const entries = await this.teachersRepository.attachSummaries(
      matches,
      job.organisationId,
      this.clock.getCurrentTime(),
    );
    return entries.map((entry) => ({
      ...entry,
      ...presentScore(entry),
      jobId: job.id,
      rank: entry.rank ?? null,
      application: applications.find(({ teacherId }) => teacherId === entry.teacherId) ?? null,
    }));
  }
}
