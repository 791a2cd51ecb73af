import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { JobPresenter } from './job-presenter.js';
import { JobViewsRepository } from './job-views.repository.js';
import { JobsRepository } from './jobs.repository.js';

/** Reads jobs as the caller may see them. */
@Injectable()
@Dependencies(JobsRepository, JobViewsRepository, JobPresenter, Clock)
export class JobsService {
  constructor(jobsRepository, viewsRepository, jobPresenter, clock) {
    this.jobsRepository = jobsRepository;
    this.viewsRepository = viewsRepository;
    this.jobPresenter = jobPresenter;
    this.clock = clock;
  }

  async listJobs(account, query) {
    const now = this.clock.getCurrentTime();
    const { items, nextCursor } = await this.viewsRepository.listJobs(account, query, now);
    return {
      items: await this.jobPresenter.presentJobs(account, items, now),
      nextCursor,
      stateCounts: account.organisationId
        ? await this.viewsRepository.countJobsByState(account.organisationId)
        : undefined,
    };
  }

  async getJob(account, jobId) {
    const row = await this.getReadableRow(account, jobId);
    const [job] = await this.jobPresenter.presentJobs(account, [row], this.clock.getCurrentTime());
    return job;
  }

  presentNewJob(row, organisation) {
    return this.jobPresenter.presentNewJob({ ...row, organisation }, this.clock.getCurrentTime());
  }

  async listJobsById(account, jobIds) {
    const rows = await this.listReadableRows(account, jobIds);
    return this.jobPresenter.presentJobs(account, rows, this.clock.getCurrentTime());
  }

  /** The access check behind every route and socket room of a job. */
  listReadableRows(account, jobIds) {
    return this.viewsRepository.listReadableJobs(account, jobIds, this.clock.getCurrentTime());
  }

  async getReadableRow(account, jobId) {
    const [row] = await this.listReadableRows(account, [jobId]);
    if (!row) {
      throw new NotFoundError('Job', jobId);
    }
    return row;
  }

  async lockReadableRow(account, jobId) {
    await this.getReadableRow(account, jobId);
    const [row] = await this.jobsRepository.lockJobs([jobId]);
    return row;
  }
}
