import { and, eq, gt, sql } from 'drizzle-orm';

import { isAnyOf, isOpenShift } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { jobShifts, teacherProfiles } from '../database/tables/index.js';

export class ShiftsRepository extends Repository {
  async insertShifts(jobId, shifts) {
    await this.orm.insert(jobShifts).values(shifts.map((shift) => ({ jobId, ...shift })));
  }

  listShifts(jobIds, now) {
    const { id, jobId, teacherId, workDate, startsAt, endsAt } = jobShifts;
    return this.orm
      .select({ id, jobId, teacherId, workDate, startsAt, endsAt, isOpen: isOpenShift(now) })
      .from(jobShifts)
      .where(isAnyOf(jobId, jobIds))
      .orderBy(startsAt);
  }

  async assignOpenShifts(jobId, teacherId, now) {
    const teacherQualified = sql`(select qualified from ${teacherProfiles} where user_id = ${teacherId})`;
    await this.orm
      .update(jobShifts)
      .set({ teacherId, teacherQualified })
      .where(and(eq(jobShifts.jobId, jobId), isOpenShift(now)));
  }

  /** Ends a booked shift that is under way at `now`, and adds an open one for the remainder. */
  async splitCurrentShift(jobId, now) {
    const shifts = await this.listShifts([jobId], now);
    const shift = shifts.find(({ startsAt, endsAt }) => startsAt < now && now < endsAt);
    if (shift) {
      await this.orm.update(jobShifts).set({ endsAt: now }).where(eq(jobShifts.id, shift.id));
      await this.insertShifts(jobId, [
        { workDate: shift.workDate, startsAt: now, endsAt: shift.endsAt },
      ]);
    }
  }

  async releaseUnfinishedShifts(jobId, now) {
    await this.orm
      .update(jobShifts)
      .set({ teacherId: null, teacherQualified: null })
      .where(and(eq(jobShifts.jobId, jobId), gt(jobShifts.endsAt, now)));
  }
}
