import { and, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';

import { ACTIVE_APPLICATION_STATES, ACTIVE_JOB_STATES } from '../common/enums.js';
import { isHiddenByBlock } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { applications, jobs } from '../database/tables/index.js';
import { applicantOrder } from '../jobs/job-views.repository.js';
import { createBlankApplication } from './transitions.js';

const isActiveJob = inArray(jobs.state, ACTIVE_JOB_STATES);

export class ApplicationsRepository extends Repository {
  async saveApplication(application) {
    const [saved] = application.id
      ? await this.orm
          .update(applications)
          .set(application)
          .where(eq(applications.id, application.id))
          .returning()
      : await this.orm.insert(applications).values(application).returning();
    return saved;
  }

  /** Finds an application that is the teacher's own, or is for the admin's job. */
  async findOwnApplication(account, applicationId) {
    const isOwn =
      account.role === 'teacher'
        ? eq(applications.teacherId, account.id)
        : eq(jobs.organisationId, account.organisationId);
    const [application] = await this.#selectApplications().where(
      and(eq(applications.id, applicationId), isOwn),
    );
    return application;
  }

  async getApplicationOrBlank(jobId, teacherId) {
    const [application] = await this.#selectApplications().where(
      and(eq(applications.jobId, jobId), eq(applications.teacherId, teacherId)),
    );
    return application ?? createBlankApplication(jobId, teacherId);
  }

  listByJob(jobId, states) {
    return this.#selectApplications().where(
      and(eq(applications.jobId, jobId), inArray(applications.state, states)),
    );
  }

  listActiveByTeacher(teacherId) {
    return this.#selectApplications().where(
      and(
        eq(applications.teacherId, teacherId),
        inArray(applications.state, ACTIVE_APPLICATION_STATES),
        isActiveJob,
      ),
    );
  }

  listApplicants(jobId, page) {
    const condition = and(
      eq(applications.jobId, jobId),
      not(isHiddenByBlock(applications.teacherId)),
    );
    return applicantOrder.fetchPage(
      this.#selectApplications({ sortKey: applicantOrder.sortKey }),
      condition,
      page,
    );
  }

  async isHiddenByBlock({ jobId, teacherId }) {
    return (await this.orm.$count(jobs, and(eq(jobs.id, jobId), isHiddenByBlock(teacherId)))) > 0;
  }

  /** Lists the active jobs whose end date has passed in their own time zone. */
  async listOverdueJobIds(now) {
    const rows = await this.orm
      .select({ id: jobs.id })
      .from(jobs)
      .where(
        and(
          isActiveJob,
          sql`${jobs.endDate} < (${now}::timestamptz at time zone ${jobs.timeZone})::date`,
        ),
      );
    return rows.map(({ id }) => id);
  }

  #selectApplications(extraFields) {
    return this.orm
      .select({ ...getTableColumns(applications), ...extraFields })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId));
  }
}
