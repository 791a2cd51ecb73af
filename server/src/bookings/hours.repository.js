import { and, between, count, eq, isNotNull, ne } from 'drizzle-orm';

import { getVisibleName } from '../database/expressions.js';
import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import {
  jobs,
  jobShifts,
  organisations,
  teacherProfiles,
  users,
} from '../database/tables/index.js';
import { shiftMinutes, totalShiftMinutes } from './bookings.repository.js';

const earliestFirst = new Keyset('asc', [jobShifts.startsAt, jobShifts.id]);

const isBookedInRange = (account, { startDate, endDate }) =>
  and(
    account.role === 'teacher'
      ? eq(jobShifts.teacherId, account.id)
      : eq(jobs.organisationId, account.organisationId),
    isNotNull(jobShifts.teacherId),
    between(jobShifts.workDate, startDate, endDate),
  );

export class HoursRepository extends Repository {
  listShiftPage(account, query) {
    return earliestFirst.fetchPage(this.#selectShifts(), isBookedInRange(account, query), query);
  }

  listAllShifts(account, range) {
    return this.#selectShifts()
      .where(isBookedInRange(account, range))
      .orderBy(...earliestFirst.expressions);
  }

  async computeTotals(account, range) {
    const [totals] = await this.orm
      .select({ totalMinutes: totalShiftMinutes, shiftCount: count() })
      .from(jobShifts)
      .innerJoin(jobs, eq(jobs.id, jobShifts.jobId))
      .where(isBookedInRange(account, range));
    return totals;
  }

  #selectShifts() {
    return this.orm
      .select({
        id: jobShifts.id,
        jobId: jobs.id,
        workDate: jobShifts.workDate,
        startsAt: jobShifts.startsAt,
        endsAt: jobShifts.endsAt,
        minutes: shiftMinutes,
        timeZone: jobs.timeZone,
        teacherName: getVisibleName(users),
        qualified: jobShifts.teacherQualified,
        registrationNo: teacherProfiles.registrationNo,
        organisationName: organisations.name,
        ageGroup: jobs.ageGroup,
        hourlyRateCents: jobs.hourlyRateCents,
        sortKey: earliestFirst.sortKey,
      })
      .from(jobShifts)
      .innerJoin(jobs, eq(jobs.id, jobShifts.jobId))
      .innerJoin(organisations, eq(organisations.id, jobs.organisationId))
      .innerJoin(users, eq(users.id, jobShifts.teacherId))
      .leftJoin(
        teacherProfiles,
        and(eq(teacherProfiles.userId, users.id), ne(users.status, 'deleted')),
      );
  }
}
