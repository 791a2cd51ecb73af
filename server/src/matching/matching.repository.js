import { and, desc, eq, not, sql } from 'drizzle-orm';

import { computeDistanceKm, isAnyOf, isOpenShift } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { jobs, jobShifts, teacherProfiles } from '../database/tables/index.js';
import {
  getBookingConditions,
  isEligible,
  isInBoundingBox,
  isInPool,
  isWithinRadius,
} from './eligibility.js';
import { getScoreParts } from './score.js';

/** The booking conditions for one teacher against each row of jobs. */
function getJobConditions(teacherId, now) {
  const periods = sql`(
    select range_agg(${jobShifts.period}) from ${jobShifts}
    where ${jobShifts.jobId} = ${jobs.id} and ${isOpenShift(now)}
  )`;
  const { organisationId, sector, qualifiedRequired } = jobs;
  return getBookingConditions({ organisationId, sector, qualifiedRequired, periods }, [teacherId]);
}

export class MatchingRepository extends Repository {
  /** Lists every eligible teacher, best first, or those among `teacherIds`. */
  listMatches(criteria, now, teacherIds) {
    const condition = and(
      teacherIds && isAnyOf(teacherProfiles.userId, teacherIds),
      isEligible(criteria, teacherIds),
    );
    return this.#selectMatches(criteria, now, condition);
  }

  /** Returns the best `limit` eligible teachers outside `excludedIds`, and how many there are in all. */
  async findBestMatches(criteria, now, { limit, excludedIds }) {
    const condition = and(isEligible(criteria), not(isAnyOf(teacherProfiles.userId, excludedIds)));
    const matches = await this.#selectMatches(criteria, now, condition, {
      matchCount: sql`(count(*) over ())::int`,
    }).limit(limit);
    return { matches, matchCount: matches[0]?.matchCount ?? 0 };
  }

  countMatches(criteria) {
    return this.orm.$count(teacherProfiles, isEligible(criteria));
  }

  /** Lists the teachers whose job list shows the job, whether or not they can take it. */
  async listNearbyTeacherIds(criteria) {
    const rows = await this.orm
      .select({ userId: teacherProfiles.userId })
      .from(teacherProfiles)
      .where(
        and(
          isInPool(criteria.organisationId),
          isInBoundingBox(criteria.point),
          isWithinRadius(criteria.point),
        ),
      );
    return rows.map(({ userId }) => userId);
  }

  /** Returns a map from each job id to the codes of the booking conditions that the teacher lacks. */
  async getUnmetConditionsByJobId(teacherId, jobIds, now) {
    const rows = await this.orm
      .select({ jobId: jobs.id, isMet: getJobConditions(teacherId, now) })
      .from(jobs)
      .innerJoin(teacherProfiles, eq(teacherProfiles.userId, teacherId))
      .where(isAnyOf(jobs.id, jobIds));
    return new Map(
      rows.map(({ jobId, isMet }) => [jobId, Object.keys(isMet).filter((code) => !isMet[code])]),
    );
  }

  #selectMatches(criteria, now, condition, extraFields) {
    const scoreParts = getScoreParts(criteria, now);
    const score = sql.join(Object.values(scoreParts), sql` + `).as('score');
    const distanceKm = computeDistanceKm(teacherProfiles, criteria.point).as('distance_km');
    return this.orm
      .select({ teacherId: teacherProfiles.userId, score, scoreParts, distanceKm, ...extraFields })
      .from(teacherProfiles)
      .where(condition)
      .orderBy(desc(score), distanceKm, teacherProfiles.userId);
  }
}
