import { and, desc, eq, not, sql } from 'drizzle-orm';

import { computeDistanceKm, isAnyOf, isOpenShift } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { jobs, jobShifts, teacherProfiles } from '../database/tables/index.js';
import {
  getBookingConditions,
  isEligible,
  isInTravelArea,
  isInPool,
  isWithinRadius,
} from './eligibility.js';
import { getScoreParts, sumScoreParts } from './score.js';

/** The booking conditions for one teacher against each row of jobs. */
function getJobConditions(teacherId, now) {
  const openShifts = sql`(
    select ${jobShifts.startsAt}, ${jobShifts.endsAt} from ${jobShifts}
    where ${jobShifts.jobId} = ${jobs.id} and ${isOpenShift(now)}
  )`;
  const { organisationId, sector, qualifiedRequired } = jobs;
  return getBookingConditions({ organisationId, sector, qualifiedRequired, openShifts }, [
    teacherId,
  ]);
}

const isMatch = (criteria, excludedIds) =>
  and(isEligible(criteria), not(isAnyOf(teacherProfiles.userId, excludedIds)));

export class MatchingRepository extends Repository {
  /** Lists those of `teacherIds` who are eligible, best first. */
  listMatchesAmong(criteria, now, teacherIds) {
    const condition = and(
      isAnyOf(teacherProfiles.userId, teacherIds),
      isEligible(criteria, teacherIds),
    );
    return this.#selectMatches(criteria, now, condition);
  }

  /** Returns the best `limit` eligible teachers outside `excludedIds`, and how many there are in all. */
  async findBestMatches(criteria, now, { limit, excludedIds }) {
    const matches = await this.#selectMatches(criteria, now, isMatch(criteria, excludedIds)).limit(
      limit,
    );
    return { matches, matchCount: matches[0]?.matchCount ?? 0 };
  }

  /** Lists every eligible teacher outside `excludedIds`, best first. */
  async listMatchIds(criteria, now, excludedIds) {
    const matches = await this.#selectMatches(criteria, now, isMatch(criteria, excludedIds));
    return matches.map(({ teacherId }) => teacherId);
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
          isInTravelArea(criteria.point),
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

  #selectMatches(criteria, now, condition) {
    const eligible = this.orm
      .select({
        teacherId: teacherProfiles.userId,
        radiusKm: teacherProfiles.radiusKm,
        qualified: teacherProfiles.qualified,
        distanceKm: computeDistanceKm(teacherProfiles, criteria.point).as('distance_km'),
        matchCount: sql`(count(*) over ())::int`.as('match_count'),
      })
      .from(teacherProfiles)
      .where(condition)
      .as('eligible');
    const { teacherId, distanceKm, matchCount } = eligible;
    const scoreParts = getScoreParts(eligible, criteria.organisationId, now);
    const score = sumScoreParts(scoreParts).as('score');
    return this.orm
      .select({ teacherId, score, scoreParts, distanceKm, matchCount })
      .from(eligible)
      .orderBy(desc(score), distanceKm, teacherId);
  }
}
