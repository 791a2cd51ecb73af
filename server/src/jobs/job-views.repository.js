import { and, count, desc, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';

import { ACTIVE_JOB_STATES, JOB_STATES } from '../common/enums.js';
import { computeDistanceKm, isAnyOf, isHiddenByBlock } from '../database/expressions.js';
import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import {
  applications,
  jobs,
  organisations,
  providerAdmins,
  questions,
  teacherProfiles,
  users,
} from '../database/tables/index.js';
import { isListedForTeacher, isReadableBy } from './job-visibility.js';

const soonestFirst = new Keyset('asc', [jobs.startDate, jobs.dailyStart, jobs.id]);

// Within a state: active jobs soonest first, and finished ones latest first.
const dateDirection = sql`case when ${inArray(jobs.state, ACTIVE_JOB_STATES)} then 1 else -1 end`;
const byState = new Keyset('asc', [
  jobs.state,
  sql`(${jobs.startDate} - date 'epoch') * ${dateDirection}`,
  jobs.dailyStart,
  jobs.id,
]);

export const applicantOrder = new Keyset('asc', [
  applications.state,
  applications.updatedAt,
  applications.id,
]);

/** The reads behind the Job response. */
export class JobViewsRepository extends Repository {
  listReadableJobs(account, jobIds, now) {
    return this.#selectJobs(account).where(
      and(isAnyOf(jobs.id, jobIds), isReadableBy(account, now)),
    );
  }

  listJobs(account, { state, ...page }, now) {
    const isTeacher = account.role === 'teacher';
    const order = isTeacher ? soonestFirst : byState;
    const condition = and(
      isTeacher ? isListedForTeacher(account.id, now) : isReadableBy(account, now),
      state && eq(jobs.state, state),
    );
    return order.fetchPage(this.#selectJobs(account, { sortKey: order.sortKey }), condition, page);
  }

  async countJobsByState(organisationId) {
    const fields = JOB_STATES.map((state) => [
      state,
      sql`(count(*) filter (where ${eq(jobs.state, state)}))::int`,
    ]);
    const [stateCounts] = await this.orm
      .select(Object.fromEntries(fields))
      .from(jobs)
      .where(eq(jobs.organisationId, organisationId));
    return stateCounts;
  }

  /** Lists everyone's applications, or only those of `teacherId`. */
  listApplications(jobIds, teacherId) {
    return this.orm
      .select(getTableColumns(applications))
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(
        and(
          isAnyOf(applications.jobId, jobIds),
          teacherId && eq(applications.teacherId, teacherId),
          not(isHiddenByBlock(applications.teacherId)),
        ),
      )
      .orderBy(...applicantOrder.expressions);
  }

  countQuestions(jobIds) {
    return this.orm
      .select({
        jobId: questions.jobId,
        questionCount: count(),
        answeredCount: count(questions.answer),
      })
      .from(questions)
      .where(and(isAnyOf(questions.jobId, jobIds), not(questions.hidden)))
      .groupBy(questions.jobId);
  }

  /** A job's contact is the admin who posted it or, if they have left, a colleague. */
  listContacts(jobIds) {
    return this.orm
      .selectDistinctOn([jobs.id], {
        jobId: jobs.id,
        name: users.displayName,
        phone: users.phone,
        address: organisations.address,
        arrivalInstructions: organisations.arrivalInstructions,
      })
      .from(jobs)
      .innerJoin(organisations, eq(organisations.id, jobs.organisationId))
      .innerJoin(providerAdmins, eq(providerAdmins.organisationId, organisations.id))
      .innerJoin(users, and(eq(users.id, providerAdmins.userId), eq(users.status, 'verified')))
      .where(isAnyOf(jobs.id, jobIds))
      .orderBy(jobs.id, desc(eq(users.id, jobs.createdBy)), users.createdAt);
  }

  #selectJobs(account, extraFields) {
    const { name, type, localityName, region } = organisations;
    return this.orm
      .select({
        ...getTableColumns(jobs),
        organisation: { name, type, localityName, region },
        distanceKm: computeDistanceKm(teacherProfiles, organisations),
        ...extraFields,
      })
      .from(jobs)
      .innerJoin(organisations, eq(organisations.id, jobs.organisationId))
      .leftJoin(teacherProfiles, eq(teacherProfiles.userId, account.id));
  }
}
