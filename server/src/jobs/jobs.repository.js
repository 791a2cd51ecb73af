import { desc, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { jobs } from '../database/tables/index.js';

export class JobsRepository extends Repository {
  /** Returns undefined when the id is taken. */
  async insertJob(values) {
    const [job] = await this.orm.insert(jobs).values(values).onConflictDoNothing().returning();
    return job;
  }

  async findJob(jobId) {
    const [job] = await this.orm.select().from(jobs).where(eq(jobs.id, jobId));
    return job;
  }

  async findLatestJob(organisationId) {
    const [job] = await this.orm
      .select()
      .from(jobs)
      .where(eq(jobs.organisationId, organisationId))
      .orderBy(desc(jobs.createdAt))
      .limit(1);
    return job;
  }

  measureDailyJobs(organisationId, now) {
    return this.measureDailyUsage(jobs, eq(jobs.organisationId, organisationId), now);
  }

  /** A job's lock also covers its shifts, shortlist and applications. */
  lockJobs(jobIds) {
    return this.orm
      .select()
      .from(jobs)
      .where(isAnyOf(jobs.id, jobIds))
      .orderBy(jobs.id)
      .for('no key update');
  }

  async updateJob(jobId, values) {
    const [job] = await this.orm.update(jobs).set(values).where(eq(jobs.id, jobId)).returning();
    return job;
  }

  incrementNotifiedCount(jobId, increment) {
    return this.updateJob(jobId, { notifiedCount: sql`${jobs.notifiedCount} + ${increment}` });
  }
}
