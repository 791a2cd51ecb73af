import { and, eq, gt, lte, max, min, sql } from 'drizzle-orm';

import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import { jobShifts } from '../database/tables/index.js';

export const shiftMinutes = sql`round(extract(epoch from ${jobShifts.endsAt} - ${jobShifts.startsAt}) / 60)::int`;
export const totalShiftMinutes = sql`coalesce(sum(${shiftMinutes}), 0)::int`;

// A booking is a teacher's shifts on one job. It is upcoming until the last of them ends.
export class BookingsRepository extends Repository {
  listBookedJobIds(teacherId, { period, ...page }, now) {
    const isUpcoming = period === 'upcoming';
    const bookings = isUpcoming
      ? this.#selectUpcoming(teacherId, now)
      : this.#selectPast(teacherId, now);
    const order = new Keyset(isUpcoming ? 'asc' : 'desc', [bookings.sortTime, bookings.jobId]);
    const query = this.orm.select({ jobId: bookings.jobId, sortKey: order.sortKey }).from(bookings);
    return order.fetchPage(query, undefined, page);
  }

  async sumMinutes(teacherId, period, now) {
    const isInPeriod =
      period === 'upcoming' ? gt(jobShifts.endsAt, now) : lte(jobShifts.endsAt, now);
    const [{ totalMinutes }] = await this.orm
      .select({ totalMinutes: totalShiftMinutes })
      .from(jobShifts)
      .where(and(eq(jobShifts.teacherId, teacherId), isInPeriod));
    return totalMinutes;
  }

  #selectUpcoming(teacherId, now) {
    return this.orm
      .select({ jobId: jobShifts.jobId, sortTime: min(jobShifts.startsAt).as('sort_time') })
      .from(jobShifts)
      .where(and(eq(jobShifts.teacherId, teacherId), gt(jobShifts.endsAt, now)))
      .groupBy(jobShifts.jobId)
      .as('bookings');
  }

  #selectPast(teacherId, now) {
    return this.orm
      .select({ jobId: jobShifts.jobId, sortTime: max(jobShifts.endsAt).as('sort_time') })
      .from(jobShifts)
      .where(eq(jobShifts.teacherId, teacherId))
      .groupBy(jobShifts.jobId)
      .having(lte(max(jobShifts.endsAt), now))
      .as('bookings');
  }
}
